import { createFakeStorage } from '../../dev/fakes/storage';
import { createTestServices, launchStores } from '../support/testServices';

// Literal keys and text of format version 1, which every later release must open.
const VERSION_1_ITEMS = [
  [
    'leeward/device/values/deviceId',
    '{"formatVersion":1,"value":"7b0f3c52-6f0e-4a57-9d3b-0c1f5a2e8d41"}',
  ],
  [
    'leeward/guest/records/bookmarks/000000-3f2b8c1e-5d47-4e9a-b6c0-1a2b3c4d5e6f',
    '{"formatVersion":1,"value":[{"id":"after_a_slip","record":{"id":"after_a_slip","savedAt":"2027-03-22T09:00:00.000Z"},"updatedAt":"2027-03-22T09:00:00.000Z","isDirty":true}]}',
  ],
];

function launchVersion1Stores() {
  return launchStores(
    createTestServices({ services: { storage: createFakeStorage(VERSION_1_ITEMS) } }),
  );
}

describe('local format version 1', () => {
  it('opens a stored value', async () => {
    const { device } = await launchVersion1Stores();

    expect(device.deviceId).toBe('7b0f3c52-6f0e-4a57-9d3b-0c1f5a2e8d41');
  });

  it('opens a page of records', async () => {
    const { recordStore } = await launchVersion1Stores();

    expect(recordStore.getState().records.bookmarks).toEqual([
      { id: 'after_a_slip', savedAt: '2027-03-22T09:00:00.000Z' },
    ]);
  });
});
