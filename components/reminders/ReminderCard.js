import { isWithinQuietHours } from '@leeward/domain/reminders';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';
import { useToast } from '../../stores/deviceHooks';
import { usePreferences, useRecordActions } from '../../stores/recordHooks';
import { useFormatters } from '../common/useFormatters';
import { Card, Icon, Row, Switch, Text, Touchable } from '../ui';
import { useDaysText } from './useDaysText';

export function ReminderCard({ reminder, onEdit }) {
  const { t } = useTranslation('reminders');
  const showToast = useToast();
  const { formatTime } = useFormatters();
  const formatDays = useDaysText();
  const { quietStart, quietEnd } = usePreferences();
  const { saveRecord } = useRecordActions();
  const { permission, requestPermission } = useStore(useStores().reminderStore);

  const isOn = reminder.enabled && permission === 'granted';
  const isMuted = isOn && isWithinQuietHours({ time: reminder.time, quietStart, quietEnd });
  const time = formatTime(reminder.time);
  const label = reminder.label ?? t(`kinds.${reminder.kind}.label`);
  const name = t('name', { label, time });
  const daysText = formatDays(reminder.days);
  const editLabel = [t('edit', { name }), daysText, isMuted && t('muted')]
    .filter(Boolean)
    .join(', ');

  async function handleToggle(enabled) {
    saveRecord('reminders', { ...reminder, enabled });
    if (enabled && !(await requestPermission())) showToast(t('permission.hint'));
  }

  return (
    <Card style={styles.card}>
      <Touchable label={editLabel} onPress={onEdit} style={styles.summary}>
        <Row gap="xs">
          <Text variant="heading" color={isOn && !isMuted ? 'text' : 'textSecondary'}>
            {time}
          </Text>
          <Icon name="chevron-right" size={16} color="textSecondary" />
        </Row>
        <Text variant="caption" color="textSecondary">{`${label} · ${daysText}`}</Text>
        {isMuted && (
          <Row gap="xs">
            <Icon name="moon" size={13} color="accentText" />
            <Text variant="captionStrong" color="accentText">
              {t('muted')}
            </Text>
          </Row>
        )}
      </Touchable>
      <Switch label={name} isOn={isOn} onChange={handleToggle} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  summary: { flex: 1, gap: 2, paddingVertical: 14 },
});
