import { screen } from '@testing-library/react-native';
import {
  buildDailySignal,
  buildFlowSession,
  buildProfile,
} from '../../domain/tests/recordBuilders';
import { advanceTime, pressButton, pressControl, renderApp } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

const ENTRY_NAME = /^(Panic Flow|Check-in|Watch session), /;
const watchSession = buildFlowSession({
  source: 'watch',
  steps: ['breathe'],
  outcome: null,
  intensityStart: null,
  intensityEnd: null,
  exerciseId: null,
});
const watchRecords = {
  flowSessions: [watchSession],
  watchFeedback: [{ id: watchSession.id, sessionId: watchSession.id, rating: 4 }],
};

function renderHistory(records) {
  return renderApp({ route: ['History'], records: { profiles: [buildProfile()], ...records } });
}

function listEntryNames() {
  return screen
    .queryAllByRole('button', { name: ENTRY_NAME })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function requestDeletion(entryName, answer) {
  await pressButton(entryName);
  await pressButton('Delete this entry');
  await pressButton(answer);
  await advanceTime(1000);
}

describe('History', () => {
  it('shows a free user the note of a flow from a year ago', async () => {
    const session = buildFlowSession({ localDate: '2026-03-22', note: 'On the night bus' });
    await renderHistory({ flowSessions: [session] });

    await pressButton(/^Panic Flow, /);

    expect(screen.getByText('On the night bus')).toBeOnTheScreen();
  });

  it('filters by kind of entry', async () => {
    await renderHistory({ flowSessions: [buildFlowSession()], dailySignals: [buildDailySignal()] });

    await pressControl('radio', 'Check-ins');

    expect(listEntryNames()).toEqual(['Check-in']);
  });

  it('mounts only the first rows of a long history', async () => {
    await renderHistory({ flowSessions: Array.from({ length: 500 }, () => buildFlowSession()) });

    expect(screen.getAllByText('Panic Flow').length).toBeLessThan(50);
  });

  it('shows the rating of a watch session', async () => {
    await renderHistory(watchRecords);

    await pressButton(/^Watch session, /);

    expect(screen.getByRole('img', { name: 'How much it helped: 4 of 5' })).toBeOnTheScreen();
  });

  it('returns to a list without the deleted entry', async () => {
    await renderHistory({ flowSessions: [buildFlowSession()], dailySignals: [buildDailySignal()] });

    await requestDeletion(/^Check-in, /, 'Delete');

    expect(listEntryNames()).toEqual(['Panic Flow']);
  });

  it('keeps an entry when its deletion is cancelled', async () => {
    const { services } = await renderHistory({ dailySignals: [buildDailySignal()] });

    await requestDeletion(/^Check-in, /, 'Cancel');

    expect(readStoredRecords(services, 'dailySignals')).toHaveLength(1);
  });

  it('deletes the feedback of a deleted watch session', async () => {
    const { services } = await renderHistory(watchRecords);

    await requestDeletion(/^Watch session, /, 'Delete');

    expect(readStoredRecords(services, 'watchFeedback')).toEqual([]);
  });
});
