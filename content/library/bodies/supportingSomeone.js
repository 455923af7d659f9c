export default `
Someone has trusted you with something hard. You may be worried about saying the wrong thing, or
feel that it is now your job to keep them well. You do not need training or perfect words. What
helps most is a person who stays steady and keeps turning up.

## Ask before you need to know

In a calm moment, ask: "When it's bad, what helps, and what makes it worse?" Agree how often to
check in. Then keep being their friend in all the usual ways, with the same jokes and invitations.
"Thinking of you, no need to reply" is nearly always welcome.

## During a panic attack

Stay with them, speak slowly and use short sentences: "I'm here. Take your time." Ask before you
touch them. Slow your own breathing and let them follow if they want to. Avoid "Calm down" and
"There's nothing to worry about", and do not crowd them with questions.

## During a craving

Thank them for telling you, since saying it aloud is the opposite of giving in. Skip the list of
reasons to stay stopped, which they know by heart. Offer company and a change of scene: a walk, some
food, ten minutes of talk about something else.

## After a slip

They are probably being harder on themselves than you could be. Losing confidence after a lapse
tends to bring the next one closer, so remind them of what they have already done. "You managed
three weeks, and I'm glad you told me. What would help tonight?" If honesty earns a lecture, you
will hear less next time.

> You can keep someone company without carrying them.

## When to get help

Call your emergency number if they have:

- chest pain that spreads, feels tight or heavy, comes with breathlessness, sweating and nausea, or
  lasts more than 15 minutes
- a seizure, fever, severe confusion, hallucinations or an irregular heartbeat after cutting down
  alcohol or sedatives
- taken an overdose, or cannot be woken

Never urge a heavy daily drinker to stop suddenly, or pour their drink away. Help them see a doctor
first.

If you are worried about suicide, ask plainly: "Are you thinking about ending your life?" Asking
does not put the idea there. If they say yes, listen, stay, and call a crisis line together. If they
have a plan or are in immediate danger, call your emergency number. Do not promise to keep it
secret.

## Look after yourself

You cannot do this for them, and a slip is not your failure. Searching their room or checking their
phone will wear you both out. It is fair to have limits, and kind to state them early: "I can talk
until eleven," or "I won't lend money, but I'll sit with you while you ring the bank."

Keep your own sleep, plans and friends. Many helplines support families too. If you ever feel
unsafe, your safety comes first. And remember that Leeward never tells you when someone uses Panic
Flow, so if you are wondering how they are, ask.
`;
