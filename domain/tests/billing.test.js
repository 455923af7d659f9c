import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  calculateYearlySavingPercent,
  FREE_ENTITLEMENT,
  getPeriodDayCount,
  getSubscriptionPhase,
  isEntitlementActive,
  PRODUCT_IDS,
} from '../src/billing.js';
import { buildEntitlement } from './entitlementBuilder.js';

const NOW = '2027-03-22T12:00:00.000Z';

describe('isEntitlementActive', () => {
  for (const [overrides, expected] of [
    [{ expiresAt: '2027-03-22T12:00:00.001Z' }, true],
    [{ expiresAt: NOW }, false],
    [{ expiresAt: null }, false],
    [{ tier: 'free' }, false],
  ]) {
    it(`returns ${expected} for ${JSON.stringify(overrides)}`, () => {
      assert.equal(isEntitlementActive(buildEntitlement(overrides), NOW), expected);
    });
  }
});

describe('getSubscriptionPhase', () => {
  for (const [description, overrides, expected] of [
    ['no subscription', FREE_ENTITLEMENT, 'none'],
    ['a paid period', {}, 'renewing'],
    ['a trial', { inTrial: true }, 'trial'],
    ['a cancelled trial', { inTrial: true, renewalProductId: null }, 'cancelled'],
    ['a scheduled plan change', { renewalProductId: PRODUCT_IDS.monthly }, 'changing'],
    ['a grace period', { status: 'grace' }, 'grace'],
    ['an account hold', { tier: 'free', status: 'on_hold' }, 'on_hold'],
    ['a renewal that is due', { expiresAt: NOW }, 'unconfirmed'],
    ['a cancelled plan at its expiry', { expiresAt: NOW, renewalProductId: null }, 'expired'],
  ]) {
    it(`returns "${expected}" for ${description}`, () => {
      assert.equal(getSubscriptionPhase(buildEntitlement(overrides), NOW), expected);
    });
  }
});

describe('calculateYearlySavingPercent', () => {
  for (const [prices, expected] of [
    [{ monthly: 7.99, yearly: 49.99 }, 47],
    [{ monthly: 5, yearly: 70 }, 0],
    [{ yearly: 49.99 }, 0],
  ]) {
    it(`returns ${expected} for ${JSON.stringify(prices)}`, () => {
      const products = Object.entries(prices).map(([plan, price]) => ({
        productId: PRODUCT_IDS[plan],
        price,
      }));

      assert.equal(calculateYearlySavingPercent(products), expected);
    });
  }
});

describe('getPeriodDayCount', () => {
  for (const [period, expected] of [
    ['P7D', 7],
    ['P1W', 7],
    ['P1W3D', 10],
  ]) {
    it(`returns ${expected} for ${period}`, () => {
      assert.equal(getPeriodDayCount(period), expected);
    });
  }
});
