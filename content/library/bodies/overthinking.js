export default `
You have been over the conversation eleven times. You have worked out what they might have meant,
what you should have said and what will happen if they tell someone else. It feels like work, so it
seems as if it must be getting you somewhere. Yet each lap ends where it began.

## Is this thinking or circling?

Useful thinking produces something: a decision, a next step, a new fact. Circling produces more
questions, and they tend to start with "What if" or "Why did I". A quick test is to ask whether you
know anything now that you did not know ten minutes ago.

Ordering yourself to stop rarely works, because you have to keep the thought in mind to check that
you are not having it. It is easier to give it somewhere to go.

## Sort it

Write the worry as one sentence. Then ask whether there is anything you can do about it.

- **A practical worry** has an action in it. "I can't cover this bill" leads to "Ring them at nine
  and ask about paying in parts." Choose the smallest step and give it a time.
- **A hypothetical worry** has none. "What if I lose my job one day?" cannot be solved tonight,
  however long you stay up.

Many worries are a bit of each. Take the action out, and treat what is left as hypothetical.

## Give the rest an appointment

1. Pick fifteen minutes at the same time each day, well before bed.
2. When a worry turns up outside that time, note a few words and tell yourself, "Six o'clock."
3. Return to whatever is in front of you. Notice what your hands are touching and what you can hear.
4. At six, read the list. Worry about whatever still matters, and stop when the time is up.

The same thought may come back twenty times in a morning. Postpone it twenty times. People are often
surprised by how many items have gone stale by the evening, and that is the useful discovery: a
thought can feel urgent without being important.

> A question can stay unanswered while you get on with your day.

## When the loop is about the past

Replaying an argument or a mistake responds to a change of question. "Why am I like this?" has no
end. "What exactly happened, and what would I do next time?" has an answer about two lines long.
Write those lines. If you owe an apology, make it once. When the replay starts again, you can
truthfully say that you have dealt with it.

Watch for the loop in disguise, too. Rereading a message, searching online and asking a third friend
what they think all buy a few minutes of relief and then restart the doubt.

If worry fills most of your days, or unwanted thoughts push you into rituals, talk to a doctor. You
do not have to wait until it is unbearable.
`;
