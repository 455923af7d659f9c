import { CODE_TTL_MINUTES } from '@leeward/domain/signIn';

const TEXT_BY_PURPOSE = {
  sign_in: { subject: 'Your Leeward sign-in code', instruction: 'Enter it in the app to sign in.' },
  delete_account: {
    subject: 'Confirm deleting your Leeward account',
    instruction: 'Enter it on the deletion page to delete your account for good.',
  },
};

/** Returns `{ subject, text }`. Neither says what the app is for, since others may see an inbox. */
export function buildCodeEmail({ purpose, code }) {
  const { subject, instruction } = TEXT_BY_PURPOSE[purpose];
  const paragraphs = [
    `Your Leeward code is ${code}`,
    `${instruction} It works once, for the next ${CODE_TTL_MINUTES} minutes.`,
    'If you didn’t ask for it, you can ignore this email. Please don’t share the code with anyone.',
  ];
  return { subject, text: paragraphs.join('\n\n') };
}
