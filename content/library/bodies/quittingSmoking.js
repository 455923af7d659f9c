export default `
Cigarettes are punctuation. They start the morning, end a meal, divide one task from the next and
give you a reason to leave the room. At ten a day, you have rehearsed that more than three thousand
times a year. Stopping means getting through nicotine withdrawal and also finding new full stops.

## Choose a day and make it clean

Pick a date within the next couple of weeks. The night before, get rid of cigarettes, tobacco,
lighters and ashtrays. Wash your coat and clear out the car. An emergency packet tends to find its
emergency.

From that day, make the rule not a single puff. It sounds harsher than "hardly any", but it is
easier to live with, because there is nothing to negotiate.

Talk to a stop smoking service, a quitline or a pharmacist beforehand. They can go through the kinds
of support available and check in as you go. If you take any regular medicine, tell your prescriber
that you are stopping, since it can affect how some medicines work.

## Rewrite the big four

- **On waking.** Change the order. Shower first, and have your drink in a different seat or a
  different mug.
- **After meals.** Stand up as soon as you finish. Brush your teeth, wash up or walk to the corner.
- **At work.** Keep your breaks. Take them by another door, and ask someone along.
- **With a drink.** Alcohol brings on the urge and weakens the answer. Consider skipping it for the
  first few weeks. If you drink heavily or daily, see a doctor before changing that.

> Keep the break, the fresh air and the slow breath. Leave out the cigarette.

## What you may feel

Expect some mix of a short temper, restlessness, poor concentration, broken sleep and hunger. These
are signs of a body adjusting, and they ease. Eat proper meals and keep snacks nearby. This is no
time to be strict about food as well.

Some people cough more for a while. See a doctor if a cough persists, and straight away if you cough
up blood or become breathless. Chest pain that is tight, heavy or spreading is an emergency.

Look out for the gains, which arrive quietly. Food tastes of more. Your hair smells of shampoo at
the end of the day. You sit through a whole film without planning your exit.

## When something goes wrong

Sooner or later you will get bad news, and the thought will come that anyone would smoke at a time
like this. Decide now what you will do: go outside, breathe out slowly ten times, and ring a
particular person. The problem will be the same size with or without a cigarette.

If you have tried before, you know things that a first-timer does not. Think about exactly how the
last attempt ended, and plan for that moment first. And when someone holds out a packet, try "No
thanks, I don't smoke." It closes the subject in a way that "I'm trying to give up" never does.
`;
