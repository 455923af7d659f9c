export default `
After a month or more, the danger changes its voice. It stops shouting and becomes reasonable. "Look
how well you've done. You've clearly got it under control. You could have just one, on holiday, like
a normal person." This thought tends to arrive on good days, which is why it catches people who have
survived all the bad ones.

## Check the reasoning

The argument takes the results of stopping, such as better sleep, more money and a clearer head, and
offers them as proof that you did not need to stop. It is like deciding that you can put the
umbrella away because you are dry.

You need not settle whether anyone could have just one. You have your own history to consult.

- Have I tried keeping it to a little before? What were the rules, and how long did they last?
- When I picture it, is it really one that I want?
- How much of my day went on deciding whether and when?

That last cost is easy to forget. A firm no is a single decision. "Sometimes" has to be decided
again every day.

> Feeling better is what stopping gave me.

## Write to your future self

Memory keeps the highlights and loses the rest. While you still can, describe one ordinary bad day
from before you stopped. Put in the dull details: the taste in your mouth, the banking app you would
not open, the thing you said you were too tired for. Keep it, or say it to the camera as your Why.

Add a rule for changing your mind. For example: any decision to go back has to be made in the
morning, said aloud to someone who knows the story, and then left for three days. A sound idea will
survive that, and an urge seldom does.

## Notice the drift

A return usually begins with small choices that each look innocent. You keep some in for guests. You
take the old route home. You check the odds, only out of interest. You stop mentioning it to the
person who was backing you.

List your own three early signs, and give the list to someone who is allowed to bring it up. When
you spot one, there is no need for alarm. Put back one thing that helped at the start.

## Build something you would not trade

Counting days carries you a long way, but a life cannot be made only of not doing something. Ask
what the time and money are for. Give the savings a name, commit to the Saturday morning run, or be
the one who can always drive home. The more that rests on your having stopped, the less appealing
the swap becomes.

Take extra care around milestones, holidays and big changes, including happy ones. Plan how you will
celebrate before the day comes. And if the thought of just one turns up, mention it to somebody. It
is a very ordinary thought, and it sounds much less convincing out loud.
`;
