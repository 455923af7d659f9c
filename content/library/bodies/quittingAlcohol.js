export default `
Start with safety. If you drink heavily or every day, or get shaky, sweaty or sick without a drink,
talk to a doctor before you stop. Withdrawal can begin 6 to 24 hours after the last drink, can feel
like panic, and can be fatal. A seizure, fever, severe confusion, hallucinations or an irregular
heartbeat needs emergency care. The rest of this page is for when you know that it is safe for you
to stop.

## Work out what the drink was for

Alcohol does different jobs for different people. It may mark the end of work, make company easier,
fill a quiet house or switch off your head at night. Each job needs its own replacement, so it is
worth knowing which you are hiring for.

It also charges for the service. It brings sleep on and then breaks it up. It quietens anxiety for
the evening and often returns it, louder, at four in the morning. It is easy to end up drinking to
relieve something that yesterday's drink caused.

## Cover the hour

Most people have a time when the pull is strongest, often between finishing work and eating. Plan
that stretch closely.

1. Eat something in the late afternoon. Hunger is easily mistaken for wanting a drink.
2. Have an alternative cold and ready, in a proper glass. Something sharp or bitter, like tonic or
   ginger, feels more like an occasion.
3. Be somewhere else at the usual moment: in the shower, on a walk, on the phone.
4. Keep no alcohol at home. If someone you live with drinks, ask them to store it out of sight.

Alcohol-free beers and wines help some people and wake the craving in others. Notice which you are.

> Think past the first glass, all the way to tomorrow morning.

## Going out

It is fine to turn down invitations for a while, or to suggest breakfast or a film instead. When you
do go, know what you will order before you reach the bar, and keep a glass in your hand. Have your
own way home, and leave when people start repeating themselves.

You owe nobody your story. "Not tonight, thanks. I'd love a lime and soda" is enough. If someone
presses, say the same words again. Stay out of rounds, and tell one person beforehand so that you
have an ally.

Take care on the way home, too. Having done well can produce its own urge for a reward, so have
something nice waiting.

## Give it time

Sleep can be patchy before it improves, and you may want sweet things. Feelings that you used to
blur will come through more sharply. Keep a note of your mornings, since that is usually where the
change shows first.

If you keep deciding to stop and finding that you cannot, you need more support, and there is
plenty. A doctor, an alcohol helpline or a peer group are all good first calls. You do not have to
call yourself anything to use them.
`;
