import type { Session, User } from '../../src/utils/api/types';
import { HttpError, type Route, type RouteRequest } from './routing';
import { type FakeState, type FakeUser, getOrCreateUser } from './state';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const ACCESS_TOKEN_PREFIX = 'fake.';

type RefreshRequest = RouteRequest<{ refreshToken: string }>;

export function createSession(
  state: FakeState,
  email: string,
  sessionId: string = crypto.randomUUID(),
): Session {
  const { entitlement, ...user } = getOrCreateUser(state, email);
  const iat = Math.floor(state.now() / 1000);
  const claims = btoa(JSON.stringify({ iat, exp: iat + ACCESS_TOKEN_LIFETIME_SECONDS }));
  const accessToken = `${ACCESS_TOKEN_PREFIX}${claims}.${crypto.randomUUID()}`;
  const refreshToken = crypto.randomUUID();
  state.sessionsByToken.set(accessToken, { sessionId, email: user.email });
  state.sessionsByToken.set(refreshToken, { sessionId, email: user.email });
  return { accessToken, refreshToken, user, entitlement };
}

export function authenticateRequest(state: FakeState, request: Request): FakeUser {
  const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
  const session = token.startsWith(ACCESS_TOKEN_PREFIX) && state.sessionsByToken.get(token);
  if (!session) {
    throw new HttpError(401, 'unauthorized');
  }
  return getOrCreateUser(state, session.email);
}

export function expireAccessTokens({ sessionsByToken }: FakeState): void {
  for (const token of sessionsByToken.keys()) {
    if (token.startsWith(ACCESS_TOKEN_PREFIX)) {
      sessionsByToken.delete(token);
    }
  }
}

function sendCode(state: FakeState, { body }: RouteRequest<{ email: string }>): { requestId: string } {
  const requestId = crypto.randomUUID();
  const code = String(Math.floor(100_000 + Math.random() * 900_000));
  state.codesByEmail.set(body.email.trim().toLowerCase(), { requestId, code });
  return { requestId };
}

function verifyCode(
  state: FakeState,
  { body }: RouteRequest<{ email: string; code: string; requestId: string }>,
): Session {
  const email = body.email.trim().toLowerCase();
  const sent = state.codesByEmail.get(email);
  if (sent?.requestId !== body.requestId) {
    throw new HttpError(400, 'code_expired');
  }
  if (sent.code !== body.code) {
    throw new HttpError(400, 'invalid_code');
  }
  state.codesByEmail.delete(email);
  return createSession(state, email);
}

function refreshSession(state: FakeState, { body }: RefreshRequest): Session {
  const session = state.sessionsByToken.get(body.refreshToken);
  if (!session) {
    throw new HttpError(401, 'invalid_refresh_token');
  }
  return createSession(state, session.email, session.sessionId);
}

function revokeSession({ sessionsByToken }: FakeState, { body }: RefreshRequest): void {
  const revokedId = sessionsByToken.get(body.refreshToken)?.sessionId;
  for (const [token, { sessionId }] of sessionsByToken) {
    if (sessionId === revokedId) {
      sessionsByToken.delete(token);
    }
  }
}

function updateDefaultUnits({ body, getUser }: RouteRequest<Pick<User, 'defaultUnits'>>): User {
  const { id, email, displayName, defaultUnits } = Object.assign(getUser(), body);
  return { id, email, displayName, defaultUnits };
}

export function createAuthRoutes(state: FakeState): Route[] {
  return [
    { method: 'GET', path: '/health', handle: () => ({ status: 'ok' }) },
    { method: 'GET', path: '/config', handle: () => state.config },
    { method: 'POST', path: '/auth/code', handle: (request) => sendCode(state, request) },
    { method: 'POST', path: '/auth/verify', handle: (request) => verifyCode(state, request) },
    { method: 'POST', path: '/auth/refresh', handle: (request) => refreshSession(state, request) },
    { method: 'POST', path: '/auth/signout', handle: (request) => revokeSession(state, request) },
    { method: 'PATCH', path: '/account/units', handle: updateDefaultUnits },
  ];
}
