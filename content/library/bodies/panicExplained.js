export default `
You are in a queue, on a bus or half asleep, and your heart suddenly starts to pound. The air feels
thin. Your hands tingle, the room looks slightly wrong, and a thought arrives with total certainty:
something terrible is happening. A panic attack is among the most frightening things a person can
feel, and every sensation in it is real.

## An alarm with nothing to run from

Your body has a fast system for danger. It releases adrenaline and readies you to fight or run
before you have had time to think. In a panic attack, that system fires at full strength when there
is nothing to fight. Seen that way, the symptoms start to make sense.

- **A racing heart** is sending blood to your large muscles.
- **Quick breathing** is taking in air for a sprint that never comes. It can leave you light-headed,
  with tingling lips or fingers.
- **Shaking and sweating** come from muscles that are primed to move and a body that is trying to
  stay cool.
- **A churning stomach** is digestion being put on hold.
- **Feeling unreal**, as if you were behind glass, is a common response to intense fear.

## How it feeds itself

The first sensation is often small: a skipped beat, a warm room, a strong coffee. Then comes a
reading of it, such as "I'm going to collapse". That thought is frightening, so your body releases
more adrenaline. The sensations grow, which seems to prove the thought right. The whole loop can
turn in seconds, which is why an attack seems to come from nowhere.

You cannot switch adrenaline off by deciding to. You do have some say in the second half of the
loop, in what you tell yourself and what you do next.

> This is my alarm going off. I can let it ring without obeying it.

## While it is happening

1. Stay where you are, if it is safe. If you are driving, pull over first.
2. Let each breath out be slow and a little longer than the breath in. Keep it gentle.
3. Give your attention something outside you: the floor under your shoes, the words on a sign.
4. Let the feeling be there. Checking every few seconds whether it has gone tends to keep it going.

Attacks rise, peak and ease, though they keep no timetable, and sometimes a second wave follows the
first. That does not mean you did it wrong. Panic Flow will lead you through these steps when it is
too hard to remember them.

## Get it checked

Some physical conditions feel very like panic, and no app can tell them apart. If this is new for
you, or your attacks have changed, see a doctor. Call your emergency number for chest pain that
spreads, feels tight or heavy, comes with breathlessness, sweating and nausea, or lasts more than 15
minutes.

If attacks keep coming, or you are arranging your life around them, tell a doctor that too. They
hear it often, and there is good help for it.
`;
