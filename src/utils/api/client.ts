import createClient, { type Client } from 'openapi-fetch';
import type { paths } from './schema';
import type { SendRequest } from './transport';

/** A failed call throws `ApiError`, so a result never has `error`. */
export type ApiClient = Client<paths>;

export function createApiClient(baseUrl: string, sendRequest: SendRequest): ApiClient {
  return createClient<paths>({ baseUrl, fetch: sendRequest });
}

/** Returns the body of a call's response: `await getResponseData(api.GET('/config'))`. */
export async function getResponseData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) {
    throw new Error('The response has no body');
  }
  return data;
}
