import { HOUR_MS } from '@leeward/domain/localDate';
import { waitFor } from '@testing-library/react-native';
import { createFakeClock } from '../../dev/fakes/clock';
import { buildFlowSession, buildLapse } from '../../domain/tests/recordBuilders';
import { claimCelebration, storeEarnedAwards } from '../../stores/journey/awards';
import { buildQuitRecords } from '../support/journey';
import { createTestServices, launchStores, readStoredRecords } from '../support/testServices';

const NOW = '2027-03-22T12:00:00.000Z';

function launchQuitStores(records) {
  const services = { clock: createFakeClock(NOW) };
  return launchStores(
    createTestServices({ services, records: { ...buildQuitRecords(), ...records } }),
  );
}

function getUpdatedAtMs({ recordStore }) {
  return Date.parse(recordStore.getState().getEntry('milestones', 'days:vaping:14').updatedAt);
}

describe('storeEarnedAwards', () => {
  it('stores an achievement once, with the time at which it was first seen', async () => {
    const stores = await launchQuitStores({ flowSessions: [buildFlowSession()] });

    storeEarnedAwards(stores);
    stores.services.clock.advanceTime(HOUR_MS);
    storeEarnedAwards(stores);

    expect(stores.recordStore.getState().records.achievements).toEqual([
      { id: 'first_flow', code: 'first_flow', unlockedAt: NOW, isCelebrated: false },
    ]);
  });

  it('dates a new award before the version that another phone celebrated earlier', async () => {
    const [firstPhone, secondPhone] = [await launchQuitStores(), await launchQuitStores()];
    claimCelebration(firstPhone);
    secondPhone.services.clock.advanceTime(HOUR_MS);

    storeEarnedAwards(secondPhone);

    expect(getUpdatedAtMs(secondPhone)).toBeLessThan(getUpdatedAtMs(firstPhone));
  });
});

describe('claimCelebration', () => {
  it('returns null after a restart', async () => {
    const stores = await launchQuitStores();
    claimCelebration(stores);
    await waitFor(() => expect(readStoredRecords(stores.services, 'milestones')).toHaveLength(4));

    expect(claimCelebration(await launchStores(stores.services))).toBeNull();
  });

  it('returns null for awards that another phone celebrated', async () => {
    const firstPhone = await launchQuitStores();
    claimCelebration(firstPhone);
    const { milestones } = firstPhone.recordStore.getState().records;

    expect(claimCelebration(await launchQuitStores({ milestones }))).toBeNull();
  });

  it('returns null just after a lapse from last week is recorded', async () => {
    const stores = await launchQuitStores();
    const lapse = buildLapse({ occurredAt: '2027-03-16T21:00:00.000Z' });

    await stores.recordStore.getState().saveRecord('lapses', lapse);

    expect(claimCelebration(stores)).toBeNull();
  });

  it('returns a deferred celebration once the cooldown has ended', async () => {
    const stores = await launchQuitStores({
      flowSessions: [buildFlowSession({ outcome: 'worse' })],
    });
    claimCelebration(stores);

    stores.services.clock.advanceTime(12 * HOUR_MS);

    expect(claimCelebration(stores).milestone.threshold).toBe(14);
  });
});
