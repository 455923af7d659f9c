import {
  createNamespacedStorage,
  DEVICE_NAMESPACE,
  GUEST_NAMESPACE,
  listNamespaces,
} from '../namespacedStorage';

/** Removes what this phone holds for `accountId`, or for the guest if it is null. */
export async function eraseAccountData(services, accountId) {
  await services.videoFiles.removeAccountFiles(accountId);
  await services.fileExport.removeFiles();
  const namespace = accountId ?? GUEST_NAMESPACE;
  await createNamespacedStorage({ services, namespace }).removeAllValues();
}

/** Removes the data of the guest and of every account, signed out or not. */
export async function eraseAllData(services) {
  const namespaces = await listNamespaces(services.storage);
  const accountIds = namespaces.filter(
    (name) => ![DEVICE_NAMESPACE, GUEST_NAMESPACE].includes(name),
  );
  for (const accountId of [null, ...accountIds]) await eraseAccountData(services, accountId);
}
