export const PRODUCT_IDS = { monthly: 'leeward_premium_monthly', yearly: 'leeward_premium_yearly' };

/** `status` is that of the store subscription. `renewalProductId` is null if it will not renew. */
export const FREE_ENTITLEMENT = {
  tier: 'free',
  productId: null,
  expiresAt: null,
  inTrial: false,
  store: null,
  status: null,
  renewalProductId: null,
};

const MONTHS_PER_YEAR = 12;
const PERIOD_UNIT_DAY_COUNTS = { D: 1, W: 7, M: 30, Y: 365 };
const EXPLAINED_INACTIVE_STATUSES = ['pending', 'on_hold', 'paused', 'refunded'];

/** Returns "monthly" or "yearly", or undefined if `productId` is not one of PRODUCT_IDS. */
export function getPlan(productId) {
  return Object.keys(PRODUCT_IDS).find((plan) => PRODUCT_IDS[plan] === productId);
}

export function isEntitlementActive({ tier, expiresAt }, now) {
  return tier === 'premium' && Date.parse(expiresAt) > Date.parse(now);
}

/** Returns the name of the state in which `entitlement` is described to its owner. */
export function getSubscriptionPhase(entitlement, now) {
  const { tier, productId, inTrial, status, renewalProductId } = entitlement;
  if (!productId) return 'none';
  if (!isEntitlementActive(entitlement, now)) {
    // A renewal was due, and the server has not reported its result.
    if (tier === 'premium' && renewalProductId) return 'unconfirmed';
    return EXPLAINED_INACTIVE_STATUSES.includes(status) ? status : 'expired';
  }
  if (status === 'grace') return 'grace';
  if (!renewalProductId) return 'cancelled';
  if (inTrial) return 'trial';
  return renewalProductId === productId ? 'renewing' : 'changing';
}

/** Returns the yearly plan's saving over twelve monthly payments, rounded down, or 0 without one. */
export function calculateYearlySavingPercent(products) {
  const { monthly, yearly } = Object.fromEntries(
    products.map(({ productId, price }) => [getPlan(productId), price]),
  );
  if (!monthly || !yearly) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearly) / (monthly * MONTHS_PER_YEAR)));
}

/** Returns the days in `period`, an ISO 8601 duration such as "P1W". */
export function getPeriodDayCount(period) {
  return [...period.matchAll(/(\d+)([DWMY])/g)].reduce(
    (dayCount, [, value, unit]) => dayCount + Number(value) * PERIOD_UNIT_DAY_COUNTS[unit],
    0,
  );
}

/** A failure of a store on the phone. Like an API error, it has a `code` that maps to user text. */
export class BillingError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}
