import { Portal } from '@gorhom/portal';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ScreenVisibilityContext } from './SheetHost';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';

/**
 * A bottom sheet. Its content mounts on each opening, in a portal that updates one render late, so
 * the state of a text field belongs in a component inside the sheet. Such a sheet needs `isForm`,
 * which keeps it above the keyboard and open after a swipe or a tap outside.
 */
export function Sheet({ isOpen, ...props }) {
  const navigation = use(NavigationContext);
  const isScreenFocused = useIsFocused();
  const isScreenVisible = use(ScreenVisibilityContext);
  // A sheet must not cover a screen that opens above its own, such as Panic Flow from a widget.
  if (!isOpen || !isScreenFocused || !isScreenVisible) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <SheetPanel {...props} />
      </NavigationContext>
    </Portal>
  );
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="plain" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
