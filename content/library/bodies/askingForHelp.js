export default `
You have typed the message and deleted it twice. They are busy. It would be strange after so long.
You should be able to handle this yourself. Yet if the same friend wrote to say that they were
struggling, you would not think them a burden. You would probably be glad that they chose you.

## Choose the person

It need not be whoever is closest. Think of someone who has kept a confidence, who can listen
without taking over, and who has no stake in your carrying on as before. That could be a cousin, a
colleague or a friend who has been through something similar.

If nobody comes to mind, begin with a helpline, a doctor or a peer group. Many people find a
stranger easier the first time, and having said it once makes it easier to say again.

## Keep the opening small

You do not have to tell the whole story. Say what is happening, and what you would like from them.

- "I've been having panic attacks. You don't need to fix anything. I just wanted someone to know."
- "I stopped drinking last week and evenings are hard. Could I text you when it's bad?"
- "I'm not doing brilliantly. Have you got time for a walk this week?"

Talking side by side, in a car or on a path, is often easier than across a table. A written message
counts just as much.

> People usually want to help. What they lack is instructions.

## Give them a job

"Let me know if you need anything" rarely leads anywhere, because the moment you need something is
when asking is hardest. Agree on the details now. You might settle on one word that means "Ring me
and talk about anything else." You might ask them to check in on Fridays, or to come along the first
time you go back somewhere.

Say what does not help, too, such as being asked about it every time you meet. And share the load
between two or three people if you can, so that one missed call is not the end of the plan.

A Circle in Leeward is one place to do this. It sees only what you choose to post, and Panic Flow
never alerts it. It is not for emergencies, as people may not see a message straight away.

## If it lands badly

Some people joke, change the subject or rush to give advice. Often they are caught off guard and do
better a day later. You can steer them: "I don't need answers. It helps if you just listen." If
someone is dismissive, that tells you about their limits. Try another person.

## Talking to a doctor

Write down what happens, how often, and what it stops you doing. Say the most important thing first,
or hand over the note. Describe your worst days as well as the one you happen to be having. You do
not need to be in crisis to deserve the appointment, and if you are in crisis, call a crisis line or
your emergency number now.
`;
