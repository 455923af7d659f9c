import { REMINDER_KINDS } from '@leeward/domain/options';
import { isWithinQuietHours } from '@leeward/domain/reminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../stores/recordHooks';
import { TimePickerSheet } from '../common/TimePickerSheet';
import { useFormatters } from '../common/useFormatters';
import { Banner, Card, Column, IconTile, Row, SegmentedControl, Text, TextField } from '../ui';
import { NotificationPreview } from './NotificationPreview';
import { WeekdayPicker } from './WeekdayPicker';

function TimeField({ time, onChange }) {
  const { t } = useTranslation('reminders');
  const { formatTime } = useFormatters();
  const { quietStart, quietEnd } = usePreferences();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Card
        label={t('editor.changeTime', { time: formatTime(time) })}
        onPress={() => setIsPickerOpen(true)}
      >
        <Row>
          <Column gap="xs" isFlexible>
            <Text variant="bodyStrong">{t('editor.time')}</Text>
            <Text variant="display">{formatTime(time)}</Text>
          </Column>
          <IconTile name="edit-2" />
        </Row>
      </Card>
      {isWithinQuietHours({ time, quietStart, quietEnd }) && (
        <Banner variant="accent" icon="moon" message={t('editor.muted')} />
      )}
      <TimePickerSheet
        title={t('editor.time')}
        value={time}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onChange={onChange}
      />
    </>
  );
}

export function ReminderFields({ form }) {
  const { t } = useTranslation('reminders');
  const { time, days, kind } = form.values;
  return (
    <>
      <TimeField time={time} onChange={(value) => form.setFieldValue('time', value)} />
      <WeekdayPicker
        days={days}
        error={form.errors.days}
        onChange={(value) => form.setFieldValue('days', value)}
      />
      <Card>
        <Text variant="bodyStrong">{t('editor.kind')}</Text>
        <SegmentedControl
          label={t('editor.kind')}
          options={REMINDER_KINDS.map((value) => ({ value, label: t(`kinds.${value}.option`) }))}
          value={kind}
          onChange={(value) => form.setFieldValue('kind', value)}
        />
        <Text variant="caption" color="textSecondary">
          {t(`kinds.${kind}.hint`)}
        </Text>
        {kind === 'custom' && (
          <TextField
            label={t('editor.label')}
            hint={t('editor.labelHint')}
            {...form.getTextFieldProps('label')}
          />
        )}
      </Card>
      <NotificationPreview kind={kind} />
    </>
  );
}
