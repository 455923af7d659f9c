export default `
"I'll be stronger next time" is a hope. When next time comes you will be tired, the moment will move
quickly, and you will have to invent a response on the spot. A plan lets you do that thinking now,
while it is easy.

## Find the real trigger

Take the last three times things got hard, whether that was an urge or a surge of anxiety. For each,
wind back an hour and answer five questions.

- What time was it?
- Where were you?
- Who was there, or who was missing?
- What had just happened?
- How was your body: hungry, tired, tense, in pain?

Look for what repeats, and be as exact as you can. "Stress" is too big to plan for. "Sitting in the
car after a late shift, not having eaten" is something you can work with. Often it takes two or
three things together, which is why the same situation is fine one day and too much the next.

The triggers that you note in Panic Flow are counted in Stats, so you need not rely on memory.

## Write it as if and then

Psychologists have tested a very simple format many times: if this happens, then I will do that.
People who link a specific cue to a specific action follow through more often than people who only
hold the goal.

- If I get into the car after a late shift, then I will eat the snack in the glovebox and ring Dan.
- If I finish dinner, then I will get up and brush my teeth.
- If an argument makes me want to storm off to the shop, then I will walk the other way without my
  wallet.
- If someone offers me one, then I will say, "No thanks, I've stopped."

> Decide once, in a calm moment, and let the hard moment follow orders.

## What makes a plan hold

It says what you will do. "Then I won't smoke" leaves a hole exactly where the cigarette was. It can
start within a few seconds, with what you have on you. And it meets the same need. If the habit gave
you ten minutes away from everyone, a glass of water at your desk will not replace it, but ten
minutes outside might.

Begin with one or two plans. Say each aloud and picture it once, from the cue to the end. Then put
whatever it needs in place today.

## Avoid, alter or meet

Some cues for a habit can simply go: take another road, or unsubscribe. Some can be altered, so you
see the same friend over breakfast instead of in the pub. Others, like feelings and mealtimes, have
to be met, and those need your best plans. With anxiety, lean towards meeting things, because
avoiding a safe place tends to make it more frightening.

Review after a week. If a plan failed, ask whether you noticed the cue too late or the action was
too much effort. Then move it earlier, or make it smaller.
`;
