import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../contexts/AppearanceContext';
import { OverlayAppearance } from './AppearanceProvider';
import { Landscape } from './landscape/Landscape';
import { SPACING } from './theme';
import { useIsTextEnlarged } from './useIsTextEnlarged';

function KeyboardFooter({ onHeightChange, children }) {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      // The keyboard lifts the footer over the content, which must not show through it.
      style={[styles.footer, isKeyboardVisible && { backgroundColor: colors.background }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

function SafeAreaFrame({ hasTopInset = true, children }) {
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: hasTopInset ? insets.top : 0, paddingBottom: insets.bottom };
  return <View style={[styles.fill, padding]}>{children}</View>;
}

/**
 * The frame of a screen: safe areas, a fixed `header`, scrolling content, and a `footer` that stays
 * above the keyboard. With `isScrollable={false}` the content has no padding and scrolls itself.
 * With `hasTopInset={false}` it starts under the status bar.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTopInset,
  contentStyle,
  children,
}) {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <SafeAreaFrame hasTopInset={hasTopInset}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && <KeyboardFooter onHeightChange={setFooterHeight}>{footer}</KeyboardFooter>}
    </SafeAreaFrame>
  );
}

/** A Screen that mounts faster because it does not track the keyboard. It takes no text field. */
export function ScreenWithoutKeyboard({ header, footer, contentStyle, children }) {
  return (
    <SafeAreaFrame>
      {header}
      <ScrollView contentContainerStyle={[styles.content, contentStyle]}>{children}</ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </SafeAreaFrame>
  );
}

/** Shows light status bar content while the enclosing screen has focus. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

/** Draws a full-screen landscape behind a Screen. Other props go to Landscape. */
export function LandscapeBackdrop({ isDimmed = false, children, ...landscapeProps }) {
  // Enlarged text reaches the bright band above the horizon.
  const isTextEnlarged = useIsTextEnlarged();
  return (
    <View style={styles.fill}>
      <LightStatusBar />
      <Landscape isDimmed={isDimmed || isTextEnlarged} {...landscapeProps} />
      <OverlayAppearance>{children}</OverlayAppearance>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
