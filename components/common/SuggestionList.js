import { Chip, Column, Overline, Row } from '../ui';

/** Chips that each append one of `suggestions` to `text`, on a new line. Typed text is kept. */
export function SuggestionList({ title, suggestions, text, onChangeText }) {
  const unusedSuggestions = [...new Set(suggestions)].filter(
    (suggestion) => !text.includes(suggestion),
  );
  if (unusedSuggestions.length === 0) return null;
  return (
    <Column gap="sm">
      <Overline role="heading">{title}</Overline>
      <Row isWrapping>
        {unusedSuggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            role="button"
            icon="plus"
            label={suggestion}
            onPress={() => onChangeText(`${text.trim()}\n${suggestion}`.trim())}
          />
        ))}
      </Row>
    </Column>
  );
}
