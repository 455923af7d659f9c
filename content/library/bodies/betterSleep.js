export default `
Sleep is one of the few things that get worse the harder you try. Anxiety disturbs it, and so does
giving up nicotine, alcohol or cannabis. Then a short night makes the next day's worries and
cravings louder. You cannot make yourself sleep, but you can set up the conditions, and most of that
happens long before bedtime.

## Start with the morning

Two things bring sleep on. One is your body clock, which likes regularity. The other is a kind of
appetite for sleep that builds for as long as you are awake. Lying in and napping feel like catching
up, but they confuse the first and take the edge off the second.

So if you change only one thing, get up at the same time every day, including after a bad night.
Then get some daylight, even under cloud. The first few days may be tiring. Do not drive or use
machinery when you are sleepy.

## During the day

- Keep caffeine to the morning.
- Move your body, though not hard in the last couple of hours before bed.
- Try not to doze on the sofa in the evening.
- Do not use alcohol to get to sleep, as it makes the later part of the night worse. If you drink
  heavily or daily, see a doctor before you stop.

## Land gradually

If bed is the first quiet moment of your day, your mind will use it for everything it has been
waiting to say. Give it an earlier slot. In the early evening, spend ten minutes writing down what
is on your mind and what you will do about it tomorrow.

For the last hour, lower the lights and do the same few undemanding things in the same order. If a
smoke, a drink or a scroll used to be your signal that the day was over, put something definite in
its place, such as a shower and a chapter. It will feel hollow at first. Repetition is what turns it
into a signal.

> Your job is to rest. Sleep can come when it is ready.

## Keep the bed for sleeping

Go to bed when you are sleepy, with heavy eyes and a drifting mind. That is different from being
worn out, and an early night spent wide awake only teaches you that bed is a place for thinking.

If you have been lying there for what feels like twenty minutes or so, get up. Sit somewhere dim, do
something quiet, and return when you are sleepy again. You may need to do it more than once.

## Judge it by the fortnight

Pick two changes and keep them for two weeks. Your Daily Signal will show the trend better than any
single night can.

See a doctor if poor sleep has gone on for weeks and is affecting your days, if you snore loudly or
wake gasping, or if you nod off without meaning to. If you work shifts or care for someone at night,
keep whichever parts you can and let the rest go.
`;
