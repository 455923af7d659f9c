import { screen } from '@testing-library/react-native';
import { buildFlowSession, buildProfile } from '../../domain/tests/recordBuilders';
import { listRequests, renderSignedInApp } from '../support/account';
import { advanceTime, pressButton, renderApp, runAction } from '../support/renderApp';
import {
  buildApiError,
  buildSyncResponse,
  createStubApiClient,
  readStoredRecords,
} from '../support/testServices';

const records = { profiles: [buildProfile()], flowSessions: [buildFlowSession()] };

function readExport({ fileExport }) {
  return JSON.parse(fileExport.sharedFiles[0].text);
}

describe('the Account screen', () => {
  it.each([
    ['Synced just now', () => buildSyncResponse()],
    ['Not synced yet', () => Promise.reject(buildApiError({ status: 0, code: 'timeout' }))],
    [
      '1 item didn’t sync',
      () => buildSyncResponse({ rejections: [{ collection: 'profiles', id: 'current' }] }),
    ],
  ])('shows the sync state "%s"', async (expectedText, handleSync) => {
    await renderSignedInApp({ route: ['Account'], handlers: { 'POST /v1/sync': handleSync } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says when it is offline', async () => {
    const { services } = await renderSignedInApp({ route: ['Account'] });

    await runAction(() => services.network.setOffline(true));

    expect(screen.getByText('Offline, saved on this phone')).toBeOnTheScreen();
  });

  it('returns to Welcome after sign-out', async () => {
    const { navigationRef } = await renderSignedInApp({ route: ['Account'] });

    await pressButton('Sign out');
    await pressButton('Sign me out');

    expect(navigationRef.getRootState().routes).toMatchObject([{ name: 'Welcome' }]);
  });

  it('signs out another phone', async () => {
    const sessions = [
      { id: 'other', deviceName: 'Pixel 9', createdAt: '2027-03-01T12:00:00.000Z' },
    ];
    const { services } = await renderSignedInApp({
      route: ['Account'],
      handlers: { 'GET /v1/auth/sessions': () => ({ sessions }) },
    });

    await pressButton(/^Pixel 9/);
    await pressButton('Sign out that phone');

    expect(listRequests(services, 'DELETE /v1/auth/sessions/other')).toHaveLength(1);
  });
});

describe('a guest', () => {
  it('never syncs', async () => {
    const handleSync = jest.fn();
    const apiClient = createStubApiClient({ 'POST /v1/sync': handleSync });
    await renderApp({ records, route: ['PanicFlow'], services: { apiClient } });

    await advanceTime(5000);

    expect(handleSync).not.toHaveBeenCalled();
  });
});

describe('export', () => {
  it('shares the records of a guest', async () => {
    const { services } = await renderApp({ records, route: ['ExportData'] });

    await pressButton('Export as a file');

    expect(readExport(services)).toMatchObject({
      formatVersion: 1,
      phone: { records },
      server: null,
    });
  });

  it('includes what the server holds', async () => {
    const handlers = { 'GET /v1/account/export': () => ({ user: { email: 'sam@example.com' } }) };
    const { services } = await renderSignedInApp({ handlers, route: ['ExportData'] });

    await pressButton('Export as a file');

    expect(readExport(services).server).toEqual({ user: { email: 'sam@example.com' } });
  });

  it('offers the data of the phone when the server is unreachable', async () => {
    const { services } = await renderSignedInApp({ records, route: ['ExportData'] });
    await pressButton('Export as a file');

    await pressButton('Export only what’s on this phone');

    expect(readExport(services)).toMatchObject({ phone: { records }, server: null });
  });
});

describe('deletion', () => {
  async function deleteAccount(handlers) {
    const { services } = await renderSignedInApp({ records, handlers, route: ['DeleteData'] });
    await pressButton('Delete my account');
    await pressButton('Delete for good');
    return services;
  }

  it('removes the records of a deleted account from the phone', async () => {
    const services = await deleteAccount({ 'DELETE /v1/account': () => null });

    expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(readStoredRecords(services, 'flowSessions')).toEqual([]);
  });

  it('keeps the records when the server is unreachable', async () => {
    const services = await deleteAccount({});

    expect(screen.getByText(/^We couldn’t reach Leeward/)).toBeOnTheScreen();
    expect(readStoredRecords(services, 'flowSessions')).toEqual(records.flowSessions);
  });

  it('erases the records of a guest', async () => {
    const { services } = await renderApp({ records, route: ['DeleteData'] });

    await pressButton('Erase Leeward’s data here');
    await pressButton('Erase for good');

    expect(screen.getByText('Your data has been erased from this phone.')).toBeOnTheScreen();
    expect(readStoredRecords(services, 'flowSessions')).toEqual([]);
  });
});

describe('Community Pulse on Home', () => {
  const pulse = { date: '2027-03-21', checkins: 530, flowsCompleted: 1214, betterPct: 78 };

  it.each([
    ['1,214 flows this week. 78% felt better after.', () => ({ pulse })],
    ['This week’s numbers are still being gathered.', () => ({ pulse: null })],
    [
      'This week’s numbers need a connection.',
      () => Promise.reject(buildApiError({ status: 0, code: 'network_error' })),
    ],
  ])('shows "%s"', async (expectedText, handlePulse) => {
    await renderSignedInApp({ handlers: { 'GET /v1/pulse': handlePulse } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
