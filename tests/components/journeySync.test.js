import { screen } from '@testing-library/react-native';
import { buildChange, renderSignedInApp } from '../support/account';
import { buildQuitRecords } from '../support/journey';
import { advanceTime } from '../support/renderApp';

const RESPONSE_DELAY_MS = 2000;
const DAY_1_MILESTONE = {
  id: 'days:vaping:1',
  kind: 'days',
  threshold: 1,
  quitPlanId: 'vaping',
  reachedAt: '2027-03-02T09:00:00.000Z',
};

/** Opens the Journey on day 1, before the server has answered with `milestone`. */
function renderJourneyDuringSync(milestone) {
  async function handleSync() {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    return {
      changes: [buildChange('milestones', milestone)],
      rejections: [],
      cursor: 1,
      hasMore: false,
      serverTime: new Date().toISOString(),
    };
  }
  return renderSignedInApp({
    now: '2027-03-02T12:00:00Z',
    route: ['Tabs', { screen: 'Journey' }],
    records: buildQuitRecords(),
    handlers: { 'POST /v1/sync': handleSync },
  });
}

describe('a milestone that arrives from another phone', () => {
  it.each([
    [0, true],
    [1, false],
  ])('gives %i celebrations when isCelebrated is %s', async (expected, isCelebrated) => {
    await renderJourneyDuringSync({ ...DAY_1_MILESTONE, isCelebrated });

    await advanceTime(RESPONSE_DELAY_MS * 2);

    expect(screen.queryAllByText('The first day')).toHaveLength(expected);
  });
});
