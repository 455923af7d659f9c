import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  Icon,
  InlineError,
  MIN_TARGET_SIZE,
  SPACING,
  Text,
  Touchable,
} from '../ui';

/** A checkbox for `statement` and a button, which shows `errorMessage` until the box is checked. */
export function AcknowledgementForm({ statement, errorMessage, submitLabel, onSubmit }) {
  const [isChecked, setIsChecked] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasError = isSubmitted && !isChecked;

  function handleSubmit() {
    setIsSubmitted(true);
    if (isChecked) onSubmit();
  }

  return (
    <Column>
      <Touchable
        label={statement}
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => setIsChecked(!isChecked)}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? 'check-square' : 'square'}
          size={24}
          color={hasError ? 'danger' : 'text'}
        />
        <Text variant="bodyStrong">{statement}</Text>
      </Touchable>
      {hasError && <InlineError message={errorMessage} />}
      <Button label={submitLabel} onPress={handleSubmit} style={styles.button} />
    </Column>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  button: { marginTop: SPACING.sm },
});
