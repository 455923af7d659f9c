import { screen } from '@testing-library/react-native';
import { createFakeLocaleService } from '../../dev/fakes/deviceState';
import { createFakeLinkService } from '../../dev/fakes/links';
import { advanceTime, pressButton, pressControl, renderApp, typeText } from '../support/renderApp';
import { readStoredRecords } from '../support/testServices';

const route = ['SupportServices'];
const helpline = {
  id: '0d6f1c0e-3a55-4c0b-8f43-5b7d7e1f2a10',
  name: 'Jo',
  number: '+44 7700 900-123',
};
const records = { helplines: [helpline] };

describe('support services', () => {
  it("dials the emergency number of the device's region", async () => {
    const { services } = await renderApp({ route });

    await pressButton('Call 999');

    expect(services.links.openedUrls).toEqual(['tel:999']);
  });

  it('shows the number on a device that cannot dial', async () => {
    await renderApp({ route, services: { links: createFakeLinkService({ canOpenUrls: false }) } });

    await pressButton(/^Samaritans/);

    expect(screen.getByText('116 123')).toBeOnTheScreen();
  });

  it('shows the number of the chosen country when the region is unknown', async () => {
    await renderApp({ route, services: { locale: createFakeLocaleService({ regionCode: null }) } });

    await pressButton('Choose country');
    await typeText('Search countries', ' NORW');
    await pressControl('radio', /^Norway/);
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Call 113' })).toBeOnTheScreen();
  });
});

describe('own helplines', () => {
  async function submitHelpline(number) {
    await pressButton(/^Add a helpline/);
    await typeText('Name', ' Jo ');
    await typeText('Phone number', number);
    await pressButton('Save');
  }

  it('stores a new helpline', async () => {
    const { services } = await renderApp({ route });

    await submitHelpline('(020) 7946-0000');

    expect(readStoredRecords(services, 'helplines')).toMatchObject([
      { name: 'Jo', number: '(020) 7946-0000' },
    ]);
  });

  it('names the problem with an invalid number', async () => {
    await renderApp({ route });

    await submitHelpline('the surgery');

    expect(screen.getByText(/^Use 2 to 15 digits/)).toBeOnTheScreen();
  });

  it('dials a number without its separators', async () => {
    const { services } = await renderApp({ route, records });

    await pressButton(/^Jo,/);

    expect(services.links.openedUrls).toEqual(['tel:+447700900123']);
  });

  it('replaces an edited helpline', async () => {
    const { services } = await renderApp({ route, records });

    await pressButton('Edit Jo');
    await typeText('Name', 'Joanna');
    await pressButton('Save');

    expect(readStoredRecords(services, 'helplines')).toEqual([{ ...helpline, name: 'Joanna' }]);
  });

  it('deletes a helpline', async () => {
    const { services } = await renderApp({ route, records });

    await pressButton('Edit Jo');
    await pressButton('Delete helpline');

    expect(readStoredRecords(services, 'helplines')).toEqual([]);
  });
});
