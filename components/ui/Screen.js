import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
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

function Footer({ onHeightChange, children }) {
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

/**
 * The frame of a screen: safe areas, a fixed `header`, scrolling content, and a `footer` that stays
 * above the keyboard. With `isScrollable={false}` the content has no padding and scrolls itself.
 * With `hasTopInset={false}` it starts under the status bar.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTopInset = true,
  contentStyle,
  children,
}) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      style={[
        styles.fill,
        { paddingTop: hasTopInset ? insets.top : 0, paddingBottom: insets.bottom },
      ]}
    >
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
      {footer && <Footer onHeightChange={setFooterHeight}>{footer}</Footer>}
    </View>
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
