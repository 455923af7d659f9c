export default `
This is a habit that people rarely mention even to close friends, so it is easy to believe that you
are the only one struggling. You are far from it. Whatever your reason for stopping, you can go
about it without hating yourself, and it tends to go better that way.

## Be clear about what you are changing

Having sexual feelings, even strong ones, is not a disorder. Clinicians look for something more
specific: repeated failed attempts to cut down, neglect of other parts of life, and carrying on
despite harm or with little enjoyment. Feeling distress because it conflicts with your values is a
different thing, although it can still be a good reason to stop.

Write down your own reason and your own line. Is it pornography only? Do certain feeds or chat apps
count? Whether masturbation is included is a separate choice, and yours to make. A vague line gets
redrawn at midnight.

## Find the start of the chain

The urge is often only partly about sex. Look at the last few times and ask what you felt half an
hour before. Common answers are bored, lonely, rejected, unable to sleep, or dreading a task.

Then trace the steps. Perhaps you stay up after everyone else, take the phone to bed, scroll
something harmless, and drift to an account that is nearly but not quite over the line. By then,
most of the deciding has been done. The easy place to act is the first link.

- Charge your phone outside the bedroom, and buy an alarm clock.
- Turn on content filters, and let someone else hold the code if you can.
- Delete saved material and spare accounts.
- Make a plan for times when you will be alone at home.

A filter will not stop you if you are determined. Its job is to give you half a minute in which to
stand up and leave the room.

## Step out of the shame loop

Feeling disgusted with yourself seems as though it ought to help. But if pornography is how you
escape bad feelings, then shame is simply the next bad feeling to escape. After a slip, get up,
wash, note what led to it and rejoin your day. Be wary of forums that promise special powers from a
streak, or tell you that one slip has ruined you.

> You can want to change something without despising the person who did it.

## Meet the real need

If it was loneliness, message someone. If it was stress, move. If it was a task, do the first two
minutes. Over time, put more into the things that the habit was standing in for, such as rest,
touch, friendship and being known.

Consider telling one trusted person, or a qualified therapist who will not shame you. See a doctor
about any worries over sexual function, which can have many causes. And if what you watch is moving
towards anything illegal or harmful, stop and seek specialist help now.
`;
