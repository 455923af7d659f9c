import { startQueryPersistence } from '../../stores/queryCache';
import { createTestServices, launchStores } from '../support/testServices';

async function launchQueryClient(services) {
  const stores = await launchStores(services);
  startQueryPersistence(stores);
  await jest.advanceTimersByTimeAsync(0);
  return stores.queryClient;
}

async function listKeysAfterRestart(fillCache) {
  jest.useFakeTimers();
  const services = createTestServices();
  await fillCache(await launchQueryClient(services));
  await jest.advanceTimersByTimeAsync(1000);

  const queryClient = await launchQueryClient(services);
  return queryClient.getQueriesData({}).map(([[key]]) => key);
}

describe('the query cache', () => {
  it('keeps a query whose latest refetch failed', async () => {
    const keys = await listKeysAfterRestart((queryClient) => {
      queryClient.setQueryData(['circles'], []);
      const queryFn = () => Promise.reject(new Error('offline'));
      return queryClient.prefetchQuery({ queryKey: ['circles'], queryFn, staleTime: 0 });
    });

    expect(keys).toEqual(['circles']);
  });

  it('drops the least recent query when they do not all fit', async () => {
    const keys = await listKeysAfterRestart((queryClient) => {
      queryClient.setQueryData(['older'], 'a'.repeat(300_000), { updatedAt: 1 });
      queryClient.setQueryData(['newer'], 'a'.repeat(300_000), { updatedAt: 2 });
    });

    expect(keys).toEqual(['newer']);
  });

  it('leaves out a query that opts out', async () => {
    const keys = await listKeysAfterRestart((queryClient) =>
      queryClient.prefetchQuery({
        queryKey: ['prices'],
        queryFn: () => [],
        meta: { isPersisted: false },
      }),
    );

    expect(keys).toEqual([]);
  });
});
