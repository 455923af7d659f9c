import { getLapseTime, moveLapseTiming } from '@leeward/domain/lapses';
import { getLocalDate } from '@leeward/domain/localDate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalDate } from '../../../stores/deviceHooks';
import { DatePickerSheet } from '../../common/DatePickerSheet';
import { TimePickerSheet } from '../../common/TimePickerSheet';
import { useFormatters } from '../../common/useFormatters';
import { Column, InlineError, ListRow, ListSection } from '../../ui';

/** `error` is a result of `validateLapseInstant`, and `onChange` receives the new `timing`. */
export function LapseTimingFields({ timing, quitAt, error, onChange }) {
  const { t } = useTranslation('journey');
  const { formatDate, formatTime, formatInstantTime } = useFormatters();
  const localDate = useLocalDate();
  const [openPicker, setOpenPicker] = useState(null);
  const closePicker = () => setOpenPicker(null);
  const date = timing.localDate;
  const time = getLapseTime(timing);
  const quitDate = getLocalDate(quitAt);
  const errorValues = { date: formatDate(quitDate), time: formatInstantTime(quitAt) };

  return (
    <Column>
      <ListSection title={t('lapse.when')}>
        <ListRow
          icon="calendar"
          title={date === localDate ? t('lapse.today') : formatDate(date, 'long')}
          subtitle={t('lapse.changeDate')}
          onPress={() => setOpenPicker('date')}
        />
        <ListRow
          icon="clock"
          title={formatTime(time)}
          subtitle={t('lapse.changeTime')}
          onPress={() => setOpenPicker('time')}
        />
      </ListSection>
      <InlineError message={error && t(`lapse.errors.${error}`, errorValues)} />
      <DatePickerSheet
        title={t('lapse.changeDate')}
        isOpen={openPicker === 'date'}
        value={date}
        minDate={quitDate}
        maxDate={localDate}
        onChange={(nextDate) => onChange(moveLapseTiming({ timing, date: nextDate, time }))}
        onClose={closePicker}
      />
      <TimePickerSheet
        title={t('lapse.changeTime')}
        isOpen={openPicker === 'time'}
        value={time}
        onChange={(nextTime) => onChange(moveLapseTiming({ timing, date, time: nextTime }))}
        onClose={closePicker}
      />
    </Column>
  );
}
