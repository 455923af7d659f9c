import { getLocalDate } from '@leeward/domain/localDate';
import { createQuitPlan, createQuitPlanFormSchema } from '@leeward/domain/quitPlan';
import { useServices } from '../../../contexts/ServicesContext';
import { useQuitPlans } from '../../../stores/settings/useQuitPlans';
import { useLocalValue } from '../../../stores/valueHooks';
import { useDraftForm } from '../useDraftForm';

// The user chooses among these when the device's locale names no currency.
const COMMON_CURRENCIES = ['GBP', 'EUR', 'USD'];

function formatAmount(amount, languageTag) {
  const minimumFractionDigits = Number.isInteger(amount) ? 0 : 2;
  return amount.toLocaleString(languageTag, { minimumFractionDigits, useGrouping: false });
}

/** The form that QuitPlanFields shows. Submitting it stores the plan of `behaviour`. */
export function useQuitPlanForm({ behaviour, onSaved }) {
  const { clock, locale } = useServices();
  const { findQuitPlan, saveQuitPlan } = useQuitPlans();
  const { currencyCode, decimalSeparator, languageTag } = locale.getLocale();
  const schema = createQuitPlanFormSchema(decimalSeparator);
  const storedPlan = findQuitPlan(behaviour);
  const draftName = `quitPlanDraft:${behaviour}`;
  const [draft] = useLocalValue(draftName);
  const localeCurrencies = currencyCode ? [currencyCode] : COMMON_CURRENCIES;
  const currency = storedPlan?.currency ?? localeCurrencies[0];

  const form = useDraftForm({
    draftName,
    schema,
    initialValues: {
      customName: behaviour === 'other' ? (storedPlan?.customName ?? '') : null,
      quitDate: getLocalDate(storedPlan?.quitAt ?? clock.getNow()),
      dailyCost: storedPlan?.dailyCost ? formatAmount(storedPlan.dailyCost, languageTag) : '',
      currency,
    },
    onSubmit(formValues) {
      const previousQuitAt = storedPlan?.quitAt;
      saveQuitPlan(createQuitPlan({ behaviour, formValues, previousQuitAt, now: clock.getNow() }));
      onSaved();
    },
  });

  return {
    ...form,
    parsedDailyCost: schema.shape.dailyCost.safeParse(form.values.dailyCost).data ?? null,
    currencies: [...new Set([currency, ...localeCurrencies])],
    hasUnsavedChanges: draft !== null,
  };
}
