import { screen } from '@testing-library/react-native';
import { createFakeLinkService } from '../../dev/fakes/links';
import { buildLapse, buildPreferences, buildProfile } from '../../domain/tests/recordBuilders';
import { buildQuitRecords } from '../support/journey';
import { advanceTime, pressButton, pressControl, renderApp, typeText } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

const NOW = '2027-03-22T12:00:00.000Z';
const SEARCH_LABEL = 'Search articles and exercises';

function renderLibrary({ records, ...options } = {}) {
  return renderApp({
    now: NOW,
    route: ['Library'],
    records: { profiles: [buildProfile()], ...records },
    ...options,
  });
}

function renderArticle(articleId, options) {
  return renderLibrary({ route: ['Article', { articleId }], ...options });
}

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

describe('For you', () => {
  it.each([
    ['a new user', {}, 'What happens in a panic attack, The basics'],
    ['day 21', buildQuitRecords(), 'Why cravings come back out of nowhere, Week 4'],
    [
      'a recent lapse',
      { ...buildQuitRecords(), lapses: [buildLapse()] },
      'After a slip, Starting again',
    ],
    [
      'a first day without alcohol',
      buildQuitRecords({ behaviour: 'alcohol', quitAt: NOW }),
      'When stopping needs a doctor, Safety first',
    ],
    [
      'a supporter',
      { profiles: [buildProfile({ role: 'supporter' })] },
      'Supporting someone you care about, For supporters',
    ],
  ])('features the article for %s', async (_, records, expectedLabel) => {
    await renderLibrary({ records });

    expect(screen.getByRole('button', { name: `${expectedLabel} · 3 min read` })).toBeOnTheScreen();
  });

  it('names the trigger behind a recommended row', async () => {
    await renderLibrary({
      records: { preferences: [buildPreferences({ triggers: ['work_stress'] })] },
    });

    expect(
      screen.getByLabelText('A stretch in your chair, Exercise · 2 min · Work stress'),
    ).toBeOnTheScreen();
  });
});

describe('the filters', () => {
  it.each([
    ['Anxiety', 13],
    ['Cravings', 20],
    ['Exercises', 0],
  ])('%s lists %i articles', async (name, expectedCount) => {
    await renderLibrary();

    await pressControl('radio', name);

    expect(screen.queryAllByText('Article · 3 min')).toHaveLength(expectedCount);
  });
});

describe('search', () => {
  it('finds a word of a body whatever its case and accents', async () => {
    await renderLibrary();

    await typeText(SEARCH_LABEL, ' GÁMSTOP ');

    expect(screen.getByText('Walking away from gambling')).toBeOnTheScreen();
  });

  it('suggests what to try when nothing matches', async () => {
    await renderLibrary();

    await typeText(SEARCH_LABEL, 'xylophone');

    expect(queryHeading('Nothing matches that')).toBeOnTheScreen();
  });

  it('returns to the chosen filter when cleared', async () => {
    await renderLibrary();
    await pressControl('radio', 'Cravings');
    await typeText(SEARCH_LABEL, 'coffee');

    await pressButton('Clear search');

    expect(queryHeading('Habit by habit')).toBeOnTheScreen();
  });

  it('shows crisis support for a query about self-harm', async () => {
    await renderLibrary();

    await typeText(SEARCH_LABEL, 'I want to kill myself');

    expect(queryHeading('Please talk to someone now')).toBeOnTheScreen();
  });

  it('omits the empty state beside crisis support', async () => {
    await renderLibrary();

    await typeText(SEARCH_LABEL, 'suicidal');

    expect(queryHeading('Nothing matches that')).toBeNull();
  });
});

describe('bookmarks', () => {
  it('stores a bookmark for the open article', async () => {
    const { services } = await renderArticle('caffeine');

    await pressControl('checkbox', 'Save for later');

    expect(readStoredRecords(services, 'bookmarks')).toEqual([{ id: 'caffeine', savedAt: NOW }]);
  });

  it('removes an existing bookmark', async () => {
    const bookmarks = [{ id: 'caffeine', savedAt: NOW }];
    const { services } = await renderArticle('caffeine', { records: { bookmarks } });

    await pressControl('checkbox', 'Save for later');

    expect(readStoredRecords(services, 'bookmarks')).toEqual([]);
  });

  it('lists the newest bookmark first', async () => {
    const bookmarks = [
      { id: 'caffeine', savedAt: '2027-03-01T09:00:00.000Z' },
      { id: 'body_scan', savedAt: NOW },
    ];
    await renderLibrary({ records: { bookmarks } });

    await pressButton('Saved for later');

    expect(screen.getAllByRole('button', { name: / min$/ })[0]).toHaveTextContent(/A body scan/);
  });

  it('ignores a bookmark of an unknown item', async () => {
    await renderLibrary({ records: { bookmarks: [{ id: 'unknown', savedAt: NOW }] } });

    await pressButton('Saved for later');

    expect(queryHeading('Keep what helps')).toBeOnTheScreen();
  });
});

describe('an article', () => {
  it('exposes its section titles as headings', async () => {
    await renderArticle('after_a_slip');

    expect(queryHeading('The next hour')).toBeOnTheScreen();
  });

  it('curls the quotes of its body', async () => {
    await renderArticle('after_a_slip');

    expect(screen.getByText(/^“I’ve blown it now, so I may as well carry on\.”/)).toBeOnTheScreen();
  });

  it('is shown again after going back from a related article', async () => {
    const { navigationRef } = await renderArticle('after_a_slip');
    await pressButton(/^A plan for your triggers/);
    await advanceTime(1000);

    await pressButton('Back');

    expect(navigationRef.getCurrentRoute().params).toEqual({ articleId: 'after_a_slip' });
  });

  it('opens a source in the browser', async () => {
    const { services } = await renderArticle('after_a_slip');

    await pressControl('link', /^Confidence after a lapse/);

    expect(services.links.openedUrls).toEqual(['https://pubmed.ncbi.nlm.nih.gov/21787035']);
  });

  it('shows the address of a source that cannot be opened', async () => {
    const links = createFakeLinkService({ canOpenUrls: false });
    await renderArticle('after_a_slip', { services: { links } });

    await pressControl('link', /^Confidence after a lapse/);

    expect(screen.getByText(/The address is https:\/\/pubmed/)).toBeOnTheScreen();
  });

  it('leads from risky withdrawal to support services', async () => {
    const { navigationRef } = await renderArticle('risky_withdrawal');

    await pressButton('Support services');

    expect(navigationRef.getCurrentRoute().name).toBe('SupportServices');
  });

  it('leads to the Library when articleId is unknown', async () => {
    const { navigationRef } = await renderArticle('unknown');

    await pressButton('Open the Library');

    expect(navigationRef.getCurrentRoute().name).toBe('Library');
  });
});
