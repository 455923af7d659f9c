import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { STACK_ROUTES } from '../../components/navigation/routes';
import common from '../../content/locales/en/common.json';
import { createFakeLinkService } from '../../dev/fakes/links';
import { buildSampleHistory } from '../../dev/sampleHistory';
import { buildCircleMessage, CIRCLE_ID } from '../../domain/tests/circleBuilders';
import { buildEntitlement } from '../../domain/tests/entitlementBuilder';
import { buildPreferences } from '../../domain/tests/recordBuilders';
import { ACCOUNT_ID } from '../support/account';
import { buildCircle, CIRCLE_PATH, flushQueries } from '../support/circles';
import { renderApp, runAction } from '../support/renderApp';
import { listUnreachableControls } from '../support/screenReader';
import { createStubApiClient } from '../support/testServices';

const now = '2027-03-22T12:00:00.000Z';
const records = buildSampleHistory({ now, dayCount: 30 });
const layout = { x: 0, y: 0, width: 346, height: 400 };

// The params of the routes that cannot open without any.
const ROUTE_PARAMS = {
  AnswerEditor: { question: 'triggers' },
  Article: { articleId: 'after_a_slip' },
  BreathingPractice: { pace: { inhaleSec: 4, holdSec: 2, exhaleSec: 6 } },
  CircleChat: { circleId: CIRCLE_ID },
  CircleDetails: { circleId: CIRCLE_ID },
  CircleInvitation: { circleId: CIRCLE_ID },
  HistoryEntry: { collection: 'flowSessions', recordId: records.flowSessions[0].id },
  LapseEditor: { quitPlanId: 'vaping' },
  LapseHistory: { quitPlanId: 'vaping' },
  LapseResponse: { quitPlanId: 'vaping', lapseId: records.lapses[0].id },
  Legal: { document: 'privacy' },
  LibraryExercise: { exerciseId: 'calm_place' },
  ShareProgress: { circleId: CIRCLE_ID },
};

const SCREENS = [
  ...Object.keys(common.tabs).map((name) => [name, { name: 'Tabs', params: { screen: name } }]),
  ...STACK_ROUTES.filter(({ name }) => name !== 'Tabs').map(({ name }) => [
    name,
    { name, params: ROUTE_PARAMS[name] },
  ]),
];

const expiresAt = '2099-01-01T00:00:00.000Z';
const GUEST_DATA = { records };
const PREMIUM_DATA = {
  accountId: ACCOUNT_ID,
  records: { ...records, preferences: [buildPreferences({ aiConsent: true })] },
  values: { entitlement: buildEntitlement() },
};

const API_HANDLERS = {
  'GET /v1/ai/status': () => ({
    isAvailable: true,
    isVoiceAvailable: true,
    allowance: { tier: 'premium', dailyLimit: 100, remainingCount: 100, resetsAt: expiresAt },
  }),
  'GET /v1/circles': () => ({ circles: [buildCircle()], hasAcceptedRules: true }),
  [`GET ${CIRCLE_PATH}/messages`]: () => ({
    messages: [buildCircleMessage()],
    hasMore: false,
    revision: 'first',
  }),
};

// Landscapes and charts draw nothing until they know their size.
function measureDrawings() {
  const frames = screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      type === 'View' && props.onLayout && (props['aria-hidden'] || props.role === 'img'),
  );
  return runAction(() =>
    frames.forEach(({ props }) => props.onLayout({ nativeEvent: { layout } })),
  );
}

async function renderRoute(route, storedData) {
  // Launching from a link saves each test the cost of rendering Home first.
  const links = createFakeLinkService({ initialUrl: 'leeward://join' });
  const services = { links, apiClient: createStubApiClient(API_HANDLERS) };
  const { navigationRef } = await renderApp({ now, services, ...storedData });
  await runAction(() => navigationRef.reset({ routes: [route] }));
  await flushQueries();
  await measureDrawings();
  return navigationRef;
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['a guest', GUEST_DATA],
  ['a Premium account', PREMIUM_DATA],
])(`on ${Platform.OS}, %s`, (_, storedData) => {
  it.each(SCREENS)('can use %s', async (name, route) => {
    // React logs what any error boundary catches, including that of a background task.
    const logError = jest.spyOn(console, 'error');

    const navigationRef = await renderRoute(route, storedData);

    expect(navigationRef.getCurrentRoute().name).toBe(name);
    expect(screen.queryByText(common.crash.title)).toBeNull();
    expect(logError).not.toHaveBeenCalled();
    expect(listUnreachableControls()).toEqual([]);
  });
});
