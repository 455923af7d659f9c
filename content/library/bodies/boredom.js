export default `
People warn you about cravings. Fewer mention how long a Tuesday evening can be. A habit takes up a
remarkable amount of time once you count the looking forward, the getting, the doing and the
recovering. Take it away and you are left with hours, and nothing seems worth putting in them.

## Why everything feels flat

The thing you gave up paid out quickly and asked for almost no effort. Cooking, reading and seeing
friends pay out slowly, and ask for the effort first. Next to what you are used to, they can feel
like weak tea. For many people the flavour comes back gradually, and it comes back through doing
them.

That means the usual order is reversed for a while. If you wait until you feel like it, you may wait
all evening. Start first, give it ten minutes, and let the interest catch up if it is going to.

> You do not have to feel like it to begin.

## Ask what kind of bored you are

The word covers several different needs, and each has its own answer.

- **Restless.** Your body wants something. Walk fast, stretch, dance in the kitchen or scrub the
  oven.
- **Under-used.** Your mind wants a problem. Try a puzzle, a new recipe, three chords or a repair.
- **Lonely.** You want a voice. Ring someone, or go where people are, even if it is only the library
  or a late shop.
- **Worn out.** You want to stop. Have a bath, put on something familiar, or go to bed.
- **Avoiding something.** There is a feeling or a task underneath. Write one line about it.

Think about what the habit did for you, too. If it gave you excitement, a jigsaw is unlikely to do
the job, though a climbing wall or five-a-side might.

## Write a menu

A bored mind is bad at having ideas, so make the list in advance. Put down three things that take
five minutes, three that take half an hour and three that fill an evening. At least one of each
should be free and possible at midnight.

Then make them easier to start than the habit was. Leave the guitar out of its case, the shoes by
the door and the book on the pillow. Before you begin, guess how much you will enjoy it out of ten,
and score it again afterwards. A predicted two often turns out to be a five.

## Put two fixed points in the week

Choose things that happen at a set time, where someone would notice if you did not come: a class, a
volunteering shift, a walk with a neighbour. They spare you a decision, and seeing the same faces is
how most friendships begin.

Keep an eye out for swaps that work just like the old habit, such as hours of scrolling in place of
betting. And if nothing has given you pleasure for a couple of weeks, or you feel hopeless, tell a
doctor. That may be more than boredom, and it deserves care.
`;
