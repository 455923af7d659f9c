import { getFocusAction } from '@leeward/domain/focusSelection';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDailySignal } from '../../stores/dailySignal/useDailySignal';
import {
  Card,
  DRAWINGS,
  Icon,
  MIN_TARGET_SIZE,
  Overline,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
  useStyles,
} from '../ui';
import { PromptCard } from './PromptCard';

function FocusCard({ signal, onOpen, onToggleDone }) {
  const { t } = useTranslation('home');
  const styles = useStyles(buildStyles);
  const textKey = `dailySignal:actions.${getFocusAction(signal).id}`;
  const title = t(`${textKey}.title`);
  const isDone = signal.isFocusDone;
  return (
    <Card>
      <Row gap="md">
        <Touchable label={t('focus.open', { title })} onPress={onOpen} style={styles.description}>
          <Overline>{t('focus.overline')}</Overline>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color={isDone ? 'success' : 'textSecondary'}>
            {t(isDone ? 'focus.done' : `${textKey}.body`)}
          </Text>
        </Touchable>
        <Touchable
          role="checkbox"
          label={t('focus.markDone')}
          aria-checked={isDone}
          onPress={onToggleDone}
          style={[styles.checkbox, isDone && styles.checked]}
        >
          <Icon name="check" color={isDone ? 'onPrimary' : 'textSecondary'} />
        </Touchable>
      </Row>
    </Card>
  );
}

/** Asks for the Daily Signal of `localDate`, and shows its Focus once it exists. */
export function TodayCard({ localDate }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { signal, toggleFocusDone } = useDailySignal(localDate);
  const openDailySignal = () => navigation.navigate('DailySignal');

  if (signal)
    return <FocusCard signal={signal} onOpen={openDailySignal} onToggleDone={toggleFocusDone} />;
  return (
    <PromptCard
      overline={t('signal.overline')}
      title={t('signal.title')}
      actionLabel={t('signal.action')}
      drawing={DRAWINGS.sprout}
      onPress={openDailySignal}
    />
  );
}

const buildStyles = (colors) => ({
  description: { flex: 1, gap: SPACING.xs },
  checkbox: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checked: { borderColor: colors.success, backgroundColor: colors.success },
});
