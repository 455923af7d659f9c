import { COLLECTIONS } from '@leeward/domain/records/collections';
import { identifierSchema } from '@leeward/domain/records/fields';
import { RECORD_SCHEMAS } from '@leeward/domain/records/recordSchemas';
import { getChangeKey } from '@leeward/domain/sync/protocol';
import { z } from 'zod';

function buildChangeSchema(collection) {
  const recordSchema = RECORD_SCHEMAS[collection];
  return z.object({
    collection: z.literal(collection),
    id: identifierSchema,
    // Deleting the preferences would discard the timestamps that protect the AI flags.
    record: collection === 'preferences' ? recordSchema : recordSchema.nullable(),
    updatedAt: z.iso.datetime({ precision: 3 }),
  });
}

const changeSchema = z
  .discriminatedUnion('collection', COLLECTIONS.map(buildChangeSchema))
  .refine(({ id, record }) => record === null || record.id === id, {
    path: ['record', 'id'],
    error: 'must equal id',
  });

/** Splits `changes` into `validChanges`, the latest one of each record, and `rejections`. */
export function validateChanges(changes) {
  const validChangeByKey = new Map();
  const rejections = [];
  for (const change of changes) {
    const { data, error } = changeSchema.safeParse(change);
    if (error) {
      const [{ path, message }] = error.issues;
      const { collection, id } = change;
      rejections.push({ collection, id, message: `${path.join('.')}: ${message}` });
      continue;
    }
    const key = getChangeKey(data);
    const isSuperseded = validChangeByKey.get(key)?.updatedAt > data.updatedAt;
    if (!isSuperseded) validChangeByKey.set(key, data);
  }
  return { validChanges: [...validChangeByKey.values()], rejections };
}
