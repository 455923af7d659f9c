import { addMinutes } from '@leeward/domain/localDate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Chip, IconButton, LiveText, Row, Sheet, Text } from '../ui';
import { useFormatters } from './useFormatters';

const SUGGESTED_TIMES = ['07:00', '09:00', '12:00', '15:00', '18:00', '20:00', '22:00'];

function TimeStepper({ unit, stepMinutes, time, onChange }) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between">
      <Text variant="bodyStrong">{unit}</Text>
      <Row gap="md">
        <IconButton
          icon="minus"
          label={t('timePicker.earlier', { unit })}
          onPress={() => onChange(addMinutes(time, -stepMinutes))}
        />
        <IconButton
          icon="plus"
          label={t('timePicker.later', { unit })}
          onPress={() => onChange(addMinutes(time, stepMinutes))}
        />
      </Row>
    </Row>
  );
}

function TimeForm({ initialTime, onSubmit }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [time, setTime] = useState(initialTime);
  return (
    <>
      <Card>
        <LiveText variant="display" isCentered>
          {formatTime(time)}
        </LiveText>
        <TimeStepper unit={t('timePicker.hour')} stepMinutes={60} time={time} onChange={setTime} />
        <TimeStepper unit={t('timePicker.minute')} stepMinutes={5} time={time} onChange={setTime} />
      </Card>
      <Row isWrapping>
        {SUGGESTED_TIMES.map((suggestedTime) => (
          <Chip
            key={suggestedTime}
            role="button"
            label={formatTime(suggestedTime)}
            onPress={() => setTime(suggestedTime)}
          />
        ))}
      </Row>
      <Button label={t('timePicker.confirm')} onPress={() => onSubmit(time)} />
    </>
  );
}

/** Picks an `HH:mm` time. */
export function TimePickerSheet({ title, value, isOpen, onClose, onChange }) {
  function handleSubmit(time) {
    onChange(time);
    onClose();
  }
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <TimeForm initialTime={value} onSubmit={handleSubmit} />
    </Sheet>
  );
}
