export const TERMS_OF_USE = {
  title: 'Terms of use',
  revisionDate: '2027-01-10',
  keyPoints: [
    'Leeward is self-help, not medical or emergency care.',
    'Panic Flow, support services and Circles are free.',
    'What you write and record stays yours.',
    'Premium renews until you cancel it in your app store.',
  ],
  sections: [
    {
      heading: 'Not a medical service',
      paragraphs: [
        'Leeward offers self-help exercises and information for anxiety, panic and cravings. It is not a medical, clinical or emergency service. It does not diagnose or treat any condition, and it promises no particular result.',
        'In an emergency, call your emergency number. Nobody monitors what you enter, and Leeward cannot send help. Phone numbers in the app follow the country you choose, not your location, and can change.',
        'Stopping alcohol, sedatives or some medicines suddenly can be dangerous. Talk to a doctor before you stop.',
      ],
    },
    {
      heading: 'Using Leeward',
      paragraphs: [
        'These terms are between you and the people who run Leeward. By using the app you accept them. You must be 16 or over to create an account, and 18 or over to use the AI companion.',
        'You sign in with a code sent to your email address, so keep that inbox secure. Do not use another person’s account, try to reach their data, or disrupt the service.',
      ],
    },
    {
      heading: 'The AI companion',
      paragraphs: [
        'The companion is an AI, not a person or a clinician. Its replies can be wrong or unsuitable, so use your own judgement and report any that concern you. It gives no medication or dosing advice.',
        'If a message suggests self-harm or a medical emergency, the app shows support services and your emergency number before the reply. This automatic check can miss a crisis.',
        'A free account includes 10 messages a day. Premium is unlimited, subject to a fair-use cap of 300 a day.',
      ],
    },
    {
      heading: 'Circle rules',
      paragraphs: [
        'Be kind, and keep what others share private. Harassment, threats, hate, sexual content, spam, selling substances, anything illegal, and encouraging self-harm or harmful use are not tolerated.',
        'You can report a message, block a member or leave at any time. A Circle’s owner can remove members. We review reports, and may remove content or close an account that breaks these rules.',
        'Circles are not for emergencies. Members see a message only when they next open the app.',
      ],
    },
    {
      heading: 'Premium',
      paragraphs: [
        'Premium is a monthly or yearly subscription, charged by Apple or Google at the price shown before you buy. The monthly plan begins with a 7-day free trial if the store finds you eligible, and you are charged when the trial ends.',
        'It renews automatically until you cancel it in your store account. Cancel at least 24 hours before the trial or the period ends to avoid the next charge. Deleting the app or your Leeward account does not cancel it. The store handles refunds under its own rules.',
        'When Premium ends, everything you wrote stays readable. Panic Flow, support services, your safety plan, Circles and export never need Premium.',
      ],
    },
    {
      heading: 'Your content and ours',
      paragraphs: [
        'You own what you write and record. You allow us to store and process it only to provide Leeward, as the privacy policy describes.',
        'The app, its articles and its artwork belong to us. You may use them for your own personal, non-commercial purposes.',
      ],
    },
    {
      heading: 'Availability and liability',
      paragraphs: [
        'We provide Leeward with reasonable care, but cannot promise that it will always be available or free of faults. Sign-in, sync, the AI companion and Circles need a connection; Panic Flow does not.',
        'As far as the law allows, we are not liable for loss that we could not reasonably foresee or that is outside our control. Nothing here limits your consumer rights, or our liability for fraud or for death or personal injury caused by negligence.',
      ],
    },
    {
      heading: 'Changes and ending',
      paragraphs: [
        'You can stop using Leeward and delete your account at any time. We will give you reasonable notice of an important change to these terms, or if we close the service, so that you can export your data first.',
      ],
    },
  ],
};
