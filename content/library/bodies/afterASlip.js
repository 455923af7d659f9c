export default `
It happened, and now you are here reading this. That already says something about which way you are
facing. You may feel sick with disappointment, or numb, or tempted to write off the rest of the
week. Before you decide what it means, deal with the next hour.

## The next hour

1. **Check that you are safe.** After a break, your body may not cope with an amount that it used
   to. If you feel very unwell, or someone is hard to wake, call your emergency number. Do not drive
   after drinking or using.
2. **Put a full stop on it.** Leave the place, close the account or get rid of what is left. There
   is one exception: if you have gone back to heavy daily drinking, or to sedatives, speak to a
   doctor before you stop, because withdrawal can be dangerous.
3. **Look after your body.** Have some water, something to eat and a wash.
4. **Tell one person.** "I slipped today and I'm stopping again. I just didn't want it to be a
   secret."

## The thought that does the damage

"I've blown it now, so I may as well carry on." This thought can turn one cigarette into a packet
and one bet into a weekend. It treats one and fifty as the same number. They are very different for
your body, your money and tomorrow morning.

Research with people who were stopping smoking found that when confidence fell after a lapse, the
next lapse came sooner. So punishing yourself is no safeguard. Rebuilding your confidence is the
practical thing to do, and you have evidence to build it from. Think of three times that you wanted
to and did not. That was you, and you still know how.

> Every day you managed still happened.

## Get curious, once

When you have slept, look back as you would for a friend. A slip usually starts well before the
moment itself.

- What had the past few days been like?
- When did the idea first cross your mind?
- What did you tell yourself that made it seem all right?
- Where was the last easy place to turn off?

Keep the answer specific. "I'm weak" gives you nothing to work with. "I went hungry to a party with
no way of getting home early" gives you two things to change. Pick one and write it as a plan: if
that happens again, then I will do this.

## Starting again

Start as soon as it is safe, without waiting for Monday. Urges may be louder for a few days, so
treat them like your first week, with simple plans and more company.

If you record the slip in your Journey, the current count restarts, and your best run, your total
days and your milestones all stay. Many people who have stopped for good had several goes first. If
slips are coming closer together, add more support, such as a doctor, a helpline or a group. You can
do this, and you do not have to do it unaided.
`;
