import { upsertUser } from '@leeward/server/auth/repository';
import { seedAiData } from './features/ai.js';
import { seedBillingData } from './features/billing.js';
import { seedCircleData } from './features/circles.js';
import { buildSampleHistory } from './sampleHistory.js';
import { seedRecords } from './seedRecords.js';

// Enough members for Community Pulse to show its totals.
const COMMUNITY_MEMBER_COUNT = 24;
const MIN_COMMUNITY_DAY_COUNT = 7;

export const TEST_LOGINS = {
  free: 'free@leeward.example',
  premium: 'premium@leeward.example',
  supporter: 'supporter@leeward.example',
};

function buildHistory({ now, dayCount, profile }) {
  const history = buildSampleHistory({ now, dayCount });
  return { ...history, profiles: [{ ...history.profiles[0], ...profile }] };
}

async function seedUser(services, email, records) {
  const { id } = await upsertUser(services.database, { email, now: services.clock.getNow() });
  await seedRecords(services, { userId: id, records });
  return { id, email };
}

/** Creates the test logins and their data. Resolves to `{ id, email }` for each of TEST_LOGINS. */
export async function seedDatabase(services) {
  const now = services.clock.getNow();
  const supporterProfile = { displayName: 'Jo', role: 'supporter', behaviours: [] };
  const { profiles } = buildHistory({ now, dayCount: 1, profile: supporterProfile });
  const premiumHistory = buildHistory({ now, dayCount: 120, profile: { displayName: 'Alex' } });
  const users = {
    free: await seedUser(services, TEST_LOGINS.free, buildHistory({ now, dayCount: 45 })),
    premium: await seedUser(services, TEST_LOGINS.premium, premiumHistory),
    supporter: await seedUser(services, TEST_LOGINS.supporter, { profiles }),
  };

  for (let index = 0; index < COMMUNITY_MEMBER_COUNT; index += 1) {
    const history = buildHistory({ now, dayCount: MIN_COMMUNITY_DAY_COUNT + index });
    await seedUser(services, `member${index}@leeward.example`, history);
  }

  await seedBillingData(services, users);
  await seedAiData(services, users);
  await seedCircleData(services, users);
  return users;
}
