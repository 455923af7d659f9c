export default `
A quick heart, unsteady hands, a fluttering stomach and a sense that something is about to happen.
That describes the start of a panic attack. It also describes a large coffee on an empty stomach. If
you have learned to fear those sensations, your mind may not stop to ask where they came from.

## Some people feel it more

A review of experiments gave a striking result. After caffeine equal to roughly five cups of coffee,
about half of the people with panic disorder had a panic attack. After a placebo, none did. Among
people without the condition, fewer than two in a hundred panicked.

That is a large amount at once, and the studies say little about a single morning cup. They do show
that sensitivity differs a great deal. Your colleague's four espressos tell you nothing about what
suits you.

## Find out what you are having

Caffeine is in coffee, black and green tea, cola, energy drinks, dark chocolate and many gym
supplements. A large coffee from a cafe can hold far more than one made at home. It is in some cold
and headache remedies too, and a pharmacist can tell you which.

For one week, change nothing and keep a note of three things:

- what you had, and at what time
- whether you had eaten
- when you felt anxious, and how you slept

Caffeine lingers for hours, so look beyond the next few minutes. A common pattern is an afternoon
coffee, a shallow night, and a tired morning that calls for an even stronger one.

> Before asking what is wrong with you, ask what you have had to drink.

## If you want to cut down

Go gradually. Stopping all at once often brings headaches, tiredness and a short temper, which are
easy to mistake for your anxiety getting worse.

1. Start with the last one of the day. Swap it for decaf or something without caffeine.
2. After a few days, make one of the others smaller or weaker.
3. Have your first with breakfast or after it.
4. Stay at the new level for two weeks, then compare your notes.

Keep the parts you enjoy. The warm mug, the walk to the cafe and the ten minutes away from your desk
were doing a good deal of the work.

## Keep it in proportion

You may find that one cup is fine and three are not, or that it only matters after a poor night. You
may find no link at all. Any of these is useful to know.

Try not to let caffeine become one more thing to fear. If you drink a full-strength coffee by
mistake, you can say, "This is the coffee, and I know what it does," and go for a walk while it
wears off. Palpitations that keep coming back should be checked by a doctor, and if they come with
chest pain or faintness, call your emergency number.
`;
