import { formatDuration } from '../time/formatTime';

export type ApiErrorKind = 'offline' | 'timeout' | 'http';

interface ApiErrorDetails {
  kind: ApiErrorKind;
  status?: number;
  code?: string;
  retryAfterSeconds?: number;
}

/** A request that got no answer, or an answer outside 2xx. `message` is for logs, not for users. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  /** Null unless `kind` is `http`. */
  readonly status: number | null;
  /** The server's stable error code, if the response had one. */
  readonly code: string | null;
  readonly retryAfterSeconds: number | null;

  constructor(
    { kind, status, code, retryAfterSeconds }: ApiErrorDetails,
    message = `Request failed: ${kind}`,
  ) {
    super(message);
    this.kind = kind;
    this.status = status ?? null;
    this.code = code ?? null;
    this.retryAfterSeconds = retryAfterSeconds ?? null;
  }
}

export function hasHttpStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

const FALLBACK_TEXT = 'Something went wrong. Try again.';
const SERVER_FAILURE_TEXT = 'Clearwell’s server has a problem. Try again in a moment.';
const STORE_UNREACHABLE_TEXT = 'The store can’t be reached right now. Try again later.';

const TEXT_BY_CODE: Record<string, string> = {
  invalid_code: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code no longer works. Send a new one.',
  invalid_request: 'That wasn’t accepted. Check what you typed and try again.',
  seat_limit_reached: 'All seats are taken. Add seats or remove someone first.',
  already_member: 'That person is already a member.',
  already_invited: 'That address already has an invite.',
  purchase_of_other_account:
    'This subscription belongs to another Clearwell account. Sign in to that one to use it.',
  invalid_receipt: 'The store couldn’t confirm this purchase.',
  store_unavailable: STORE_UNREACHABLE_TEXT,
  store_not_configured: STORE_UNREACHABLE_TEXT,
};

const TEXT_BY_STATUS: Record<number, string> = {
  401: 'Sign in again to continue.',
  403: 'You don’t have permission to do that.',
  404: 'That no longer exists.',
};

function describeRateLimit(retryAfterSeconds: number | null): string {
  const wait = retryAfterSeconds === null ? 'later' : `in ${formatDuration(retryAfterSeconds / 60)}`;
  return `Too many tries. Try again ${wait}.`;
}

/** Returns a sentence for the user that says what happened and what to do next. Takes any thrown value. */
export function describeApiError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return FALLBACK_TEXT;
  }
  if (error.kind === 'offline') {
    return 'You’re offline. Connect and try again.';
  }
  if (error.status === null) {
    return 'The server took too long to answer. Try again.';
  }
  if (error.status === 429) {
    return describeRateLimit(error.retryAfterSeconds);
  }
  const statusText = error.status >= 500 ? SERVER_FAILURE_TEXT : TEXT_BY_STATUS[error.status];
  return TEXT_BY_CODE[error.code ?? ''] ?? statusText ?? FALLBACK_TEXT;
}
