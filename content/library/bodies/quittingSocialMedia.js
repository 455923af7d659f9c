export default `
You picked up the phone to check the weather. That was thirty-five minutes ago, you still do not
know if it will rain, and you feel slightly worse about your kitchen, your body and the state of the
world. Feeds have no last page, and the next item might always be the good one. Large teams work on
making them hard to put down.

## Decide what you want to keep

Social media bundles very different things together. Messaging your cousin, finding out when the
club meets and watching strangers for two hours all happen behind one icon. Look at your phone's
screen time report, and for each app ask what you would really miss.

Then set a rule that is clear enough to know when you have broken it. "Less" is not a rule. "No
feeds for thirty days, messages are fine" is one. So is "Only on the laptop, after dinner."

Cutting down can be worthwhile in itself. In a study of 143 students, those who kept to about half
an hour a day for three weeks felt less lonely and less depressed than those who carried on as
usual. It was a small study of young people, so treat your own attempt as an experiment too.

## Make it slower to reach

1. Delete the apps, and log out in the browser.
2. Turn off every notification that is not a person writing to you.
3. Put something else where the icon was, such as a book or your notes.
4. Charge the phone outside the bedroom.
5. Tell the people who matter how to reach you.

If you need it for work, go in with a written task and a timer, from a computer if you can.

## Notice the reach

For the first few days your thumb will keep going to the empty space. Each time, you have a chance
to see what sent it there. It may be a hard paragraph, an awkward silence, a pang of loneliness, or
only a lift that is taking a while.

> What was I hoping to feel when I picked this up?

Small gaps need no filling. Look out of the window and let the queue be a queue. For the longer
ones, like the commute and the last hour of the evening, have something ready that comes to an end:
a chapter, an episode, a crossword. Watch that the news or a shopping app does not quietly take over
the same job.

## You will miss some things

There will be jokes you do not get and news you hear late. Important things usually find their way
to you. What can slip is the feeling of being in touch, so replace it on purpose. Each day, send one
message or voice note to one actual person. Ask to see the holiday photos.

At the end of your trial, compare your sleep, mood and attention with how they were. Let back in
only what you missed, on terms that you set while you were away from it.
`;
