// \p{Cf} matches the invisible direction marks that a contacts app copies with a number.
const SEPARATOR_PATTERN = /[\s\p{Cf}\p{Pd}()[\]./]/gu;
const INTERNATIONAL_TRUNK_PREFIX_PATTERN = /(\+\d{1,3})\s*\(0\)/;
const DIAL_STRING_PATTERN = /^\+?\d{2,15}$/;

/** Returns the digits to dial for a typed phone number, with its leading `+`, or `null`. */
export function parsePhoneNumber(text) {
  const dialString = text
    .normalize('NFKC')
    .replace(INTERNATIONAL_TRUNK_PREFIX_PATTERN, '$1')
    .replace(SEPARATOR_PATTERN, '');
  return DIAL_STRING_PATTERN.test(dialString) ? dialString : null;
}
