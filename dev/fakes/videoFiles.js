const DEFAULT_AVAILABLE_BYTES = 8_000_000_000;

function getDirectoryUri(accountId) {
  return `file:///why/${accountId ?? 'guest'}/`;
}

/** Each file is an empty item in `storage`, so it survives a reload of the preview. */
export function createFakeVideoFileService({ storage }) {
  let availableBytes = DEFAULT_AVAILABLE_BYTES;

  async function listLocalUris(accountId) {
    const directoryUri = getDirectoryUri(accountId);
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(directoryUri))
      .map((key) => key.slice(directoryUri.length));
  }

  async function storeFile({ accountId, cacheUri }) {
    const localUri = cacheUri.split('/').at(-1);
    await storage.setItem(getDirectoryUri(accountId) + localUri, '{}');
    return localUri;
  }

  async function removeAccountFiles(accountId, { exceptLocalUri } = {}) {
    const localUris = await listLocalUris(accountId);
    const keys = localUris
      .filter((localUri) => localUri !== exceptLocalUri)
      .map((localUri) => getDirectoryUri(accountId) + localUri);
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  return {
    getAvailableBytes: () => availableBytes,
    storeFile,
    removeFile: ({ accountId, localUri }) =>
      storage.multiRemove([getDirectoryUri(accountId) + localUri]),
    removeAccountFiles,
    async findFileUri({ accountId, localUri }) {
      const localUris = await listLocalUris(accountId);
      return localUris.includes(localUri) ? getDirectoryUri(accountId) + localUri : null;
    },
    async moveGuestFiles(accountId) {
      for (const cacheUri of await listLocalUris(null)) await storeFile({ accountId, cacheUri });
      await removeAccountFiles(null);
    },

    listLocalUris,
    setAvailableBytes(byteCount) {
      availableBytes = byteCount;
    },
  };
}
