/** Returns `text` without case, accents, apostrophes or repeated spaces, for comparison. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
