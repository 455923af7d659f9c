import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, useGoBack } from '../ui';

/**
 * Holds back any navigation that would remove the screen while `hasUnsavedChanges`. Pass the result
 * to DiscardSheet, and call its `leaveScreen` after a save to go back without the question.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const [pendingAction, setPendingAction] = useState(null);
  const isLeavingRef = useRef(false);

  // A covered screen cannot show its sheet, and would block the exits of a Panic Flow above it.
  usePreventRemove(hasUnsavedChanges && isFocused, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isConfirming: pendingAction !== null,
    cancelDiscard: () => setPendingAction(null),
    confirmDiscard() {
      setPendingAction(null);
      navigation.dispatch(pendingAction);
    },
    leaveScreen() {
      // A double tap on Save must not go back twice.
      if (isLeavingRef.current) return;
      isLeavingRef.current = true;
      goBack();
    },
  };
}

export function DiscardSheet({ guard, title, message }) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      title={title}
      message={message}
      confirmLabel={t('discard')}
      isDestructive
      isOpen={guard.isConfirming}
      onConfirm={guard.confirmDiscard}
      onClose={guard.cancelDiscard}
    />
  );
}
