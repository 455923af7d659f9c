export default `
A cigarette ends. A vape does not, and it can go almost anywhere: the desk, the sofa, the bathroom,
under the pillow. Many people could not say how often they use theirs, because the honest answer is
"a bit, all the time". That is what makes stopping feel so strange. The habit is stitched into the
whole day.

## Unpick it before you stop

If your quit date is still ahead, use the time to make vaping deliberate again. Keep the device in
another room. Use it only standing up, in one dull place, without your phone. Charge it away from
the bed. You will learn which moments you really care about, and those are the ones to plan for.

The night before, gather every device, pod and charger, including the nearly empty ones in bags and
the car, and take them to be recycled.

## What withdrawal is like

Without nicotine you may be irritable, restless, hungry, headachy and unable to concentrate, and you
may sleep badly. The first few days are often the most uncomfortable. It is temporary, though the
pace differs from person to person.

You may also feel more anxious, and conclude that vaping was keeping you calm. Bear in mind that
falling nicotine itself makes you edgy, and the next puff relieves that. A good part of the calm was
relief from a tension that the last puff had set up.

> The vape was soothing an itch that the vape had made.

## Replace each piece

- **Your hand** will keep patting your pocket. Put something of a similar weight there, such as a
  pen or a smooth stone.
- **Your mouth and throat** will miss the sensation. Try cold water through a straw, strong mints or
  something crunchy.
- **Your breath** was getting a slow draw and a long release many times a day. You can keep that
  part.
- **Your attention** was getting tiny breaks. Work in short stretches and stand up between them.

Give the first ten minutes of the morning a new script: feet on the floor, water, shower. For the
evening, go easy on caffeine after lunch, since sleep may be light for a while.

## Other people's vapes

A lot of attempts end with "Can I have a go on that?" It does not feel like going back, because you
have not bought one. Tell your friends in advance: "I've stopped. If I ask, say no, even if I'm
convincing." Take particular care when you are drinking, and stay inside when the others step out.

## Get some backing

Many stop smoking services and quitlines help with vaping too, and a pharmacist or doctor can talk
through your options. If you took up vaping to get off cigarettes, staying off them comes first.
Should you find yourself wanting to smoke, get advice before you go any further. Tell a doctor as
well if your mood drops and stays low.
`;
