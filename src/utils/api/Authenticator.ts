import type { Clock } from '../platform/ports';
import { type ApiClient, getResponseData } from './client';
import { ApiError, hasHttpStatus } from './errors';
import { buildTokens, type SessionStorage, type Tokens } from './SessionStorage';
import type { SendRequest } from './transport';

const EXPIRY_MARGIN_MS = 30_000;

interface AuthenticatorOptions {
  clock: Clock;
  sessionStorage: SessionStorage;
  anonymousApi: ApiClient;
  sendRequest: SendRequest;
  /** Called after the server refused the refresh token. Never called for a timeout or a 5xx. */
  onSessionExpired(): Promise<void>;
}

/** Adds the bearer token to requests, and refreshes it. */
export class Authenticator {
  private activeRefresh: Promise<void> | null = null;

  constructor(private readonly options: AuthenticatorOptions) {}

  /** After a 401 it refreshes and retries, once. */
  async send(request: Request): Promise<Response> {
    const userId = this.options.sessionStorage.current?.user.id;
    const accessToken = await this.getAccessToken(userId);
    try {
      return await this.sendWithToken(request.clone(), accessToken);
    } catch (error) {
      if (!hasHttpStatus(error, 401)) {
        throw error;
      }
      return this.sendWithToken(request, await this.replaceAccessToken(userId, accessToken));
    }
  }

  /** Returns a token that has not expired. Throws a 401 if `userId` is not the signed-in user. */
  async getAccessToken(userId = this.options.sessionStorage.current?.user.id): Promise<string> {
    const { accessToken, accessExpiresAtMs } = this.getTokens(userId);
    const isExpired = this.options.clock.now() > accessExpiresAtMs - EXPIRY_MARGIN_MS;
    return isExpired ? this.replaceAccessToken(userId, accessToken) : accessToken;
  }

  /** The check of `userId` keeps a request that one account began from being retried as another. */
  private getTokens(userId: string | undefined): Tokens & { userId: string } {
    const session = this.options.sessionStorage.current;
    if (!session?.tokens || session.user.id !== userId) {
      throw new ApiError({ kind: 'http', status: 401, code: 'unauthorized' }, 'The user is not signed in');
    }
    return { ...session.tokens, userId };
  }

  private async replaceAccessToken(userId: string | undefined, staleToken: string): Promise<string> {
    const tokens = this.getTokens(userId);
    if (tokens.accessToken === staleToken) {
      this.activeRefresh ??= this.refreshTokens(tokens.userId, tokens.refreshToken).finally(() => {
        this.activeRefresh = null;
      });
      await this.activeRefresh;
    }
    return this.getTokens(userId).accessToken;
  }

  private async refreshTokens(userId: string, refreshToken: string): Promise<void> {
    const { anonymousApi, sessionStorage, clock } = this.options;
    const session = await getResponseData(
      anonymousApi.POST('/auth/refresh', { body: { refreshToken } }),
    ).catch((error: unknown) => {
      // A 401 without the API's error code comes from a proxy, and says nothing about the session.
      if (!hasHttpStatus(error, 401) || error.code === null) {
        throw error;
      }
      return null;
    });
    // The user may have signed out and in again while the request was under way.
    if (sessionStorage.current?.tokens?.refreshToken !== refreshToken) {
      return;
    }
    await sessionStorage.update(userId, { tokens: session && buildTokens(session, clock.now()) });
    if (!session) {
      await this.options.onSessionExpired();
    }
  }

  private sendWithToken(request: Request, accessToken: string): Promise<Response> {
    request.headers.set('Authorization', `Bearer ${accessToken}`);
    return this.options.sendRequest(request);
  }
}
