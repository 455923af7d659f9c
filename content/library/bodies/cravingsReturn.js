export default `
It had been getting easier. You had whole mornings without thinking about it. Then, on an ordinary
Tuesday, you step out of a shop into the first warm evening of the year and want it as badly as you
did on day one. The craving is hard enough. The thought that follows is worse: "I'm back where I
started."

You are not. Sudden cravings after a quiet spell are an expected part of quitting, and they have
reasons.

## You learn it place by place

Stopping does not wipe out the old habit. It lays new learning on top, and the new learning is quite
local at first. You have had twenty breakfasts without it, so breakfast has gone quiet. But you have
not yet had a payday, a long drive, a wedding or a row with your sister. In each of those, your
brain offers the last thing that worked.

So a craving from nowhere often marks a first: the first time you have met this particular cue since
you stopped. The cue can be tiny, like a song, a smell or the light at a certain hour.

> This is a place where I have not practised yet.

## The scaffolding has come down

In the first week you were on guard. You had plans, snacks and people asking how it was going. A few
weeks on, the questions have stopped and you have quietly dropped the evening walk, because you
seemed not to need it.

Memory plays a part as well. The bad mornings blur faster than the good moments do, and you start to
wonder whether it was really such a problem.

## When one hits

1. **Name it.** "This is an old cue." Surprise gives a craving much of its force.
2. **Do what you did in week one.** Move, breathe, drink something cold, tell someone. You have not
   outgrown those things.
3. **Remember the whole evening.** Your mind is showing you the first five minutes. Carry on to the
   next morning.
4. **Look for the cue afterwards.** Where were you, who was there, and how had you slept?

## Judge by the gaps

One fierce craving says little about your progress. Ask how often they come now, and how quickly you
get back to your day. Three in a week feels dreadful until you remember when it was three before
breakfast. Your check-ins can show you a trend that is hard to see from inside a bad afternoon.

Then look at the month ahead and pick out the firsts. Is there a trip, a birthday, a deadline or a
night alone in the house? Give each a one-line plan. Once you have been through a situation a few
times without the habit, it usually loses much of its pull.

If cravings are growing week after week, take it as a message that something else needs attention,
perhaps stress, loneliness or low mood. That is a good time to talk to a doctor or a helpline.
`;
