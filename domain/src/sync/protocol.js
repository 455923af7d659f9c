import { z } from 'zod';

export const MAX_PUSHED_CHANGE_COUNT = 200;
export const MAX_PULLED_CHANGE_COUNT = 1000;
export const MAX_SYNC_BODY_BYTES = 1024 * 1024;
// A UTF-16 code unit takes at most 3 bytes of UTF-8. The rest is for the JSON around the changes.
const MAX_BATCH_JSON_LENGTH = MAX_SYNC_BODY_BYTES / 4;

const changeKeySchema = z.object({ collection: z.string().max(40), id: z.string().max(80) });

// The server validates the content of each change apart, so that one cannot block the others.
const changeSchema = changeKeySchema.extend({
  record: z.unknown().describe('A record of the collection, or null for a deletion'),
  updatedAt: z.string().max(40),
});

export const syncRequestSchema = z.object({
  cursor: z.int().min(0),
  // The length is checked first, so that an oversized list is refused without parsing its items.
  changes: z
    .array(z.unknown())
    .max(MAX_PUSHED_CHANGE_COUNT)
    .pipe(z.array(changeSchema))
    .describe('Changes in the same shape as those of the response'),
});

export const syncResponseSchema = z.object({
  cursor: z.int(),
  hasMore: z.boolean(),
  changes: z.array(changeSchema),
  rejections: z.array(changeKeySchema.extend({ message: z.string() })),
  serverTime: z.string(),
});

export function getChangeKey({ collection, id }) {
  return `${collection}/${id}`;
}

/** Returns how many of the first `changes` fit in one request. */
export function calculateBatchSize(changes) {
  const candidates = changes.slice(0, MAX_PUSHED_CHANGE_COUNT);
  let jsonLength = 0;
  for (const [index, change] of candidates.entries()) {
    jsonLength += JSON.stringify(change).length;
    if (index > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) return index;
  }
  return candidates.length;
}

/** Returns a Map from each collection to its entries `{ id, record, updatedAt }`. */
export function groupByCollection(changes) {
  const groups = new Map();
  for (const { collection, ...entry } of changes) {
    if (!groups.has(collection)) groups.set(collection, []);
    groups.get(collection).push(entry);
  }
  return groups;
}
