import { calculateYearlyCost } from '@leeward/domain/quitPlan';
import { useTranslation } from 'react-i18next';
import { Banner, Column, SegmentedControl, TextField } from '../../ui';
import { useFormatters } from '../useFormatters';
import { QuitDateField } from './QuitDateField';

const EXAMPLE_DAILY_COST = 5;

/** `form` is the result of useQuitPlanForm. */
export function QuitPlanFields({ form }) {
  const { t } = useTranslation('onboarding', { keyPrefix: 'quitPlan' });
  const { formatMoney } = useFormatters();
  const { customName, quitDate, currency } = form.values;

  return (
    <Column gap="lg">
      {customName !== null && (
        <TextField
          label={t('customName')}
          placeholder={t('customNamePlaceholder')}
          {...form.getTextFieldProps('customName')}
        />
      )}
      <QuitDateField value={quitDate} onChange={(date) => form.updateValues({ quitDate: date })} />
      <TextField
        label={t('cost')}
        placeholder={t('costPlaceholder', { amount: formatMoney(EXAMPLE_DAILY_COST, currency) })}
        hint={t('costHint')}
        inputMode="decimal"
        {...form.getTextFieldProps('dailyCost')}
      />
      {form.currencies.length > 1 && (
        <SegmentedControl
          label={t('currency')}
          options={form.currencies.map((code) => ({ value: code, label: code }))}
          value={currency}
          onChange={(code) => form.updateValues({ currency: code })}
        />
      )}
      {form.parsedDailyCost !== null && (
        <Banner
          variant="success"
          icon="trending-up"
          message={t('yearlySaving', {
            amount: formatMoney(calculateYearlyCost(form.parsedDailyCost), currency),
          })}
        />
      )}
    </Column>
  );
}
