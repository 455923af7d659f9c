import { createApiClient } from '../../services/apiClient';

const { sendRequest } = createApiClient({ baseUrl: 'https://leeward.example' });
const fetchMock = jest.fn();

function stubResponse({ status = 200, contentType = 'application/json', payload = {} } = {}) {
  const headers = new Map([['content-type', contentType]]);
  fetchMock.mockResolvedValue({ status, ok: status < 300, headers, json: async () => payload });
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock;
});

describe('sendRequest', () => {
  it('sends a JSON body with the token', async () => {
    stubResponse();

    await sendRequest({ method: 'POST', path: '/v1/sync', body: { cursor: 0 }, token: 'abc' });

    expect(fetchMock.mock.lastCall).toMatchObject([
      'https://leeward.example/v1/sync',
      {
        body: '{"cursor":0}',
        headers: { authorization: 'Bearer abc', 'content-type': 'application/json' },
      },
    ]);
  });

  it('leaves the content type of FormData to fetch, which adds the boundary', async () => {
    stubResponse();

    await sendRequest({ method: 'POST', path: '/', body: new FormData() });

    expect(fetchMock.mock.lastCall[1].headers).toEqual({});
  });

  it.each([
    ['rate_limited', { status: 429, payload: { code: 'rate_limited' } }],
    ['server_error', { status: 200, contentType: 'text/html' }],
  ])('rejects with %s for the response %j', async (code, response) => {
    stubResponse(response);

    await expect(sendRequest({ path: '/' })).rejects.toMatchObject({ code });
  });

  it('rejects with network_error when fetch fails', async () => {
    fetchMock.mockRejectedValue(new Error('fetch failed'));

    await expect(sendRequest({ path: '/' })).rejects.toMatchObject({ code: 'network_error' });
  });

  it('rejects with timeout although expo/fetch gives no AbortError', async () => {
    fetchMock.mockImplementation(
      (url, { signal }) =>
        new Promise((resolve, reject) => {
          signal.addEventListener('abort', () => reject(new Error('fetch failed')));
        }),
    );

    const request = sendRequest({ path: '/', timeoutMs: 1000 });
    jest.advanceTimersByTime(1000);

    await expect(request).rejects.toMatchObject({ code: 'timeout' });
  });
});
