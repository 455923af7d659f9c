// A pattern is the source of a regular expression that matches whole words of normalised text.
// No pattern repeats a group without an upper bound, so matching is linear in the text's length.

/** The space between two words, with up to three other words of the same sentence in it. */
export const GAP = '( \\w+){0,3} ';

/** Like GAP, with up to eight other words. */
export const LONG_GAP = '( \\w+){0,8} ';

/** Matches at the end of a sentence, which normalised text marks with " .". */
export const SENTENCE_END = '(?= \\.)';

export function joinAlternatives(patterns) {
  return `(${patterns.join('|')})`;
}

/** Compiles `patterns` to one expression that matches any of them. */
export function compilePatterns(patterns, flags) {
  const source = joinAlternatives(patterns);
  // Patterns use plain parentheses for legibility. Nothing reads a capture.
  const nonCapturingSource = source.replace(/\((?!\?)/g, '(?:');
  return new RegExp(`\\b${nonCapturingSource}\\b`, flags);
}
