import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { spawnPreviewServer } from '../../dev/spawnPreviewServer';
import { buildApiError } from './testServices';

// Jest's React Native environment has no working fetch.
async function sendHttpRequest(baseUrl, { method = 'GET', path, body, token }) {
  const request = http.request(baseUrl + path, { method, agent: false });
  if (token) request.setHeader('authorization', `Bearer ${token}`);
  if (body) request.setHeader('content-type', 'application/json');
  const [response] = await once(request.end(JSON.stringify(body)), 'response');

  const payload = JSON.parse((await readText(response)) || 'null');
  if (response.statusCode >= 400) throw buildApiError({ status: response.statusCode, ...payload });
  return payload;
}

/** Starts the real server in a child process, on a free loopback port and a temporary database. */
export async function startRealServer() {
  const { baseUrl, stopServer } = await spawnPreviewServer();
  return { sendRequest: (request) => sendHttpRequest(baseUrl, request), stopServer };
}
