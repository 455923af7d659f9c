export default `
With many habits, stopping suddenly is uncomfortable but safe. With a few it can be dangerous, and
determination makes no difference to that. If any part of this page sounds like you, speak to a
doctor before you stop or cut down sharply.

## Call your emergency number now for

- a seizure
- a fever
- severe confusion
- seeing, hearing or feeling things that are not there
- an irregular heartbeat

Say what the person has been drinking or taking, and when they last had it. Stay with them. If they
have a seizure, move hard objects away, do not hold them down, and put nothing in their mouth.

## Alcohol

Alcohol slows the nervous system. When you drink heavily every day, your body pushes the other way
to keep you going. Take the alcohol away suddenly and it is still pushing, with nothing to push
against. This can be fatal.

Symptoms can start 6 to 24 hours after the last drink. Early on they can resemble panic, with
shaking, sweating, nausea, a racing heart and dread. A breathing exercise cannot make withdrawal
safe. Talk to a doctor first if:

- you drink heavily, or every day
- you feel shaky, sweaty or sick until you have a drink
- you drink in the morning to steady yourself
- you have had withdrawal symptoms or a seizure before
- you are pregnant, have another health condition, or also take sedatives

If you have already stopped and these symptoms have begun, get urgent medical advice now. Do not
wait to see how the night goes, and try not to be alone.

> Asking a doctor first is the first step of quitting.

## Sedatives and other medicines

Stopping benzodiazepines quickly can cause seizures, even if you have only taken them as prescribed.
Do not change how you take these, or any prescribed medicine, without talking to the prescriber. If
you get them some other way, a doctor or a drug service will still help you.

Get medical advice before stopping opioids or other drugs that you take daily. Tolerance falls after
a break, so an amount that you once managed can cause an overdose. If someone cannot be woken or is
breathing slowly, call your emergency number.

## Having the conversation

You could open with: "I want to stop, and I've read that it may not be safe to do it suddenly. Can
you help me plan it?" Bring a note of what you have on a typical day, how long that has been going
on, what happens when you go without, and everything else you take.

Give the real figures. The doctor has heard higher ones, and a plan is only as safe as the numbers
behind it. If you cannot get an appointment soon, an alcohol or drug helpline can point you to a
local service.

Leeward cannot assess your risk or give you a schedule for cutting down. Once you have a plan from
someone who can, it will be here for the cravings and the long evenings.
`;
