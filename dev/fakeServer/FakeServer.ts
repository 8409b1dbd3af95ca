import type { Entitlement, ServerConfig, Session } from '../../src/utils/api/types';
import type { RecordByType, RecordType, TypedRecord } from '../../src/utils/records/recordTypes';
import type { Role } from '../../src/utils/records/types';
import { authenticateRequest, createAuthRoutes, createSession, expireAccessTokens } from './authRoutes';
import {
  buildErrorResponse,
  buildJsonResponse,
  HttpError,
  matchRoute,
  type Route,
  type RouteHandler,
} from './routing';
import {
  createState,
  type FakeDatabase,
  type FakeState,
  getOrCreateUser,
  putMembership,
  putRow,
} from './state';
import { createSyncRoutes, purgeDeletedRecords } from './syncRoutes';

/** `lostResponse` applies the request and then drops the connection. */
export type ForcedFailure = 'forbidden' | 'serverError' | 'timeout' | 'lostResponse' | HttpError;

export interface LoggedRequest {
  method: string;
  path: string;
  body: unknown;
}

interface Interception {
  path: string | undefined;
  respond: (request: Request, proceed: () => Promise<Response>) => Promise<Response>;
}

interface FakeServerOptions {
  now?: () => number;
  /** Called when a request begins to hang. A test moves its clock past the client's timeout here. */
  onHang?: () => void;
}

interface MembershipInput {
  propertyId: string;
  email: string;
  role: Role;
}

const FORCED_ERRORS = {
  forbidden: new HttpError(403, 'forbidden'),
  serverError: new HttpError(500, 'internal_error'),
};

/** The API in memory, as a `fetch` handler. tests/contract keeps it in step with the real server. */
export class FakeServer {
  readonly requests: LoggedRequest[] = [];
  private readonly state: FakeState;
  private readonly routes: Route[];
  private readonly interceptions: Interception[] = [];

  constructor(private readonly options: FakeServerOptions = {}) {
    this.state = createState(options.now ?? Date.now);
    this.routes = [...createAuthRoutes(this.state), ...createSyncRoutes(this.state)];
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    const { pathname: path } = new URL(request.url);
    const text = await request.text();
    const body: unknown = text ? JSON.parse(text) : undefined;
    this.requests.push({ method: request.method, path, body });
    const index = this.interceptions.findIndex((interception) => (interception.path ?? path) === path);
    const [interception] = index < 0 ? [] : this.interceptions.splice(index, 1);
    const proceed = (): Promise<Response> => this.routeRequest(request, body);
    return interception ? interception.respond(request, proceed) : proceed();
  };

  /** Adds a route, or replaces a built-in one. `path` may have `:name` segments. */
  addRoute<Body>(method: string, path: string, handle: RouteHandler<Body>): void {
    this.routes.unshift({ method, path, handle });
  }

  /** Fails the next request, or the next one to `path`. */
  failNextRequest(failure: ForcedFailure, path?: string): void {
    this.interceptions.push({
      path,
      respond: (request, proceed) => this.simulateFailure(failure, request, proceed),
    });
  }

  /** Applies the next request to `path`, and runs `action` before its response leaves. */
  delayNextResponse(path: string, action: () => Promise<unknown>): void {
    const respond: Interception['respond'] = async (_request, proceed) => {
      const response = await proceed();
      await action();
      return response;
    };
    this.interceptions.push({ path, respond });
  }

  /** Returns the code of the last sign-in mail to `email`. */
  getSignInCode(email: string): string {
    const sent = this.state.codesByEmail.get(email.toLowerCase());
    if (!sent) {
      throw new Error(`No code was sent to ${email}`);
    }
    return sent.code;
  }

  /** Signs `email` in without a code, as a single sign-on does. */
  createSession(email: string): Session {
    return createSession(this.state, email);
  }

  expireAccessTokens(): void {
    expireAccessTokens(this.state);
  }

  revokeAllSessions(): void {
    this.state.sessionsByToken.clear();
  }

  setConfig(changes: Partial<ServerConfig>): void {
    Object.assign(this.state.config, changes);
  }

  setDisplayName(email: string, displayName: string): void {
    getOrCreateUser(this.state, email).displayName = displayName;
  }

  setEntitlement(email: string, changes: Partial<Entitlement>): Entitlement {
    const user = getOrCreateUser(this.state, email);
    user.entitlement = { ...user.entitlement, ...changes };
    return user.entitlement;
  }

  /** Adds an active member, accepts an invite or changes a role. Returns the membership's id. */
  setMembership(membership: MembershipInput): string {
    return putMembership(this.state, { ...membership, status: 'active' }).id;
  }

  /** Returns the membership's id. */
  addInvite(membership: MembershipInput): string {
    return putMembership(this.state, { ...membership, status: 'pending' }).id;
  }

  revokeMembership({ propertyId, email }: Omit<MembershipInput, 'role'>): void {
    putMembership(this.state, { propertyId, email, role: 'viewer', status: 'revoked' });
  }

  /** Stores records exactly as given, for example a reading with a history. */
  seedRecords(propertyId: string, records: TypedRecord[]): void {
    records.forEach((typedRecord) =>
      putRow(this.state, { ...typedRecord, propertyId, submittedUpdatedAt: typedRecord.record.updatedAt }),
    );
  }

  /** Includes deleted records. */
  listRecords<Type extends RecordType>(type: Type): RecordByType[Type][] {
    const rows = [...this.state.database.rows.values()].filter((row) => row.type === type);
    return rows.map(({ record }) => record as RecordByType[Type]);
  }

  purgeDeletedRecords(): void {
    purgeDeletedRecords(this.state);
  }

  createBackup(): FakeDatabase {
    return structuredClone(this.state.database);
  }

  restoreBackup(backup: FakeDatabase, epoch: string = crypto.randomUUID()): void {
    this.state.database = { ...structuredClone(backup), epoch };
  }

  private async routeRequest(request: Request, body: unknown): Promise<Response> {
    const { pathname, searchParams: query } = new URL(request.url);
    const getUser = () => authenticateRequest(this.state, request);
    try {
      for (const route of this.routes) {
        const params = matchRoute(route, request.method, pathname);
        if (params) {
          return buildJsonResponse(await route.handle({ body: body as never, query, params, getUser }));
        }
      }
      throw new HttpError(404, 'not_found');
    } catch (error) {
      if (error instanceof HttpError) {
        return buildErrorResponse(error);
      }
      throw error;
    }
  }

  private async simulateFailure(
    failure: ForcedFailure,
    request: Request,
    proceed: () => Promise<Response>,
  ): Promise<Response> {
    if (failure === 'lostResponse') {
      await proceed();
      throw new TypeError('Network request failed');
    }
    if (failure === 'timeout') {
      return new Promise((_resolve, reject) => {
        request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
        this.options.onHang?.();
      });
    }
    return buildErrorResponse(failure instanceof HttpError ? failure : FORCED_ERRORS[failure]);
  }
}
