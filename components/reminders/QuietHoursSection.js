import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePreferences, useRecordActions } from '../../stores/recordHooks';
import { TimePickerSheet } from '../common/TimePickerSheet';
import { useFormatters } from '../common/useFormatters';
import { Banner, Card, Column, ListSection, Row, SPACING, SwitchRow, Text } from '../ui';

const DEFAULT_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

/** `field` is "quietStart" or "quietEnd". */
function QuietTimeField({ field }) {
  const { t } = useTranslation('reminders');
  const { formatTime } = useFormatters();
  const { updatePreferences } = useRecordActions();
  const time = usePreferences()[field];
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t(`quietHours.${field}Title`);

  return (
    <>
      <Card
        label={`${title} ${formatTime(time)}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.field}
      >
        <Text variant="caption" color="textSecondary">
          {t(`quietHours.${field}`)}
        </Text>
        <Text variant="heading">{formatTime(time)}</Text>
      </Card>
      <TimePickerSheet
        title={title}
        value={time}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onChange={(nextTime) => updatePreferences({ [field]: nextTime })}
      />
    </>
  );
}

export function QuietHoursSection() {
  const { t } = useTranslation('reminders');
  const { quietStart, quietEnd } = usePreferences();
  const { updatePreferences } = useRecordActions();
  const hasQuietHours = quietStart !== null && quietEnd !== null;

  return (
    <Column gap="sm">
      <ListSection title={t('quietHours.title')}>
        <SwitchRow
          icon="moon"
          title={t('quietHours.switch')}
          subtitle={t('quietHours.hint')}
          isOn={hasQuietHours}
          onChange={(isOn) => updatePreferences(isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)}
        />
      </ListSection>
      {hasQuietHours && (
        <Row gap="md" isWrapping>
          <QuietTimeField field="quietStart" />
          <QuietTimeField field="quietEnd" />
        </Row>
      )}
      {hasQuietHours && quietStart === quietEnd && (
        <Banner icon="info" message={t('quietHours.equal')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, minWidth: '45%', gap: 2, paddingVertical: SPACING.md },
});
