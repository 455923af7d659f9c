import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, InlineError, MIN_TARGET_SIZE, SPACING, Text, Touchable } from '../ui';

/**
 * Guards `onConfirm` with a checkbox. Returns `checkboxProps` for an AcknowledgementCheckbox, and
 * `handleSubmit`, which calls `onConfirm` if it is checked and shows its error otherwise.
 */
export function useAcknowledgement(onConfirm) {
  const [isChecked, setIsChecked] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function handleSubmit() {
    setIsSubmitted(true);
    if (isChecked) onConfirm();
  }

  return {
    checkboxProps: { isChecked, hasError: isSubmitted && !isChecked, onChange: setIsChecked },
    handleSubmit,
  };
}

export function AcknowledgementCheckbox({ label, errorMessage, isChecked, hasError, onChange }) {
  return (
    <Column>
      <Touchable
        label={label}
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? 'check-square' : 'square'}
          size={24}
          color={hasError ? 'danger' : 'text'}
        />
        <Text variant="bodyStrong">{label}</Text>
      </Touchable>
      {hasError && <InlineError message={errorMessage} />}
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
});
