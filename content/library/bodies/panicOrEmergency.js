export default `
If you think you may be having a medical emergency, stop reading and call your emergency number. You
do not need to be sure. This page is for a calmer moment, so that the decision is already made when
you need it.

Panic and serious illness can feel alike. Both can bring a pounding heart, breathlessness, sweating
and dread. Leeward cannot tell which you are having, and having had panic attacks before does not
protect you from other things.

## Call for chest pain that

- spreads to your arms, back, neck or jaw
- feels tight or heavy
- comes with breathlessness, sweating and nausea
- lasts more than 15 minutes

Any one of these is enough. Do not finish a breathing exercise first to see whether it helps, and do
not drive yourself to hospital.

## Call if you have recently cut down

Stopping after heavy daily drinking can be fatal. Withdrawal can begin 6 to 24 hours after the last
drink, and at first it can look just like panic. Stopping benzodiazepines quickly can cause
seizures. Get emergency care for any of these:

- a seizure
- a fever
- severe confusion
- seeing, hearing or feeling things that are not there
- an irregular heartbeat

## Call if you cannot keep yourself safe

If you have hurt yourself, taken too much of something, or feel that you might act on thoughts of
ending your life, that is an emergency too. If you are having those thoughts and are not in
immediate danger, a crisis line will talk with you at any hour. You can find one in Support
services.

These lists are not complete. Call as well if someone collapses, is fighting for breath, or has
symptoms that are sudden, severe or unlike their usual panic.

> You do not have to be certain to call. Working it out is their job.

## What to say

Give your location first. Then say what you feel and when it began, in ordinary words: "I have a
heavy pain in my chest that started twenty minutes ago." Tell them about anything you have taken or
recently stopped. You can mention that you get panic attacks, and say what is different this time.
If you can, unlock the door, sit down and keep the phone beside you.

## If it turns out to be panic

You may feel embarrassed. You made a sensible decision with what you knew, and nobody could have
known more without checking.

Afterwards, book an ordinary appointment with a doctor. Describe your usual attack from start to
finish and ask two questions: "Is there anything physical we should rule out?" and "Given my health,
which signs should make me call?" Write the answers down where you will find them. A plan made with
someone who has examined you is much easier to trust at three in the morning than a search result.
`;
