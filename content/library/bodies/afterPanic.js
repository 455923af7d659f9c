export default `
The worst has passed, and you feel as though you have run a race and sat an exam at once. Your legs
are weak. You may be cold, tearful, foggy or strangely flat. Some people call it a panic hangover.
Your body has just put everything it had into an emergency, and it takes a while to stand down.

## Look after the basics

Treat yourself as you would a friend who has had a bad fright. Have some water. Eat something plain
if it has been a few hours. Put on another layer. If you feel restless, a slow walk often settles
the shakiness better than lying still.

Leave coffee and energy drinks for another day, since they can bring back the very sensations you
are recovering from. Alcohol may take the edge off tonight, but it tends to hand the anxiety back by
morning.

## Expect to be jumpy

After an attack, your attention turns inwards and stands guard. You notice each heartbeat and each
swallow, and wonder whether it is starting again. Bodies are full of small sensations, so anyone who
looks this closely will find some.

When you catch yourself scanning, name it: "That's checking." Then give your hands and eyes an easy
job, such as washing up, folding clothes or watching something you have seen before. You may need to
do this many times. A ripple of anxiety does not have to become another attack.

> Feeling shaken afterwards is part of coming down.

## Look back once

It is tempting to replay the whole thing for hours. Give it five minutes instead, and write down
three things.

1. **What came before.** Think of the whole day: sleep, food, caffeine, an argument, a deadline.
2. **What you feared would happen.** Be exact. "I'll faint and everyone will stare."
3. **What did happen.** "I felt awful, sat on a wall, and one person asked if I was all right."

You may not find a cause, and that is common. The gap between the second answer and the third is
still worth having. Over several attacks it becomes evidence that you collected yourself.

## Keep tomorrow's plans

The strongest pull after panic is to cancel things and stay away from wherever it happened. Rest
today if you need to. Then try to go back soon, even briefly, before the place gathers a reputation.
If it was the supermarket, go in for one thing.

If somebody saw and you feel awkward, one sentence is enough: "I had a panic attack earlier. I'm
tired, but I'm all right, and thank you for waiting." Most people think about it far less than you
will.

## When to tell a doctor

Make an appointment if this was your first attack, if they are getting more frequent, or if you
spend the days between them dreading the next. If chest pain, faintness or breathlessness carries
on, get medical help now. Do not put it down to the aftermath.
`;
