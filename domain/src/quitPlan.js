import { z } from 'zod';
import { MAX_DAILY_COST } from './limits.js';
import { getInstant, getLocalDate } from './localDate.js';
import { parseMoneyAmount } from './moneyAmount.js';
import { dateSchema } from './records/fields.js';
import { quitPlanSchema } from './records/journeySchemas.js';

const YEAR_DAY_COUNT = 365;
const WITHDRAWAL_DAY_COUNT = 7;

export function hasWithdrawalRisk(behaviour) {
  return behaviour === 'alcohol' || behaviour === 'other';
}

/** Returns whether a Journey track has a withdrawal risk and its current run is under a week old. */
export function isInWithdrawalPeriod({ quitPlan, currentDayCount }) {
  return hasWithdrawalRisk(quitPlan?.behaviour) && currentDayCount < WITHDRAWAL_DAY_COUNT;
}

export function calculateYearlyCost(dailyCost) {
  return Math.round(dailyCost * YEAR_DAY_COUNT);
}

/** Returns the schema of the quit plan form. It turns an empty or zero `dailyCost` into null. */
export function createQuitPlanFormSchema(decimalSeparator) {
  const dailyCostSchema = z
    .string()
    .trim()
    .transform((text) => (text === '' ? 0 : parseMoneyAmount({ text, decimalSeparator })))
    .refine((amount) => amount !== null, { params: { code: 'daily_cost' } })
    .refine((amount) => amount <= MAX_DAILY_COST, { params: { code: 'daily_cost_limit' } })
    .transform((amount) => amount || null);

  return z.object({
    customName: quitPlanSchema.shape.customName,
    quitDate: dateSchema,
    dailyCost: dailyCostSchema,
    currency: quitPlanSchema.shape.currency,
  });
}

function getQuitInstant({ quitDate, previousQuitAt, now }) {
  if (previousQuitAt && getLocalDate(previousQuitAt) === quitDate) return previousQuitAt;
  return quitDate === getLocalDate(now) ? now : getInstant({ date: quitDate, time: '00:00' });
}

/**
 * Creates a QuitPlan from parsed `formValues`. An unchanged date keeps `previousQuitAt`, today starts
 * at `now`, and any other date starts at its local midnight.
 */
export function createQuitPlan({ behaviour, formValues, previousQuitAt, now }) {
  const { customName, quitDate, dailyCost, currency } = formValues;
  return {
    id: behaviour,
    behaviour,
    customName,
    quitAt: getQuitInstant({ quitDate, previousQuitAt, now }),
    dailyCost,
    currency: dailyCost === null ? null : currency,
  };
}
