export default `
You closed the laptop two hours ago, but you are still at work. You draft replies in the shower and
rehearse tomorrow's meeting over dinner. By Sunday afternoon your stomach already knows about
Monday. A demanding day is tiring enough, and it costs much more when it never quite ends.

## Give the day an ending

Unfinished tasks keep tapping you on the shoulder because your mind does not trust you to remember
them. You cannot finish them all, but you can show it that they are in hand. Use the last ten
minutes of the day for this.

1. Write down everything that is still open, in any order.
2. Beside the most pressing three, put the very next action. "Report" is a cloud. "Ask Priya for the
   March figures" is a job.
3. Decide which one you will start with tomorrow.
4. Do one thing that marks the finish: change your clothes, wash your mug, or walk round the block.

If you work where you live, put the equipment out of sight. When a work thought turns up later, add
it to the list without opening your inbox.

> It is written down, and it has a time. It can wait there.

## Mind the first half hour

The gap between work and evening is when many people reach for a drink, a vape or a feed. You are
tired, probably hungry, and feel that you have earned something. You have. Decide in the morning
what it will be, and make it easy: food that is ready, a shower, a call with someone who makes you
laugh.

## Let some pressure out earlier

Stress that builds for nine hours is hard to put down at once. Look for the joins in your day, after
a call or between customers, and take one minute. Unclench your jaw, drop your shoulders and look at
something far away. Eat lunch somewhere other than where you work, even if it is only a different
chair.

If anxiety surges in a meeting, press your feet into the floor and slow your breath out. Nobody can
see you do it. "I need two minutes, I'll be right back" is a complete explanation.

## When the job is the problem

No evening routine can fix a workload meant for two people, or a manager who bullies. If there is
too much, make the choice visible: "I can finish the audit or the proposal by Friday. Which do you
want first?" Follow up in writing. If you are being mistreated, keep dated notes and take them to a
union, an adviser or someone senior whom you trust.

Notice whether time off still restores you. If you come back from a week away as flat as you left,
if you are often in tears before a shift, or if you need something to get through each evening, talk
to a doctor. Those are signs of carrying too much for too long, and they are reason enough for an
appointment.
`;
