import { Directory, File, Paths } from 'expo-file-system';
import { excludeFromBackup } from '../modules/backup-exclusion';

function getDirectory(accountId) {
  return new Directory(Paths.document, 'why', accountId ?? 'guest');
}

function createDirectory(accountId) {
  const directory = getDirectory(accountId);
  directory.create({ intermediates: true, idempotent: true });
  excludeFromBackup(directory.uri);
  return directory;
}

function listFiles(accountId) {
  const directory = getDirectory(accountId);
  return directory.exists ? directory.list() : [];
}

/**
 * The Why videos, in one directory per `accountId` (null for the guest). A `localUri` is relative to
 * that directory, because the path of the iOS container changes with each app update.
 */
export function createVideoFileService() {
  return {
    getAvailableBytes: () => Paths.availableDiskSpace,

    /** Moves a recording out of the camera's cache, and resolves to its `localUri`. */
    async storeFile({ accountId, cacheUri }) {
      const file = new File(cacheUri);
      try {
        await file.move(createDirectory(accountId));
        return file.name;
      } catch (error) {
        if (file.exists) file.delete();
        throw error;
      }
    },

    /** Resolves to the absolute URI of `localUri`, or to null if the file is missing. */
    async findFileUri({ accountId, localUri }) {
      const file = new File(getDirectory(accountId), localUri);
      return file.exists ? file.uri : null;
    },

    async removeFile({ accountId, localUri }) {
      const file = new File(getDirectory(accountId), localUri);
      if (file.exists) file.delete();
    },

    async removeAccountFiles(accountId, { exceptLocalUri } = {}) {
      for (const file of listFiles(accountId)) {
        if (file.name !== exceptLocalUri) file.delete();
      }
    },

    async moveGuestFiles(accountId) {
      for (const file of listFiles(null)) await file.move(createDirectory(accountId));
    },
  };
}
