import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Column,
  IconButton,
  LiveText,
  MIN_TARGET_SIZE,
  RADIUS,
  Row,
  Sheet,
  Text,
  Touchable,
  useStyles,
} from '../ui';
import { useFormatters } from './useFormatters';
import { useWeekdays } from './useWeekdays';

const WEEK_DAY_COUNT = 7;
const GRID_CELL_COUNT = 6 * WEEK_DAY_COUNT;

function listGridDates(monthStart, firstWeekday) {
  const leadingDayCount = (monthStart.day() - firstWeekday + WEEK_DAY_COUNT) % WEEK_DAY_COUNT;
  return Array.from({ length: GRID_CELL_COUNT }, (_, index) =>
    monthStart.add(index - leadingDayCount, 'day').format('YYYY-MM-DD'),
  );
}

function Calendar({ value, minDate = '1970-01-01', maxDate = '9999-12-31', onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { weekdays } = useWeekdays();
  const { formatDate } = useFormatters();
  const [monthStart, setMonthStart] = useState(() => dayjs(value).startOf('month'));
  const month = monthStart.format('YYYY-MM');
  const dates = listGridDates(monthStart, weekdays[0]);
  const addMonths = (monthCount) => setMonthStart(monthStart.add(monthCount, 'month'));

  function renderDate(date) {
    if (!date.startsWith(month)) return <View key={date} style={styles.cell} />;
    const isSelected = date === value;
    return (
      <Touchable
        isSmall
        key={date}
        label={formatDate(date)}
        role="radio"
        aria-checked={isSelected}
        isDisabled={date < minDate || date > maxDate}
        onPress={() => onChange(date)}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        <Text color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.5}>
          {dayjs(date).date()}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column gap="sm">
      <Row gap="xs">
        <IconButton
          icon="chevrons-left"
          label={t('datePicker.previousYear')}
          onPress={() => addMonths(-12)}
        />
        <IconButton
          icon="chevron-left"
          label={t('datePicker.previousMonth')}
          onPress={() => addMonths(-1)}
        />
        <LiveText variant="bodyStrong" isCentered style={styles.month}>
          {formatDate(`${month}-01`, 'shortMonth')}
        </LiveText>
        <IconButton
          icon="chevron-right"
          label={t('datePicker.nextMonth')}
          onPress={() => addMonths(1)}
        />
        <IconButton
          icon="chevrons-right"
          label={t('datePicker.nextYear')}
          onPress={() => addMonths(12)}
        />
      </Row>
      <View style={styles.grid}>
        {dates.slice(0, WEEK_DAY_COUNT).map((date) => (
          <View key={`weekday-${date}`} aria-hidden style={styles.cell}>
            <Text variant="caption" color="textSecondary">
              {formatDate(date, 'narrowWeekday')}
            </Text>
          </View>
        ))}
        {dates.map(renderDate)}
      </View>
    </Column>
  );
}

/** Picks a `YYYY-MM-DD` date between the optional `minDate` and `maxDate`, and closes on a tap. */
export function DatePickerSheet({ title, isOpen, onClose, onChange, ...calendarProps }) {
  function handleChange(date) {
    onChange(date);
    onClose();
  }
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <Calendar onChange={handleChange} {...calendarProps} />
    </Sheet>
  );
}

const buildStyles = (colors) => ({
  month: { flex: 1 },
  // The negative margin keeps each cell 44 points wide on a 320-point screen.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -17 },
  cell: {
    width: '14.28%',
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  selectedCell: { backgroundColor: colors.primary },
});
