export default `
The first week asks the most of you and gives the least back. The habit has gone, the benefits have
not arrived, and the days are full of gaps where it used to be. If you feel worse than you did
before you stopped, that is a common part of adjusting. It is a poor guide to how life will feel
later.

One check comes first. If you drink heavily or every day, or take sedatives, opioids or any
prescribed medicine, talk to a doctor before you stop. Some withdrawal is dangerous.

## Set things up

Do as much as you can while you feel determined, so that less depends on how you feel at ten at
night.

1. **Clear it out.** That includes the spare in the coat pocket, the saved card and the app in a
   hidden folder.
2. **Name your three hardest moments.** Decide what you will do in each.
3. **Tell one person.** Say what would help, such as a message each evening.
4. **Stock up.** Get easy meals, cold drinks and something to keep your hands busy.
5. **Record your Why.** In a few days your reasons may seem oddly faint, and it helps to hear them
   in your own voice.

## What you may notice

Irritability, restlessness, poor sleep, a changed appetite and a foggy head are all common. So is a
sort of grief. The habit may have been your break, your reward and your company, and you can miss it
while being glad to see it go.

Lower the bar for everything else. This is a good week for simple dinners and early nights, and a
bad one for starting a diet or settling an old argument. Warn the people you live with: "If I'm
snappy this week, it isn't you."

> You only have to deal with the part of the day that is in front of you.

## Make the time smaller

"Never again" is too heavy to carry around. Aim for lunchtime, then for the journey home, then for
bed. When an urge comes, change something physical straight away. Stand up, go outside or start
Panic Flow. It is much easier to walk away from the debate than to win it.

Eat regularly, even if you are not hungry, and get some daylight and movement each day. Plan the
first weekend in particular, since long free hours can be harder than busy ones.

## Notice what is going right

Each night, think of one moment when you would usually have done it and did not. Those are easy to
overlook, because from the outside nothing happened. Put a small reward at the end of the week, and
make it something you really want.

If you slip, stop again as soon as you safely can, and note what caught you out. If your mood sinks
very low, speak to a doctor. If you have thoughts of harming yourself, call a crisis line now.
Support services has the numbers.
`;
