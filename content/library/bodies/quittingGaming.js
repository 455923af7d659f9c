export default `
Games are good at things that life is often bad at. They give you a clear goal, fair feedback,
visible progress and people who are glad when you turn up. If you have been playing far more than
you want to, it is probably because they were meeting real needs. Stopping goes better when you take
those needs seriously.

## Is it the hours?

Not by themselves. The World Health Organization describes gaming as a disorder only when someone
has lost control over it, puts it ahead of other parts of life, and carries on despite real harm,
usually for a year or more. Most people who play a lot do not fit that. You need no diagnosis to
decide that it is costing too much sleep, study, money or time with people.

Your line might be all games, or only the kind that never ends, with ranks, seasons and daily
rewards. Choose it in advance, along with a date to review it.

## Log off properly

1. Uninstall, cancel subscriptions and remove saved cards.
2. Box up the console or lend it out. If you work on the same computer, make a fresh account with no
   launchers.
3. Mute the servers, streams and videos. Watching keeps the wanting warm.
4. Tell your team: "I'm taking three months off, so please fill my spot. I'd still like to talk."

You will miss an event, and a streak will lapse. Those were designed to make leaving hurt. The hours
you have put in are spent whether you stay or go, and the good times in them remain yours.

> A reward that punishes you for a day off is a kind of shift work.

## Replace what it gave you

One new hobby is unlikely to cover everything, so think in parts.

- **Progress.** Pick something with levels you can feel, such as lifting, climbing, an instrument or
  a language.
- **A team.** Find a group that meets every week and needs you there.
- **Switching off.** Have something easy for when you are tired, like cooking with a podcast on.
- **Escape.** If there is something you have been hiding from, take one ten-minute step towards it,
  with help if you need it.

Being a beginner will feel slow after being very good at something. That is the tutorial stage, and
you have got through plenty of those.

## Plan the empty hours

Write down when you used to play, and put something in each slot for the first two weeks, out of the
house where possible. If your nights have drifted late, fix the time that you get up and go outside
soon after. You may be restless, irritable or flat at first.

Expect a strong pull when a new season launches or a friend sends an invitation, and have your reply
ready. If stopping uncovers low mood, anxiety around people or long-standing trouble with attention,
talk to a doctor. The games may have been covering for something that deserves help of its own.
`;
