import { expect } from '@playwright/test';

/** Sends a JSON request to the development server, and returns the response whatever its status. */
export function sendRequest(method: string, path: string, body?: unknown, accessToken?: string) {
  return fetch(`${process.env.E2E_API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
}

/** Returns the parsed body, and throws unless the request succeeds. */
export async function callApi(method: string, path: string, body?: unknown, accessToken?: string) {
  const response = await sendRequest(method, path, body, accessToken);
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}

/** Returns the mail sent to `email`, newest first. */
export async function readMailbox(email: string) {
  const { messages } = await callApi('GET', `/dev/mailbox?email=${encodeURIComponent(email)}`);
  return messages;
}

/** Runs `requestCode`, and returns the code in the mail that `email` receives as a result. */
export async function receiveCode(email: string, requestCode: () => Promise<unknown>): Promise<string> {
  const readCodes = async () => (await readMailbox(email)).flatMap(({ code }) => code ?? []);
  const previousCount = (await readCodes()).length;
  await requestCode();
  await expect.poll(async () => (await readCodes()).length).toBeGreaterThan(previousCount);
  return (await readCodes())[0];
}
