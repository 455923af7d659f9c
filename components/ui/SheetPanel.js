import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { use, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { SheetCountContext } from './SheetHost';
import { Text } from './Text';
import { RADIUS, SPACING } from './theme';
import { useBackButton } from './useBackButton';
import { useStyles } from './useStyles';

// The library's own background and handle announce themselves as adjustable controls.
function SheetBackground({ style }) {
  const styles = useStyles(buildStyles);
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles(buildStyles);
  return <View style={styles.handle} />;
}

export function SheetPanel({ title, isForm = false, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const setSheetCount = use(SheetCountContext);
  useBackButton(onClose);

  useEffect(() => {
    if (!isForm) Keyboard.dismiss();
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [isForm, setSheetCount]);

  const renderBackdrop = useCallback(
    (props) => (
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <BottomSheetBackdrop
          {...props}
          appearsOnIndex={0}
          disappearsOnIndex={-1}
          pressBehavior={isForm ? 'none' : 'close'}
        />
      </View>
    ),
    [isForm],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Column isFlexible>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + SPACING.sm}
          enablePanDownToClose={!isForm}
          backdropComponent={renderBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Column
              gap="md"
              style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
            >
              <Row justify="space-between">
                <Text variant="heading" role="heading">
                  {title}
                </Text>
                <IconButton icon="x" label={t('close')} onPress={onClose} />
              </Row>
              {children}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </Column>
    </KeyboardAvoidingView>
  );
}

const buildStyles = (colors) => ({
  background: {
    borderTopLeftRadius: RADIUS.illustratedCard,
    borderTopRightRadius: RADIUS.illustratedCard,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: SPACING.screen },
});
