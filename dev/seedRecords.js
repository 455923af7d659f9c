import { validateChanges } from '@leeward/server/sync/changeValidation';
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

  const { validChanges, rejections } = validateChanges(changes);
  const result = await syncChanges(services, { userId, cursor: 0, changes: validChanges });
  const [rejection] = [...rejections, ...result.rejections];
  if (rejection) {
    throw new TypeError(`records holds an invalid record: ${JSON.stringify(rejection)}`);
  }
}
