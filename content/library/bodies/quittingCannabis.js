export default `
You may have been told that cannabis has no withdrawal. Then you stop, and find yourself wide awake
at three, damp with sweat and furious with the duvet. You are not imagining it. Cannabis withdrawal
is a recognised condition, and it is common among people who have used most days.

## What to expect

- irritability, anxiety or low mood
- trouble sleeping, and vivid dreams
- little appetite, or an unsettled stomach
- restlessness, headaches, sweats or chills

Symptoms tend to build soon after stopping and fade over the following weeks, with sleep often the
last to settle. The trap is that they look like the very things you used it for. It is natural to
think, "So I really can't sleep or relax without it." You cannot judge that yet. What you are seeing
now is the adjustment.

> The first weeks show you withdrawal. They do not show you who you are without it.

## Nights

If a smoke was your way of ending the day, you need another signal. Choose a short sequence and
repeat it every night: a shower, a hot drink, low light, something to listen to. Get up at the same
time however you slept, and move your body during the day.

The dreams can be startling, and may include dreams of using. They do not mean that you secretly
want to. Put on a light, remind yourself where you are, and keep a dry T-shirt by the bed. Try not
to bring in alcohol as a substitute, as it breaks up sleep further.

## Days

Eat small, easy things at regular times without waiting to feel hungry. Toast, soup and smoothies
all count. When irritation flares, say, "I need ten minutes," and walk it off before you answer.

Get rid of the kit as well as the supply: the grinder, the papers, the tin. Delete the number or the
delivery app. If you mixed cannabis with tobacco, you may be withdrawing from nicotine too, and a
stop smoking service can help with that half.

Music, films and games may seem dull at first, and can set off strong urges because they always went
together. Rest the ones with the closest link, and try something you never did stoned.

## Friends

If your friendships happen in a room where everyone smokes, tell people before you see them, and
suggest somewhere else. "I've stopped for now. Fancy getting food on Saturday?" Some will come. With
others you may find that it was the main thing you shared, and it is all right to be sad about that.

## When to get help

See a doctor if anxiety, low mood or sleeplessness is severe or is not lifting, or if you were using
cannabis to cope with pain or painful memories. If it was prescribed, talk to the prescriber before
you change anything. Get urgent help if you feel paranoid, hear or see things that others do not,
cannot stop vomiting, or have thoughts of harming yourself.
`;
