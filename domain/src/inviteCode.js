/** The digits and capitals without 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_CODE_TTL_DAYS = 7;

const MAX_PASTED_LENGTH = 2000;
const CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const LINK_PATTERN = /\/(?:INVITE|JOIN)\/([\w-]+)/;
const FORMATTED_CODE_PATTERN = /\b\w{4}-\w{4}\b/;
const SEPARATOR_PATTERN = /[\s\p{Cf}\p{Pd}]/gu;

/** Returns the code in a typed code, a link or a pasted invitation, or null if there is none. */
export function parseInviteCode(text) {
  if (text.length > MAX_PASTED_LENGTH) return null;
  const normalizedText = text.normalize('NFKC').toUpperCase();
  const candidate =
    LINK_PATTERN.exec(normalizedText)?.[1] ??
    FORMATTED_CODE_PATTERN.exec(normalizedText)?.[0] ??
    normalizedText;
  const inviteCode = candidate.replace(SEPARATOR_PATTERN, '');
  return CODE_PATTERN.test(inviteCode) ? inviteCode : null;
}

/** Formats `ABCD2345` as `ABCD-2345`. */
export function formatInviteCode(inviteCode) {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${inviteCode.slice(0, groupLength)}-${inviteCode.slice(groupLength)}`;
}
