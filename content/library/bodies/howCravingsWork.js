export default `
You meant it this morning. You still mean it. And yet at ten past six, something in you is leaning
hard towards the thing you gave up, and it has excellent arguments. Wanting to stop and wanting to
carry on can live in the same person. A craving does not cancel your decision.

## A prediction your brain has learned

Each time you smoked, drank, bet or scrolled and felt better for a moment, your brain took note of
the circumstances: the place, the hour, the company, the mood. After enough repeats, those cues
start the wanting by themselves.

Some cues are outside you, such as the back step or the sound of a can opening. Others are inside,
such as tiredness, frustration or even good news. Those are harder to spot, so the urge seems to
have no cause.

Wanting is also separate from liking. You can badly crave something that stopped being enjoyable
years ago.

## Take it apart

A craving feels like one solid command. Look closer and there are usually three pieces.

- **A sensation.** A tight throat, a watering mouth, restless hands.
- **A picture.** The first sip or the winning moment, with everything that follows cropped out.
- **A sentence.** "Just one." "I've earned it." "This will only get worse until I give in."

That last sentence is the one to doubt. Urges swell, shift and fade, even when you do nothing about
them. Some are brief and some come in sets, and they tend to last longer while you are bargaining or
the thing is within reach.

> An urge can be very loud and still not be an instruction.

## Two ways through

One is to **move**. Leave the room, put distance between you and the means, and do something that
occupies your hands and eyes. Message someone. This suits the early days and the strongest urges.

The other is to **watch**, which is often called urge surfing. You find the feeling in your body,
describe it to yourself and follow it as it changes, without fighting it or feeding it.

In one study, smokers who were taught urge surfing went on to smoke less, although their urges were
no weaker. That is worth remembering when you finish an exercise and still want the thing. What
changed for them was what they did about it.

## What each one teaches

Whenever a cue arrives and the usual reward does not, the prediction loses a little of its
certainty. You will not feel that happening. You notice it later, when you realise that you walked
past the shop while thinking about something else.

Check the simple things as well. Hunger, anger, loneliness and tiredness all make urges stronger,
and a sandwich is sometimes the whole answer.

If a craving for alcohol or sedatives comes with shaking, sweating or sickness, do not try to ride
it out. That may be withdrawal, and it needs medical advice straight away.
`;
