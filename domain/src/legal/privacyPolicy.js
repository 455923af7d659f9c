import { MIN_PULSE_CONTRIBUTOR_COUNT } from '../pulse.js';

export const PRIVACY_POLICY = {
  title: 'Privacy policy',
  revisionDate: '2027-01-10',
  keyPoints: [
    'Without an account, your records stay on your phone.',
    'Your Why video is never uploaded.',
    'Nothing reaches the AI or your Circle unless you choose.',
    'No adverts, no trackers and no sale of your data.',
  ],
  sections: [
    {
      heading: 'What you record',
      paragraphs: [
        'Leeward keeps what you put into it: your focus, the behaviours you are quitting, quit dates and slips, triggers, warning signs and goals, Panic Flow and watch sessions, check-ins and notes, milestones, saved quotes and articles, tool entries, reminders, your safety plan, helplines and settings.',
        'Much of this is information about your health. We use it only to give you the features you ask for. Leeward does not read your location, contacts or photos.',
      ],
    },
    {
      heading: 'Without an account',
      paragraphs: [
        'Your records are stored on your phone and we do not receive them. We cannot recover them if you lose the phone or remove the app. On an iPhone they can be part of your own device backup.',
        'The app asks our server for the Community Pulse totals. Like any internet request, that shows the server your IP address.',
      ],
    },
    {
      heading: 'With an account',
      paragraphs: [
        'We store your email address, the name you choose, a random identifier and a name for each phone you sign in on, and a copy of your records with their dates and time zone, so that they follow you to another phone. Signing in moves the records already on the phone into your account.',
        'By signing in you consent to our storing this health information. You can withdraw that consent by deleting your account.',
        'Data is encrypted on its way to our server, but it is not end-to-end encrypted. Sign-in codes and session tokens are stored only as hashes. Technical logs help us keep the service running and prevent abuse; they hold no health data or message text.',
      ],
    },
    {
      heading: 'Your Why, camera and microphone',
      paragraphs: [
        'Your Why video stays on the phone that recorded it. It is never uploaded, and it is left out of phone backups. The camera and microphone are used only while you record a Why or a voice message.',
        'The app lock uses your phone’s own check. Leeward never sees your face, fingerprint or passcode. Reminders are scheduled on the phone itself.',
      ],
    },
    {
      heading: 'The AI companion',
      paragraphs: [
        'The companion is off until you consent and confirm that you are 18 or over. Our server then passes each message, with your support preferences, to an outside AI provider that writes the reply. Those preferences include your focus, triggers, warning signs, goals and coaching style. Your email address is not sent.',
        'Earlier messages and a summary of your recent activity are included only if you turn on activity sharing. A voice message goes to the provider to be turned into text, and we do not store the audio.',
        'Conversations are kept in your account until you delete them. Messages are checked automatically for signs of a crisis, so that the app can show support services. That check alerts nobody.',
        'You can switch off sharing or withdraw consent in Profile. It applies from your next message, and cannot recall what was already sent.',
      ],
    },
    {
      heading: 'Circles',
      paragraphs: [
        'Members of a Circle see your display name, your messages and the progress cards you choose to post. They never see your email address or your records, and Panic Flow never alerts them. Messages are stored on our server. Leaving a Circle removes your progress cards from it.',
        'When someone reports a Circle message or an AI reply, the people who run Leeward can read the reported content in order to act on it.',
      ],
    },
    {
      heading: 'Community Pulse',
      paragraphs: [
        `Check-ins and flows that are synced to accounts are counted into totals for the whole community. The totals name nobody, and appear only when at least ${MIN_PULSE_CONTRIBUTOR_COUNT} people contributed.`,
      ],
    },
    {
      heading: 'Who else receives data',
      paragraphs: [
        'Our hosting provider stores the server’s data, our email provider delivers your sign-in codes, and the AI provider receives what is described above. They may be in a different country from you.',
        'Apple or Google takes payment for Premium. We receive the purchase record and its status, never your card details, and we give the store only a random account identifier.',
        'We disclose your data to nobody else unless the law requires it.',
      ],
    },
    {
      heading: 'Keeping and deleting your data',
      paragraphs: [
        'We keep your data for as long as you have an account. You can delete the account in Profile, under Privacy and data, or on our website. Its data is erased from your phone at once and from our server within 30 days. Your other phones erase their copy when they next connect.',
        'Signing out deletes nothing. Erasing a phone’s data is a separate action on the same screen.',
      ],
    },
    {
      heading: 'Your rights',
      paragraphs: [
        'You can see and correct your records in the app, and export all of them free of charge. Depending on where you live, you may also have the right to restrict or object to our use of your data, and to complain to your data protection authority.',
        'Accounts are for people aged 16 or over. Tell us if a younger person has one, and we will delete it.',
        'When this policy changes, its date changes too. We will ask you before using your health information in a new way.',
      ],
    },
  ],
};
