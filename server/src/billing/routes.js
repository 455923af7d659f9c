import { HOUR_MS } from '@leeward/domain/localDate';
import { z } from 'zod';
import { enforceRateLimit } from '../http/rateLimit.js';
import { getEntitlement } from './entitlements.js';
import { logStoreFailure, StoreUnavailableError } from './errors.js';
import {
  checkDueSubscriptions,
  handleAppleNotification,
  redeemReceipt,
} from './subscriptionService.js';

const MAX_RECEIPT_LENGTH = 16_384;
const RECEIPT_LIMIT = { name: 'receipts', maxAttemptCount: 120, windowMs: HOUR_MS };

const storeSchema = z.enum(['apple', 'google']);
const entitlementSchema = z.object({
  tier: z.enum(['free', 'premium']),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable(),
  inTrial: z.boolean(),
  store: storeSchema.nullable(),
  status: z.string().nullable(),
  renewalProductId: z.string().nullable(),
});

const readSchema = {
  response: {
    200: z.object({ entitlement: entitlementSchema, configuredStores: z.array(storeSchema) }),
  },
};
const redeemSchema = {
  body: z.object({
    store: storeSchema,
    receipt: z
      .string()
      .max(MAX_RECEIPT_LENGTH)
      .regex(/^[!-~]+$/, 'must be printable ASCII'),
    allowTransfer: z.boolean().default(false),
  }),
  response: { 200: z.object({ entitlement: entitlementSchema }) },
};
const notificationSchema = { body: z.object({ signedPayload: z.string() }) };

export async function registerBillingRoutes(app, { services }) {
  app.addHook('onError', async (request, reply, error) => {
    if (error instanceof StoreUnavailableError) logStoreFailure(request.log, error);
  });

  app.get('/v1/entitlement', { schema: readSchema }, async ({ session: { userId } }) => {
    // The app asks at the moment of expiry, which can be before the job has seen the renewal.
    await checkDueSubscriptions(services, userId);
    return {
      entitlement: await getEntitlement(services, userId),
      configuredStores: Object.keys(services.receiptVerifiers),
    };
  });

  app.post('/v1/entitlement', { schema: redeemSchema }, async ({ session: { userId }, body }) => {
    await enforceRateLimit(services, { limit: RECEIPT_LIMIT, subject: userId });
    await redeemReceipt(services, { ...body, userId });
    return { entitlement: await getEntitlement(services, userId) };
  });

  app.post(
    '/v1/billing/apple-notifications',
    { schema: notificationSchema, config: { isPublic: true } },
    async ({ body }, reply) => {
      await handleAppleNotification(services, body.signedPayload);
      return reply.code(204).send();
    },
  );
}
