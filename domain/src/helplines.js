const HELPLINES = {
  US: [
    { topic: 'crisis', name: '988 Lifeline', number: '988', acceptsText: true },
    { topic: 'smoking', name: 'Quitline', number: '1-800-784-8669' },
    { topic: 'substances', name: 'SAMHSA', number: '1-800-662-4357' },
    { topic: 'gambling', name: 'Gambling helpline', number: '1-800-697-3738' },
  ],
  GB: [
    { topic: 'crisis', name: 'Samaritans', number: '116 123' },
    { topic: 'smoking', name: 'Smokefree (England)', number: '0300 123 1044' },
    { topic: 'alcohol', name: 'Drinkline', number: '0300 123 1110' },
    { topic: 'drugs', name: 'FRANK', number: '0300 123 6600' },
    { topic: 'gambling', name: 'Gambling helpline', number: '0808 8020 133' },
  ],
  IE: [
    { topic: 'crisis', name: 'Samaritans', number: '116 123' },
    { topic: 'crisis', name: 'Pieta', number: '1800 247 247' },
    { topic: 'smoking', name: 'Quitline', number: '1800 201 203' },
    { topic: 'substances', name: 'HSE helpline', number: '1800 459 459' },
    { topic: 'gambling', name: 'Gambling helpline', number: '1800 936 725' },
  ],
  CA: [
    { topic: 'crisis', name: '988 Helpline', number: '988', acceptsText: true },
    { topic: 'smoking', name: 'Quitline', number: '1-866-366-3667' },
  ],
  AU: [
    { topic: 'crisis', name: 'Lifeline', number: '13 11 14' },
    { topic: 'smoking', name: 'Quitline', number: '13 7848' },
    { topic: 'substances', name: 'Alcohol and drug hotline', number: '1800 250 015' },
    { topic: 'gambling', name: 'Gambling helpline', number: '1800 858 858' },
  ],
  NZ: [
    { topic: 'crisis', name: '1737 Need to Talk', number: '1737', acceptsText: true },
    { topic: 'smoking', name: 'Quitline', number: '0800 778 778' },
    { topic: 'substances', name: 'Alcohol and drug helpline', number: '0800 787 797' },
    { topic: 'gambling', name: 'Gambling helpline', number: '0800 654 655' },
  ],
};

/** Returns the bundled helplines of a region. Only `crisisLines` are open all day. */
export function listHelplines(regionCode) {
  const helplines = HELPLINES[regionCode] ?? [];
  return {
    crisisLines: helplines.filter((helpline) => helpline.topic === 'crisis'),
    recoveryLines: helplines.filter((helpline) => helpline.topic !== 'crisis'),
  };
}
