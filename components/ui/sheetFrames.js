import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { BACKDROP_COLOR, RADIUS, SPACING } from './theme';
import { useStyles } from './useStyles';

const HANDLE_HEIGHT = 4;
const SLIDE_ANIMATION = {
  animationName: {
    from: { transform: [{ translateY: '100%' }] },
    to: { transform: [{ translateY: '0%' }] },
  },
  animationDuration: 220,
  animationTimingFunction: 'ease-out',
};

function SheetBackdrop({ style, ...props }) {
  const styles = useStyles(buildStyles);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[style, styles.backdrop]}
      />
    </View>
  );
}

// The library's own background and handle announce themselves as adjustable controls.
function SheetBackground({ style }) {
  const styles = useStyles(buildStyles);
  return <View style={[style, styles.surface, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles(buildStyles);
  return <View style={styles.handle} />;
}

/** Calls `onOpen` once it has slid in, and `onClose` after a swipe down or a tap outside. */
export function DismissibleFrame({ topInset, onOpen, onClose, children }) {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={topInset}
      enablePanDownToClose
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={(index) => index === 0 && onOpen()}
      onClose={onClose}
    >
      <BottomSheetScrollView>{children}</BottomSheetScrollView>
    </BottomSheet>
  );
}

/**
 * Fits above the keyboard by layout alone. BottomSheet ignores a move to position 0, so a form
 * taller than the space above the keyboard would stay behind it.
 */
export function FormFrame({ topInset, children }) {
  const styles = useStyles(buildStyles);
  const isMotionReduced = useReducedMotion();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, styles.formContainer, { paddingTop: topInset }]}
    >
      <Animated.View style={[styles.surface, styles.form, !isMotionReduced && SLIDE_ANIMATION]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.formScrollView}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const buildStyles = (colors) => ({
  backdrop: { backgroundColor: BACKDROP_COLOR },
  surface: {
    borderTopLeftRadius: RADIUS.illustratedCard,
    borderTopRightRadius: RADIUS.illustratedCard,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  background: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: HANDLE_HEIGHT,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  formContainer: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  form: { flexShrink: 1, paddingTop: HANDLE_HEIGHT + 2 * SPACING.sm },
  formScrollView: { flexGrow: 0 },
});
