import { WebSocket } from 'ws';
import { startCircleChatServer } from '../../dev/circleChatServer';
import { CIRCLE_ID } from '../../domain/tests/circleBuilders';
import { createSocketService } from '../../services/sockets';
import { getCachedHistory } from '../../stores/circles/circleCache';
import { ACCOUNT_ID } from '../support/account';
import { createStubApiClient, createTestServices, launchStores } from '../support/testServices';

globalThis.WebSocket = WebSocket;

let server;
let stopConnection;

afterEach(async () => {
  stopConnection();
  await server.close();
});

async function createServicesWithServer(userIdsByToken = { 'test-token': ACCOUNT_ID }) {
  server = await startCircleChatServer({ userIdsByToken });
  const apiClient = { ...createStubApiClient(), baseUrl: server.url };
  const services = { apiClient, sockets: createSocketService() };
  return createTestServices({ accountId: ACCOUNT_ID, services });
}

function waitForState(store, isExpected) {
  return new Promise((resolve) => {
    store.subscribe((state) => isExpected(state) && resolve());
  });
}

function waitForStatus({ circleChatStore }, status) {
  return waitForState(circleChatStore, (state) => state.connectionStatus === status);
}

function waitForEmptyOutbox({ valueStore }) {
  return waitForState(valueStore, ({ values }) => values.circleOutbox.length === 0);
}

function startConnection({ circleChatStore }) {
  stopConnection = circleChatStore.getState().startConnection();
}

function enqueueTexts({ circleChatStore }, texts) {
  const { enqueueMessage } = circleChatStore.getState();
  for (const text of texts) enqueueMessage({ circleId: CIRCLE_ID, kind: 'text', text });
}

async function launchConnectedStores() {
  const stores = await launchStores(await createServicesWithServer());
  startConnection(stores);
  await waitForStatus(stores, 'connected');
  return stores;
}

function listTexts({ messages }) {
  return messages.map((message) => message.text);
}

describe('the Circle chat store, over real sockets', () => {
  it('reconnects and sends what was written meanwhile, in order', async () => {
    const stores = await launchConnectedStores();
    server.dropConnections();
    await waitForStatus(stores, 'failed');

    enqueueTexts(stores, ['One', 'Two', 'Three']);
    await waitForEmptyOutbox(stores);

    expect(listTexts(server)).toEqual(['One', 'Two', 'Three']);
  });

  it('ends with one copy of a message whose acknowledgement was lost', async () => {
    const stores = await launchConnectedStores();
    server.dropNextAck();

    enqueueTexts(stores, ['Once']);
    await waitForEmptyOutbox(stores);

    expect(listTexts(server)).toEqual(['Once']);
    expect(listTexts(getCachedHistory(stores.queryClient, CIRCLE_ID))).toEqual(['Once']);
  });

  it('sends a message that was written before a restart', async () => {
    const services = await createServicesWithServer();
    const earlierStores = await launchStores(services);
    enqueueTexts(earlierStores, ['Before the restart']);
    await earlierStores.persistenceStore.getState().closeNamespace();
    const stores = await launchStores(services);

    startConnection(stores);
    await waitForEmptyOutbox(stores);

    expect(listTexts(server)).toEqual(['Before the restart']);
  });

  it('asks for sign-in when the server refuses the token', async () => {
    const stores = await launchStores(await createServicesWithServer({}));

    startConnection(stores);
    await waitForStatus(stores, 'failed');

    expect(stores.valueStore.getState().values.isSessionExpired).toBe(true);
  });
});
