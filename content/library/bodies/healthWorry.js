export default `
It begins with a twinge, a mole or a headache on one side. You press it to see if it hurts. You look
it up. Forty minutes later you are reading about something rare and imagining how you will tell your
family. The fear is real, and so is the sensation. What has run ahead is the explanation.

## First, be seen

A symptom that is new, persistent or getting worse deserves a doctor, and anything sudden or severe
needs urgent help. Anxious people get ill like everyone else. This page is for the worry that
carries on after you have been checked, or that moves to a new part of the body each time the last
one is cleared.

## Why reassurance wears off

Checking, searching and asking "Does this look normal?" all bring relief. It lasts an hour or a day,
and then a doubt slips in. Perhaps you described it badly. Perhaps it has changed since. Each round
teaches you that the only way to bear the doubt is to check again.

Checking can also make symptoms. Prod your neck twenty times and it will be sore. Try paying close
attention to your left foot for half a minute, and you will probably find warmth, tingling or
pressure that you had not noticed. It was there all along. Attention turned up the volume.

> Noticing a sensation more does not mean there is more wrong.

## Turn it down by degrees

1. **Count first.** For two days, keep a tally of every check, search and request for reassurance.
2. **Trim the number.** If it was thirty a day, aim for twenty. Keep any checks that your doctor has
   asked you to do.
3. **Put in a delay.** When the urge comes, wait half an hour and do something that uses your hands.
   Then see whether you still need to.
4. **Stop searching symptoms.** A search engine does not know your age, your history or your test
   results, and it gives the rare as much room as the common.

It also helps to write two columns. In the first, put the frightening explanation. In the second,
list every ordinary one: a short night, a clenched jaw, three coffees, six hours at a screen. You
are practising holding more than one possibility at a time.

## Bring people in

Tell whoever you usually ask that you are trying to ask less. Agree on something kind that they can
say instead, such as "That sounds like the worry. Shall we go for a walk?" You still get comfort,
without another verdict on the symptom.

Tell your doctor about the worry itself, too. You might say, "I spend two hours a day afraid that
I'm ill, and I'd like help with that." Ask which changes should bring you back and how long to give
an ordinary ache. Then let that agreement make the decision, and start returning to the things you
dropped in case they were bad for you.
`;
