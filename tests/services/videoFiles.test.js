import { File, Paths } from 'expo-file-system';
import { excludeFromBackup } from '../../modules/backup-exclusion';
import { createVideoFileService } from '../../services/videoFiles';

jest.mock('../../modules/backup-exclusion', () => ({ excludeFromBackup: jest.fn() }));

const accountId = '5a0c8f1e-2b7d-4c39-9e64-1f3a7b8d2c50';
const videoFiles = createVideoFileService();

function storeRecording(ownerId, fileName) {
  const file = new File(Paths.cache, fileName);
  file.create();
  return videoFiles.storeFile({ accountId: ownerId, cacheUri: file.uri });
}

afterEach(async () => {
  await videoFiles.removeAccountFiles(null);
  await videoFiles.removeAccountFiles(accountId);
  excludeFromBackup.mockReset();
});

describe('storeFile', () => {
  it('resolves to a relative localUri', async () => {
    expect(await storeRecording(null, 'a.mov')).toBe('a.mov');
  });

  it('leaves no copy in the cache', async () => {
    await storeRecording(null, 'a.mov');

    expect(new File(Paths.cache, 'a.mov').exists).toBe(false);
  });

  it('excludes the directory from backups', async () => {
    await storeRecording(null, 'a.mov');

    expect(excludeFromBackup).toHaveBeenCalledWith(expect.stringMatching(/\/why\/guest\/?$/));
  });

  it('removes the recording when the backup exclusion fails', async () => {
    excludeFromBackup.mockImplementation(() => {
      throw new Error('setResourceValues failed');
    });

    await expect(storeRecording(null, 'a.mov')).rejects.toThrow('setResourceValues failed');

    expect(new File(Paths.cache, 'a.mov').exists).toBe(false);
  });
});

describe('findFileUri', () => {
  it('resolves localUri against the document directory', async () => {
    const localUri = await storeRecording(null, 'a.mov');

    expect(await videoFiles.findFileUri({ accountId: null, localUri })).toBe(
      'file:///mock/document/why/guest/a.mov',
    );
  });

  it("resolves to null for another account's file", async () => {
    const localUri = await storeRecording(accountId, 'a.mov');

    expect(await videoFiles.findFileUri({ accountId: null, localUri })).toBeNull();
  });
});

describe('removeFile', () => {
  it('removes the file', async () => {
    const localUri = await storeRecording(accountId, 'a.mov');

    await videoFiles.removeFile({ accountId, localUri });

    expect(await videoFiles.findFileUri({ accountId, localUri })).toBeNull();
  });
});

describe('removeAccountFiles', () => {
  it('removes the files of accountId', async () => {
    const localUri = await storeRecording(accountId, 'a.mov');

    await videoFiles.removeAccountFiles(accountId);

    expect(await videoFiles.findFileUri({ accountId, localUri })).toBeNull();
  });

  it('keeps exceptLocalUri', async () => {
    const localUri = await storeRecording(accountId, 'a.mov');

    await videoFiles.removeAccountFiles(accountId, { exceptLocalUri: localUri });

    expect(await videoFiles.findFileUri({ accountId, localUri })).not.toBeNull();
  });

  it('keeps the files of another account', async () => {
    const localUri = await storeRecording(accountId, 'a.mov');

    await videoFiles.removeAccountFiles(null);

    expect(await videoFiles.findFileUri({ accountId, localUri })).not.toBeNull();
  });
});

describe('moveGuestFiles', () => {
  it('keeps localUri valid for the account', async () => {
    const localUri = await storeRecording(null, 'a.mov');

    await videoFiles.moveGuestFiles(accountId);

    expect(await videoFiles.findFileUri({ accountId, localUri })).toContain(accountId);
  });

  it('leaves the guest no file', async () => {
    const localUri = await storeRecording(null, 'a.mov');

    await videoFiles.moveGuestFiles(accountId);

    expect(await videoFiles.findFileUri({ accountId: null, localUri })).toBeNull();
  });
});
