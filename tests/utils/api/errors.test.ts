import { ApiError, describeApiError } from '../../../src/utils/api/errors';

it.each([
  [{ kind: 'offline' }, 'You’re offline'],
  [{ kind: 'timeout' }, 'took too long'],
  [{ kind: 'http', status: 400, code: 'invalid_code' }, 'That code isn’t right'],
  [{ kind: 'http', status: 429, retryAfterSeconds: 61 }, 'Try again in 2 minutes'],
  [{ kind: 'http', status: 503, code: 'store_unavailable' }, 'The store can’t be reached'],
  [{ kind: 'http', status: 502 }, 'server has a problem'],
  [{ kind: 'http', status: 418 }, 'Something went wrong'],
] as const)('describes %j to the user', (details, expectedText) => {
  expect(describeApiError(new ApiError(details))).toContain(expectedText);
});
