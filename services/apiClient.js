const DEFAULT_TIMEOUT_MS = 15_000;

/** `code` is the server's error code, "network_error" or "timeout". `status` is 0 for the last two. */
class ApiError extends Error {
  constructor({ status, code, message }) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

function buildRequestOptions({ method, body, token }) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  if (body === undefined || body instanceof FormData) return { method, headers, body };
  return {
    method,
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
}

async function readResponse(response) {
  if (response.status === 204) return null;
  // A proxy or a captive portal answers with HTML.
  if (!response.headers.get('content-type')?.includes('application/json')) {
    const message = `expected a JSON response, received status ${response.status} without one`;
    throw new ApiError({ status: response.status, code: 'server_error', message });
  }
  const payload = await response.json();
  if (!response.ok) throw new ApiError({ ...payload, status: response.status });
  return payload;
}

export function createApiClient({ baseUrl }) {
  return {
    baseUrl,

    /** Resolves to the JSON body of the response. Rejects with an ApiError. */
    async sendRequest({ method = 'GET', path, body, token, timeoutMs = DEFAULT_TIMEOUT_MS }) {
      const controller = new AbortController();
      const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const options = buildRequestOptions({ method, body, token });
        return await readResponse(
          await fetch(baseUrl + path, { ...options, signal: controller.signal }),
        );
      } catch (error) {
        if (error instanceof ApiError) throw error;
        const code = controller.signal.aborted ? 'timeout' : 'network_error';
        throw new ApiError({
          status: 0,
          code,
          message: `${method} request failed: ${error.message}`,
        });
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}
