import { syncChanges } from '@leeward/server/sync/service';

/** Stores `records`, a map from a collection to its records, as if a phone of `userId` synced them. */
export async function seedRecords(
  services,
  { userId, records, updatedAt = '2020-01-01T00:00:00.000Z' },
) {
  const changes = Object.entries(records).flatMap(([collection, list]) =>
    list.map((record) => ({ collection, id: record.id, record, updatedAt })),
  );
  if (changes.length === 0) return;

  const { rejections } = await syncChanges(services, { userId, cursor: 0, changes });
  if (rejections.length > 0) {
    throw new TypeError(`records holds an invalid record: ${JSON.stringify(rejections[0])}`);
  }
}
