import { readFileSync } from 'node:fs';
import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { InvalidReceiptError, StoreUnavailableError } from './errors.js';

const API_URLS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};
const STATUSES = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'grace',
  [Status.BILLING_RETRY]: 'on_hold',
  [Status.REVOKED]: 'refunded',
};

function createEnvironmentClients(config, transport, environment) {
  // The library's own request has no timeout.
  class ApiClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, query, method, body, headers) {
      const signal = AbortSignal.timeout(transport.timeoutMs);
      const url = `${API_URLS[environment]}${path}?${query}`;
      return transport.fetchImplementation(url, { method, body, headers, signal });
    }
  }

  const rootCertificates = config.APPLE_ROOT_CERTIFICATE_FILES.split(',').map((path) =>
    readFileSync(path.trim()),
  );
  return {
    api: new ApiClient(
      readFileSync(config.APPLE_PRIVATE_KEY_FILE, 'utf8'),
      config.APPLE_KEY_ID,
      config.APPLE_ISSUER_ID,
      config.APPLE_BUNDLE_ID,
      environment,
    ),
    verifier: new SignedDataVerifier(
      rootCertificates,
      transport.isRevocationCheckEnabled,
      environment,
      config.APPLE_BUNDLE_ID,
      config.APPLE_APP_ID,
    ),
  };
}

function buildSubscription({ appleStatus, transaction, renewalInfo }) {
  const status = transaction.revocationDate ? 'refunded' : (STATUSES[appleStatus] ?? 'expired');
  const expiresAtMs =
    status === 'grace' ? renewalInfo.gracePeriodExpiresDate : transaction.expiresDate;
  const willRenew = renewalInfo.autoRenewStatus === AutoRenewStatus.ON;
  return {
    subscriptionId: transaction.originalTransactionId,
    isSandbox: transaction.environment === Environment.SANDBOX,
    productId: transaction.productId,
    status,
    expiresAt: new Date(expiresAtMs).toISOString(),
    inTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    renewalProductId: willRenew ? renewalInfo.autoRenewProductId : null,
    accountToken: transaction.appAccountToken,
  };
}

async function requestSubscription({ api, verifier }, subscriptionId) {
  const { data: groups } = await api.getAllSubscriptionStatuses(subscriptionId);
  const { status, signedTransactionInfo, signedRenewalInfo } = groups
    .flatMap((group) => group.lastTransactions)
    .find(({ originalTransactionId }) => originalTransactionId === subscriptionId);
  return buildSubscription({
    appleStatus: status,
    transaction: await verifier.verifyAndDecodeTransaction(signedTransactionInfo),
    renewalInfo: await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo),
  });
}

export function createAppleVerifier(config, transport) {
  // App Review buys in Sandbox. The library skips signature checks in its two other environments.
  const production = createEnvironmentClients(config, transport, Environment.PRODUCTION);
  const sandbox = createEnvironmentClients(config, transport, Environment.SANDBOX);

  /** Resolves to `decode(verifier)` for the environment that accepts the signed data. */
  async function decodeSignedData(decode) {
    try {
      return await Promise.any([decode(production.verifier), decode(sandbox.verifier)]);
    } catch ({ errors }) {
      const statuses = errors.map(({ status }) => status);
      if (statuses.includes(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)) {
        throw new StoreUnavailableError('apple');
      }
      throw new InvalidReceiptError(
        `signed data was refused with ${VerificationStatus[statuses[0]]}`,
      );
    }
  }

  // Apple has signed `subscriptionId`, so even "not found" is a fault that a retry can clear.
  async function fetchSubscription({ subscriptionId, isSandbox }) {
    try {
      return await requestSubscription(isSandbox ? sandbox : production, subscriptionId);
    } catch (error) {
      throw new StoreUnavailableError('apple', error.httpStatusCode);
    }
  }

  // A signature stays valid after an expiry or a refund, so a receipt only names the subscription.
  async function verifyReceipt(receipt) {
    const { originalTransactionId, environment } = await decodeSignedData((verifier) =>
      verifier.verifyAndDecodeTransaction(receipt),
    );
    return fetchSubscription({
      subscriptionId: originalTransactionId,
      isSandbox: environment === Environment.SANDBOX,
    });
  }

  /** Resolves to the receipt in a notification, or to undefined for one without, such as TEST. */
  async function readNotificationReceipt(signedPayload) {
    const { data } = await decodeSignedData((verifier) =>
      verifier.verifyAndDecodeNotification(signedPayload),
    );
    return data?.signedTransactionInfo;
  }

  return { verifyReceipt, fetchSubscription, readNotificationReceipt };
}
