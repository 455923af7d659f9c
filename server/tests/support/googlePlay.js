import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import { PRODUCT_IDS } from '@leeward/domain/billing';
import jsonwebtoken from 'jsonwebtoken';
import { generatePemKeyPair } from './certificateAuthority.js';

const PACKAGE_NAME = 'app.leeward';
const ACCESS_TOKEN = 'test-access-token';
const PURCHASES_PATH =
  '/androidpublisher.googleapis.com/androidpublisher/v3/applications/:packageName/purchases';

/** A stand-in for the Google Play Developer API and its token endpoint, written from their reference. */
export function createGooglePlay({ writeFile }) {
  const { publicKey, privateKey } = generatePemKeyPair('rsa', { modulusLength: 2048 });
  const entriesByToken = new Map();

  /** Sets the current state of a subscription, and returns its purchase token. */
  function setSubscription({
    token = randomUUID(),
    packageName = PACKAGE_NAME,
    state = 'ACTIVE',
    item,
    ...overrides
  } = {}) {
    const lineItem = {
      productId: PRODUCT_IDS.monthly,
      expiryTime: '2027-04-22T12:00:00Z',
      autoRenewingPlan: { autoRenewEnabled: true },
      ...item,
    };
    const purchase = {
      startTime: '2027-03-22T12:00:00Z',
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      lineItems: [lineItem],
      ...overrides,
    };
    entriesByToken.set(token, { packageName, purchase });
    return token;
  }

  async function registerRoutes(app) {
    app.register(formBody);
    app.post('/oauth2.googleapis.com/token', async ({ body }) => {
      jsonwebtoken.verify(body.assertion, publicKey);
      // The client renews a token that is this close to expiry, so every call passes through here.
      return { access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 1 };
    });

    async function requireAccessToken({ headers }, reply) {
      if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return reply.code(401).send();
    }
    const options = { onRequest: requireAccessToken };

    app.get(
      `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
      options,
      async ({ params }, reply) => {
        const entry = entriesByToken.get(params.token);
        return entry?.packageName === params.packageName ? entry.purchase : reply.code(400).send();
      },
    );

    app.post(
      `${PURCHASES_PATH}/subscriptions/:productId/tokens/:call`,
      options,
      async ({ params }, reply) => {
        const [, token] = params.call.match(/^(.+):acknowledge$/);
        entriesByToken.get(token).purchase.acknowledgementState =
          'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        return reply.code(204).send();
      },
    );
  }

  const serviceAccount = { client_email: 'billing@leeward.example', private_key: privateKey };
  return {
    environment: {
      GOOGLE_PACKAGE_NAME: PACKAGE_NAME,
      GOOGLE_SERVICE_ACCOUNT_FILE: writeFile('google.json', JSON.stringify(serviceAccount)),
    },
    registerRoutes,
    setSubscription,
    isAcknowledged: (token) =>
      entriesByToken.get(token).purchase.acknowledgementState ===
      'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  };
}
