// PostgreSQL stores neither U+0000 nor an unpaired surrogate. Iterating by code point yields a
// surrogate as a character of its own only when it is unpaired.
function isStorableCharacter(character) {
  const codePoint = character.codePointAt(0);
  return codePoint !== 0 && (codePoint < 0xd800 || codePoint > 0xdfff);
}

export function isStorableText(text) {
  return Array.from(text).every(isStorableCharacter);
}

/** Returns typed `text` trimmed and without unstorable characters, or null if nothing remains. */
export function toStorableText(text) {
  return Array.from(text).filter(isStorableCharacter).join('').trim() || null;
}
