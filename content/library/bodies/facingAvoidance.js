export default `
It usually starts with one reasonable decision. You panicked on the train, so you take the bus. Then
the bus feels risky at rush hour, so you leave earlier. A few months on, there is a map in your head
of places you no longer go, and it keeps growing.

## Why avoiding works so well, and so badly

When you dodge something frightening, the relief is immediate. Your brain draws a simple conclusion:
that was dangerous, and leaving saved me. You never get to find out what would have happened if you
had stayed, so the fear is kept in perfect condition.

Smaller habits can do the same. You might always sit by the door, or only go with one particular
person. You get through, but the seat or the companion takes the credit.

This page is about places that are safe but feel dangerous. Keep away from people who hurt you. And
if you are quitting something, steering clear of the pub or the betting shop is good sense.

## Build a ladder

Choose one thing that you want back, because you miss it or need it. Break it into steps and score
each from 0 to 10 for how frightening it seems. For trains, it might look like this:

1. Stand on the platform for ten minutes, then go home. (3)
2. Travel one stop with a friend at a quiet time. (4)
3. Travel one stop alone. (6)
4. Travel four stops, sitting away from the doors. (7)
5. Make the whole journey on a weekday morning. (9)

Start with a step that is uncomfortable but that you are willing to do this week.

## Make each step an experiment

Before you go, write down what you expect: "My legs will give way and I'll have to be helped off."
Afterwards, write what happened. Stay for as long as you planned, and look around while you are
there. Gritting your teeth with your eyes shut teaches you less.

You will probably feel anxious, and the step still counts. You are learning that you can be anxious
on a train and arrive anyway.

> Measure it by what you did, however you felt.

Repeat each step several times, close together, and vary it a little: another day, another carriage.
Move up when it has become more tedious than frightening.

## When a step goes badly

Some days you will get off early. Tiredness, illness and stress all make fear louder, and one hard
trip does not erase the others. If you can, wait nearby and go back in for a minute before you head
home. Next time, add a smaller rung between that step and the one below.

If you can hardly leave home, if the fear is tied to something traumatic, or if you have a condition
that affects your heart, breathing or balance, talk to a doctor first. A therapist can build the
ladder with you, and many will start by phone or video.
`;
