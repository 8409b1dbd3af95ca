import type { Platform } from '../platform/ports';
import { ApiError } from './errors';
import type { ErrorBody } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves with a 2xx response, and throws `ApiError` for everything else. */
export type SendRequest = (request: Request) => Promise<Response>;

async function buildHttpError(response: Response): Promise<ApiError> {
  // A proxy in front of the API answers with HTML.
  const body = (await response.json().catch(() => null)) as Partial<ErrorBody> | null;
  const { status } = response;
  return new ApiError(
    { kind: 'http', status, code: body?.code, retryAfterSeconds: body?.retryAfterSeconds },
    `HTTP ${status}: ${body?.message ?? 'no error body'}`,
  );
}

/** The timeout covers the body too: React Native's `fetch` resolves only after the whole response arrived. */
export function createTransport({ http, clock }: Pick<Platform, 'http' | 'clock'>): SendRequest {
  return async (request) => {
    const controller = new AbortController();
    const cancelTimer = clock.startTimer(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const response = await http
      .fetch(new Request(request, { signal: controller.signal }))
      .catch(() => {
        throw new ApiError({ kind: controller.signal.aborted ? 'timeout' : 'offline' });
      })
      .finally(cancelTimer);
    if (!response.ok) {
      throw await buildHttpError(response);
    }
    return response;
  };
}
