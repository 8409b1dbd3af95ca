/** Runs the API client on the fetch and AbortController polyfills that React Native installs on a phone. */
import { createApiClient } from '../../../../src/utils/api/client';
import { createTransport, REQUEST_TIMEOUT_MS } from '../../../../src/utils/api/transport';
import { clock } from '../../../../src/utils/platform/native/clock';
import { createHttp } from '../../../../src/utils/platform/native/http';

let lastRequest: FakeXmlHttpRequest;

class FakeXmlHttpRequest {
  headers = {};
  line = '';
  body: string | null = null;
  onload = () => {};
  onerror = () => {};
  onabort = () => {};

  open(method: string, url: string) {
    this.line = `${method} ${url}`;
  }
  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }
  send(body: string | null) {
    lastRequest = Object.assign(this, { body });
  }
  abort() {
    this.onabort();
  }
  getAllResponseHeaders() {
    return 'content-type: application/json';
  }
  respond(status: number, body: object) {
    Object.assign(this, { status, responseText: JSON.stringify(body) }).onload();
  }
}

beforeAll(() => {
  const { fetch, Headers, Request, Response } = require('whatwg-fetch');
  const { AbortController } = require('abort-controller/dist/abort-controller');
  Object.assign(globalThis, {
    fetch,
    Headers,
    Request,
    Response,
    AbortController,
    XMLHttpRequest: FakeXmlHttpRequest,
  });
  jest.useFakeTimers();
});

/** Returns the call's data or error, after `answer` has acted on the request. */
async function requestCode(answer: () => void) {
  const http = createHttp('https://api.example.com');
  const api = createApiClient(http.baseUrl, createTransport({ http, clock }));
  const outcome = api.POST('/auth/code', { body: { email: 'owner@example.com' } }).then(
    ({ data }) => data,
    (error) => error,
  );
  await jest.advanceTimersByTimeAsync(0);
  answer();
  await jest.advanceTimersByTimeAsync(1);
  return outcome;
}

it('sends a JSON body and parses the answer', async () => {
  const data = await requestCode(() => lastRequest.respond(200, { requestId: 'request-1' }));

  expect(lastRequest).toMatchObject({
    line: 'POST https://api.example.com/auth/code',
    headers: { 'content-type': 'application/json' },
    body: '{"email":"owner@example.com"}',
  });
  expect(data).toEqual({ requestId: 'request-1' });
});

it("reads a refusal's code", async () => {
  const error = await requestCode(() => lastRequest.respond(429, { code: 'rate_limited' }));

  expect(error).toMatchObject({ kind: 'http', status: 429, code: 'rate_limited' });
});

it('reports a network failure as offline', async () => {
  expect(await requestCode(() => lastRequest.onerror())).toMatchObject({ kind: 'offline' });
});

it('aborts a request that times out', async () => {
  const error = await requestCode(() => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS));

  expect(error).toMatchObject({ kind: 'timeout' });
});
