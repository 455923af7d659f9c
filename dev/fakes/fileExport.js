/** Records each shared file, and passes it to the optional `onShare`. */
export function createFakeFileExportService({ onShare } = {}) {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareJsonFile(file) {
      sharedFiles.push(file);
      onShare?.(file);
    },
    async removeFiles() {
      sharedFiles.length = 0;
    },
  };
}
