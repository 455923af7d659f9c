import { addDays } from '@leeward/domain/localDate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalDate } from '../../../stores/deviceHooks';
import { Card, Column, IconTile, Row, SegmentedControl, Text, Touchable } from '../../ui';
import { DatePickerSheet } from '../DatePickerSheet';
import { useFormatters } from '../useFormatters';

const DAY_OFFSETS = { yesterday: -1, today: 0, tomorrow: 1 };
const MAX_FUTURE_DAY_COUNT = 365;

export function QuitDateField({ value, onChange }) {
  const { t } = useTranslation('onboarding', { keyPrefix: 'quitPlan' });
  const { formatDate } = useFormatters();
  const localDate = useLocalDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const shortcuts = Object.entries(DAY_OFFSETS).map(([name, dayOffset]) => ({
    value: addDays(localDate, dayOffset),
    label: t(name),
  }));

  return (
    <Card>
      <Touchable
        label={t('changeDate', { date: formatDate(value) })}
        onPress={() => setIsPickerOpen(true)}
      >
        <Row>
          <Column isFlexible>
            <Text variant="caption" color="textSecondary">
              {formatDate(value, 'weekday')}
            </Text>
            <Text variant="title">{formatDate(value)}</Text>
          </Column>
          <IconTile name="calendar" />
        </Row>
      </Touchable>
      <SegmentedControl label={t('date')} options={shortcuts} value={value} onChange={onChange} />
      <DatePickerSheet
        title={t('date')}
        isOpen={isPickerOpen}
        value={value}
        maxDate={addDays(localDate, MAX_FUTURE_DAY_COUNT)}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
}
