export default `
Gambling is unusual among habits in that it offers itself as the cure for its own damage. The more
you have lost, the more it seems that only a win can put things right. So stopping involves one very
painful step, which is accepting that the money has gone. It is also the moment when the losses stop
growing.

If debt or shame has you thinking about ending your life, call a crisis line or your emergency
number now. Money problems can be sorted out, even very large ones, and people will help you do it.

## Put up barriers today

A bet takes seconds, so make it take hours. Use several layers, since each covers gaps in the
others.

1. **Exclude yourself.** Ask operators and venues to refuse you. Many countries have a scheme that
   covers many at once, such as GAMSTOP for online gambling in Britain. Choose the longest period.
2. **Block the payments.** Many banks have a gambling block in their app. Remove your saved cards
   too.
3. **Block the sites.** Put blocking software on every device, including the old tablet.
4. **Stop the prompts.** Unsubscribe from offers, unfollow tipsters and delete the odds and scores
   apps.
5. **Protect payday.** Have rent and bills leave on the day that money arrives.

## Know the thoughts

- **"I'm due a win."** The wheel and the machine have no memory. Ten losses do nothing for the next
  go.
- **"I was so close."** A near miss pays the same as any other loss.
- **"I know this sport."** So does the bookmaker, whose margin is built into every price.
- **"I'll stop once I'm even."** Think about what you did the last time you were ahead.

> The only way to stop losing is to leave the last loss where it is.

## Face the figures with someone

Unopened letters keep the fantasy of a rescue alive. List everything you owe, with a friend beside
you if you can, and take the list to a free, non-profit debt adviser. They will help you put
housing, food and energy first and work out what to say to lenders. Avoid new borrowing to clear it
quickly. A slow, dull repayment plan takes away the reason to chase.

## Tell one person

Gambling is easy to hide, and the hiding is exhausting. Choose a quiet time and tell the whole of it
at once, because a truth that comes out in instalments hurts more. You might begin: "I've been
gambling, I've lost more than I can afford, and here is what I've done today to stop." They may be
shocked or angry at first. Give them time.

Expect life to feel quiet for a while, and plan something active for big match days and late nights.
Stay away from free-play casino games and quick trading apps, which keep the same itch alive. A
gambling helpline will talk to you, or to your family, without judgement.
`;
