import { jwtDecode } from 'jwt-decode';
import { hasShape, isBoolean, isNullOr, isNumber, isString } from '../guards';
import type { SecureStorage } from '../platform/ports';
import { createSerialQueue } from '../createSerialQueue';
import type { Entitlement, Session, User } from './types';

const SESSION_KEY = 'session';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  /** By the device's clock. */
  accessExpiresAtMs: number;
}

export interface Profile {
  user: User;
  entitlement: Entitlement;
  /** Server time at which the server last confirmed `entitlement`. */
  entitlementVerifiedAtMs: number;
}

/** One keychain item, so the tokens of one account can never be stored beside the user of another. */
export interface StoredSession extends Profile {
  /** Null after the server refused the refresh token. */
  tokens: Tokens | null;
}

const isStoredSession = hasShape<StoredSession>({
  user: hasShape<User>({
    id: isString,
    email: isString,
    displayName: isString,
    defaultUnits: isNullOr(isString),
  }),
  entitlement: hasShape<Entitlement>({
    proUntil: isNullOr(isString),
    seatLimit: isNumber,
    productId: isNullOr(isString),
    store: isNullOr(isString),
    willRenew: isBoolean,
  }),
  entitlementVerifiedAtMs: isNumber,
  tokens: isNullOr(
    hasShape<Tokens>({ accessToken: isString, refreshToken: isString, accessExpiresAtMs: isNumber }),
  ),
});

/** Counts the token's lifetime from `deviceNowMs`, so a wrong device clock does not make it look expired. */
export function buildTokens({ accessToken, refreshToken }: Session, deviceNowMs: number): Tokens {
  const { exp = 0, iat = 0 } = jwtDecode(accessToken);
  return { accessToken, refreshToken, accessExpiresAtMs: deviceNowMs + (exp - iat) * 1000 };
}

/** The session in the keychain. A change is visible in `current` only after it is stored. */
export class SessionStorage {
  private readonly enqueue = createSerialQueue();
  private session: StoredSession | null = null;

  constructor(private readonly secureStorage: SecureStorage) {}

  get current(): StoredSession | null {
    return this.session;
  }

  /** Throws if the keychain cannot be read. An item of another shape counts as signed out, which loses no record. */
  load(): Promise<StoredSession | null> {
    return this.enqueue(async () => {
      const value: unknown = JSON.parse((await this.secureStorage.getItem(SESSION_KEY)) ?? 'null');
      this.session = isStoredSession(value) ? value : null;
      return this.session;
    });
  }

  replace(session: StoredSession | null): Promise<void> {
    return this.enqueue(() => this.write(session));
  }

  /** Returns the updated session, or null without a change if `userId` is no longer the signed-in user. */
  update(userId: string, changes: Partial<StoredSession>): Promise<StoredSession | null> {
    return this.enqueue(async () => {
      if (this.session?.user.id !== userId) {
        return null;
      }
      await this.write({ ...this.session, ...changes });
      return this.session;
    });
  }

  private async write(session: StoredSession | null): Promise<void> {
    await (session
      ? this.secureStorage.setItem(SESSION_KEY, JSON.stringify(session))
      : this.secureStorage.removeItem(SESSION_KEY));
    this.session = session;
  }
}
