export default `
"Take a deep breath" may be the most common advice for anxiety, and it often backfires. A frightened
person hears it and hauls in as much air as they can, again and again, and ends up dizzier than
before. What helps is usually slower and smaller than people expect.

## Why you feel short of air

When you are anxious you tend to breathe faster than your body needs. That lowers the carbon dioxide
in your blood, which can bring light-headedness, tingling and, oddly, the feeling that you cannot
get enough air. So you gulp more, and the feeling grows.

Slowing down lets the balance return. Your heart also slows a little each time you breathe out,
which is why so many exercises make that half of the breath the longer one.

## How to do it

1. Start by breathing out, as if you were cooling a spoonful of soup.
2. Let the air come back in through your nose for about four counts. An ordinary amount is plenty.
3. Breathe out for about six, without squeezing out the last of it.
4. Rest a hand below your ribs and see if it can move more than your shoulders do.

The numbers are a guide. If four and six feel like a strain, try three and four. If holding your
breath is unpleasant, leave the hold out. You can choose a pace without one for Panic Flow in your
Profile.

> Slow and gentle does more than big and deep.

## What to expect

A 2023 review of trials found that breathing exercises had a small to medium effect on stress and
anxiety. That is a fair way to think of them. They might take you from an eight to a six, and a six
may be enough to stay in the meeting or make the phone call.

Trouble starts when breathing becomes a test that you must pass to be safe. Then every breath comes
with the question "Is it working yet?", which is an anxious thing to keep asking. Think of it as
something steady to do while the feeling runs its course.

## When it makes things worse

For some people, paying attention to the breath is itself alarming. If that is you, there is no need
to push through. Turn outwards: walk and count your steps, hum a tune, or name what you can see.
Humming lengthens the breath out without your having to watch it.

If you get dizzy, stop counting and breathe normally. If you have a heart or lung condition, ask
your doctor what suits you. Breathlessness that is new or severe needs medical help straight away.

## Practise when you do not need it

Nobody learns to swim in a storm. Try two or three minutes a day, tied to something you already do,
such as waiting for the kettle. After a while the rhythm becomes familiar, and familiar things are
easier to find when you are frightened.
`;
