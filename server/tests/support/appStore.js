import { randomInt, randomUUID } from 'node:crypto';
import { PRODUCT_IDS } from '@leeward/domain/billing';
import jsonwebtoken from 'jsonwebtoken';
import { createCertificateAuthority, generatePemKeyPair } from './certificateAuthority.js';

const BUNDLE_ID = 'app.leeward';
const APP_ID = 1234567890;

/** A stand-in for the App Store Server API, written from the types of Apple's library. */
export function createAppStore({ writeFile }) {
  const authority = createCertificateAuthority();
  const apiKey = generatePemKeyPair('ec', { namedCurve: 'P-256' });
  const subscriptionsById = new Map();

  /** Sets the current state of a subscription, and returns its `{ id, receipt }`. */
  function setSubscription({
    id = String(randomInt(2 ** 47)),
    status = 1,
    renewalInfo,
    ...overrides
  } = {}) {
    const transaction = {
      originalTransactionId: id,
      bundleId: BUNDLE_ID,
      environment: 'Production',
      productId: PRODUCT_IDS.monthly,
      expiresDate: Date.parse('2027-04-22T12:00:00Z'),
      ...overrides,
    };
    const { environment, productId } = transaction;
    const receipt = authority.signPayload(transaction);
    subscriptionsById.set(id, {
      environment,
      originalTransactionId: id,
      status,
      signedTransactionInfo: receipt,
      signedRenewalInfo: authority.signPayload({
        environment,
        autoRenewStatus: 1,
        autoRenewProductId: productId,
        ...renewalInfo,
      }),
    });
    return { id, receipt };
  }

  function buildNotification({ notificationType, receipt, signer = authority }) {
    const data = {
      bundleId: BUNDLE_ID,
      appAppleId: APP_ID,
      environment: 'Production',
      signedTransactionInfo: receipt,
    };
    return signer.signPayload({ notificationType, notificationUUID: randomUUID(), data });
  }

  async function registerRoutes(app) {
    app.get('/:host/inApps/v1/subscriptions/:id', async ({ headers, params }, reply) => {
      jsonwebtoken.verify(headers.authorization.replace('Bearer ', ''), apiKey.publicKey);
      const { environment, ...lastTransaction } = subscriptionsById.get(params.id) ?? {};
      const hostEnvironment = params.host.includes('sandbox') ? 'Sandbox' : 'Production';
      if (environment !== hostEnvironment) return reply.code(404).send({ errorCode: 4040010 });
      return { environment, bundleId: BUNDLE_ID, data: [{ lastTransactions: [lastTransaction] }] };
    });
  }

  const environment = {
    APPLE_BUNDLE_ID: BUNDLE_ID,
    APPLE_APP_ID: String(APP_ID),
    APPLE_ISSUER_ID: randomUUID(),
    APPLE_KEY_ID: 'TESTKEY123',
    APPLE_PRIVATE_KEY_FILE: writeFile('apple.p8', apiKey.privateKey),
    APPLE_ROOT_CERTIFICATE_FILES: writeFile('root.cer', authority.rootCertificate),
  };
  return { environment, registerRoutes, setSubscription, buildNotification };
}
