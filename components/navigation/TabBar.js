import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useHasUnreadMessages } from '../../stores/circles/circleHooks';
import {
  Icon,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  Text,
  Touchable,
  useOpenPanicFlow,
  useStyles,
} from '../ui';

const TAB_ICONS = {
  Home: 'home',
  AiChat: 'message-circle',
  Journey: 'map',
  Circles: 'users',
  Profile: 'user',
};

function PanicFlowShortcut() {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const openPanicFlow = useOpenPanicFlow();
  return (
    <Touchable label={t('startPanicFlow')} onPress={openPanicFlow} style={styles.shortcut}>
      <Icon name="wind" size={18} color="onPrimary" />
      <Text
        variant="bodyStrong"
        color="onPrimary"
        maxFontSizeMultiplier={1.5}
        style={styles.shortcutLabel}
      >
        {t('startPanicFlow')}
      </Text>
      <Icon name="arrow-right" size={18} color="onPrimary" />
    </Touchable>
  );
}

function TabButton({ routeName, position, isSelected, hasUnread, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const color = isSelected ? 'text' : 'textSecondary';
  const label = t(`tabs.${routeName}`);
  return (
    <Touchable
      isSmall
      label={label}
      role="tab"
      aria-selected={isSelected}
      // VoiceOver has no trait for the tab role, and would read the label alone.
      aria-valuetext={Platform.select({ ios: t('tabPosition', position) })}
      accessibilityHint={hasUnread ? t('circles:unreadHint') : undefined}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <View>
        <Icon name={TAB_ICONS[routeName]} size={22} color={color} />
        {hasUnread && <View style={styles.unreadDot} />}
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={styles.tabLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles(buildStyles);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const hasUnreadMessages = useHasUnreadMessages();
  if (isKeyboardVisible) return null;

  const selectedName = state.routes[state.index].name;
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      {selectedName !== 'Home' && <PanicFlowShortcut />}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            routeName={name}
            position={{ number: index + 1, total: state.routes.length }}
            isSelected={name === selectedName}
            hasUnread={name === 'Circles' && hasUnreadMessages}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

const buildStyles = (colors) => ({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: 14,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  shortcut: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.primary,
  },
  shortcutLabel: { flex: 1, fontSize: 14 },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.tile,
  },
  selectedTab: { backgroundColor: colors.surfaceSecondary },
  tabLabel: { fontSize: 12, lineHeight: 16 },
  unreadDot: {
    position: 'absolute',
    top: -2,
    right: -8,
    width: 9,
    height: 9,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
});
