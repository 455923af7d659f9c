export default `
It is some time after three. The house is silent, and a problem that was manageable at teatime now
seems to prove that your whole life has gone wrong. If you are reading this in the middle of the
night, turn your screen down low. There is nothing that you have to solve before morning.

## Why it all looks worse now

Everyone surfaces several times a night, and sleep is lighter in the second half. Usually you turn
over and forget. When you are under strain, your mind catches on something and starts up.

It does so at a poor time. You are tired, it is dark, and everything you would normally do about a
problem is shut. You cannot make the call or ask the friend. With no action available, thinking just
goes round.

> This is a night thought. I will look at it again in daylight.

## What to do

1. **Leave the clock alone.** Working out how many hours are left only wakes you further.
2. **Park the thought.** Write a few words on paper, with a time tomorrow when you will deal with
   it.
3. **Give your mind something dull.** Choose a word, and for each of its letters think of things
   that begin with it, picturing each one. Or walk a familiar route in your head, door by door.
4. **Loosen your body.** Part your teeth, let your tongue drop, and let each breath out be slow.
5. **Get up if you are getting cross.** Sit somewhere warm and dim with something unexciting to
   read, and go back when your eyes are heavy.

## If you woke in a panic

Panic attacks can start during sleep, and it is horrible to wake with your heart already pounding.
Sit up, put on a lamp and place your feet on the floor. Say where you are and what day it is. Use
Panic Flow if it helps, and let yourself settle before you lie down again.

Call your emergency number for chest pain that is tight, heavy or spreading, that comes with
breathlessness, sweating and nausea, or that lasts more than 15 minutes. If you are shaking and
sweating after stopping heavy drinking, get urgent medical help. Tell a doctor if you often wake
gasping.

## If you woke wanting something

Night cravings come with a special argument: "It's the only way I'll get back to sleep, and nobody
will know." Make it a standing rule that nothing gets decided, bought or sent before breakfast. Have
a drink of water and move to another room for a few minutes.

If your thoughts turn to not wanting to be alive, do not wait for morning. Crisis lines are open all
night, and this is exactly what they are for.

## Tomorrow

You will be tired, and you will probably manage better than you now expect. Get up at your usual
time, eat breakfast and go gently. Then read what you wrote in the night. If it still matters, you
can do something about it now.
`;
