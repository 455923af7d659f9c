import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

async function removeFiles() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export function createFileExportService() {
  return {
    removeFiles,

    // The file stays until the next export, because an Android app reads it after the sheet closes.
    async shareJsonFile({ fileName, text }) {
      await removeFiles();
      const file = new File(getExportDirectory(), fileName);
      file.create({ intermediates: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
  };
}
