import { readFileSync } from 'node:fs';
import { JWT } from 'google-auth-library';
import { InvalidReceiptError, StoreUnavailableError } from './errors.js';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// The token is malformed or of another package (400), unknown (404), or long expired (410).
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const STATUSES = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // A cancelled subscription runs until its expiryTime.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ON_HOLD: 'on_hold',
  SUBSCRIPTION_STATE_PAUSED: 'paused',
};

function buildSubscription(purchaseToken, purchase) {
  // During a deferred plan change, the item that has not started has no expiryTime.
  const getExpiryMs = ({ expiryTime }) => (expiryTime ? Date.parse(expiryTime) : 0);
  const [item] = purchase.lineItems.toSorted(
    (first, second) => getExpiryMs(second) - getExpiryMs(first),
  );
  const renewingProductId = item.autoRenewingPlan?.autoRenewEnabled ? item.productId : null;
  return {
    subscriptionId: purchaseToken,
    isSandbox: Boolean(purchase.testPurchase),
    productId: item.productId,
    status: STATUSES[purchase.subscriptionState] ?? 'expired',
    expiresAt: item.expiryTime ? new Date(item.expiryTime).toISOString() : null,
    inTrial: Boolean(item.offerPhase?.freeTrial),
    renewalProductId: item.deferredItemReplacement?.productId ?? renewingProductId,
    accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    // An unpaid purchase has no startTime, and leaves the linked subscription in force.
    replacedSubscriptionId: purchase.startTime && purchase.linkedPurchaseToken,
    needsAcknowledgement: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

export function createGoogleVerifier(config, { fetchImplementation, timeoutMs }) {
  const serviceAccount = JSON.parse(readFileSync(config.GOOGLE_SERVICE_ACCOUNT_FILE, 'utf8'));
  const client = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: [API_SCOPE],
    transporterOptions: { fetchImplementation, timeout: timeoutMs },
  });
  const purchasesUrl = `${API_URL}/applications/${config.GOOGLE_PACKAGE_NAME}/purchases`;

  async function sendRequest({ path, purchaseToken, action = '', ...options }) {
    // The token endpoint also answers 400, for a refused key, which says nothing about the receipt.
    await client.getAccessToken().catch((error) => {
      throw new StoreUnavailableError('google', error.status);
    });
    try {
      const url = `${purchasesUrl}/${path}/tokens/${encodeURIComponent(purchaseToken)}${action}`;
      return (await client.request({ url, ...options })).data;
    } catch ({ status }) {
      if (!INVALID_TOKEN_STATUSES.includes(status)) {
        throw new StoreUnavailableError('google', status);
      }
      throw new InvalidReceiptError(`Google Play refused the purchase token with status ${status}`);
    }
  }

  async function verifyReceipt(purchaseToken) {
    return buildSubscription(
      purchaseToken,
      await sendRequest({ path: 'subscriptionsv2', purchaseToken }),
    );
  }

  return {
    verifyReceipt,
    fetchSubscription: ({ subscriptionId }) => verifyReceipt(subscriptionId),

    /** Google refunds a purchase that is not acknowledged within three days. */
    acknowledgeSubscription({ productId, subscriptionId }) {
      return sendRequest({
        method: 'POST',
        path: `subscriptions/${productId}`,
        purchaseToken: subscriptionId,
        action: ':acknowledge',
        data: {},
      });
    },
  };
}
