import { randomUUID } from 'node:crypto';
import { redeemReceipt } from '@leeward/server/billing/subscriptionService';
import { buildFakeReceipt } from '../fakes/billingService.js';
import { createFakeReceiptVerifier } from '../fakes/receiptVerifier.js';

export async function startBillingStandIn() {
  return { serviceOverrides: { receiptVerifiers: { apple: createFakeReceiptVerifier() } } };
}

/** Gives the Premium test user a yearly subscription. */
export async function seedBillingData(services, { premium }) {
  const { serviceOverrides } = await startBillingStandIn();
  const receipt = buildFakeReceipt({ now: services.clock.getNow(), subscriptionId: randomUUID() });
  await redeemReceipt(
    { ...services, ...serviceOverrides },
    { userId: premium.id, store: 'apple', receipt },
  );
}
