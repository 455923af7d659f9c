import { addDays } from '@leeward/domain/localDate';
import { selectMentorQuote } from '@leeward/domain/mentorQuotes';
import { screen } from '@testing-library/react-native';
import textsByTopic from '../../content/locales/en/mentorQuotes.json';
import { renderJourney } from '../support/journey';
import { pressButton, pressControl } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

const AI_REPLY = {
  id: '0d6f1c0e-3a55-4c0b-8f43-5b7d7e1f2a10',
  text: 'Take a cold drink to another room.',
  savedAt: '2027-03-20T09:00:00.000Z',
};

function getQuoteText() {
  return screen.getByText(/^“/).props.children;
}

describe('selectMentorQuote', () => {
  function listDailyTexts(focus) {
    return Array.from({ length: 60 }, (_, dayIndex) => {
      const localDate = addDays('2027-03-01', dayIndex);
      return selectMentorQuote({ textsByTopic, focus, localDate, skipCount: 0 }).text;
    });
  }

  it('gives a different quote on each of 60 days', () => {
    expect(new Set(listDailyTexts('both')).size).toBe(60);
  });

  it('gives no quote about cravings when the focus is anxiety', () => {
    const cravingTexts = Object.values(textsByTopic.cravings);

    expect(listDailyTexts('anxiety').filter((text) => cravingTexts.includes(text))).toEqual([]);
  });
});

describe('the daily quote', () => {
  it('changes with Another', async () => {
    await renderJourney();
    const firstText = getQuoteText();

    await pressButton('Another');

    expect(getQuoteText()).not.toBe(firstText);
  });

  it('is listed once it is saved', async () => {
    await renderJourney();
    const text = getQuoteText();

    await pressControl('checkbox', 'Save quote');
    await pressButton('Saved quotes, 1 saved');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('is removed by a second press of Save quote', async () => {
    const { services } = await renderJourney();
    await pressControl('checkbox', 'Save quote');

    await pressControl('checkbox', 'Save quote');

    expect(readStoredRecords(services, 'savedQuotes')).toEqual([]);
  });
});

describe('saved quotes', () => {
  const options = { route: ['SavedQuotes'], records: { savedQuotes: [AI_REPLY] } };

  it('labels a saved AI reply as such', async () => {
    await renderJourney(options);

    expect(screen.getByText('AI companion')).toBeOnTheScreen();
  });

  it('shows the empty state after the last quote is removed', async () => {
    await renderJourney(options);

    await pressButton('Remove quote');

    expect(screen.getByRole('heading', { name: 'Keep what helps' })).toBeOnTheScreen();
  });

  it('restores a removed quote with Undo', async () => {
    const { services } = await renderJourney(options);
    await pressButton('Remove quote');

    await pressButton('Undo');

    expect(readStoredRecords(services, 'savedQuotes')).toEqual([AI_REPLY]);
  });
});
