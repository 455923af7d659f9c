import { DAY_MS, getElapsedMs } from '@leeward/domain/localDate';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsChatDisconnected } from '../../../stores/circles/chatHooks';
import { useNow } from '../../../stores/deviceHooks';
import { useLocalValue } from '../../../stores/valueHooks';
import { Banner, Column, SPACING, Text, useStyles } from '../../ui';
import { ConnectionBanner } from '../ConnectionBanner';

const GUIDE_OFFER_DURATION_MS = 7 * DAY_MS;

/** Suggests an invitation to an owner who is alone, and the guide to a new supporter. */
function NextStepBanner({ circle }) {
  const { t } = useTranslation('circles', { keyPrefix: 'chat' });
  const navigation = useNavigation();
  const [hasOpenedGuide, setHasOpenedGuide] = useLocalValue('hasOpenedSupporterGuide', false);
  const isNewMember = getElapsedMs(circle.joinedAt, useNow()) < GUIDE_OFFER_DURATION_MS;

  function openGuide() {
    setHasOpenedGuide(true);
    navigation.navigate('Article', { articleId: 'supporting_someone' });
  }

  if (circle.members.length === 1) {
    const openInvitation = () => navigation.navigate('CircleInvitation', { circleId: circle.id });
    const action = { label: t('invite'), onPress: openInvitation };
    return <Banner variant="accent" message={t('alone')} action={action} />;
  }
  if (circle.role === 'supporter' && isNewMember && !hasOpenedGuide) {
    const action = { label: t('readGuide'), onPress: openGuide };
    return <Banner variant="accent" message={t('guide')} action={action} />;
  }
  return null;
}

export function ChatNotices({ circle }) {
  const { t } = useTranslation('circles');
  const styles = useStyles(buildStyles);
  const isDisconnected = useIsChatDisconnected();
  // The keyboard leaves a small phone little room for the messages.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <Column gap="sm" style={styles.notices}>
      {isDisconnected ? <ConnectionBanner /> : <NextStepBanner circle={circle} />}
      <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
        {t('chat.notForEmergencies')}
      </Text>
    </Column>
  );
}

const buildStyles = (colors) => ({
  notices: {
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
});
