import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { type ApiClient, createApiClient, getResponseData } from '../../src/utils/api/client';
import { createTransport } from '../../src/utils/api/transport';
import type { Session } from '../../src/utils/api/types';
import type { Role } from '../../src/utils/records/types';
import { createFakePlatform } from '../fakes/createFakePlatform';

export const SERVER_START_TIMEOUT_MS = 120_000;

/** What a test needs from a server, real or fake. */
export interface ServerUnderTest {
  baseUrl?: string;
  fetch(request: Request): Promise<Response>;
  getSignInCode(email: string): string | Promise<string>;
}

/** Returns the app's own client, with the token of `session` if there is one. */
export function createClient(server: ServerUnderTest, session?: Session): ApiClient {
  const platform = createFakePlatform({ server });
  const sendRequest = createTransport(platform);
  return createApiClient(platform.http.baseUrl, (request) => {
    if (session) {
      request.headers.set('Authorization', `Bearer ${session.accessToken}`);
    }
    return sendRequest(request);
  });
}

export async function createSession(server: ServerUnderTest, email: string): Promise<Session> {
  const api = createClient(server);
  const { requestId } = await getResponseData(api.POST('/auth/code', { body: { email } }));
  const code = await server.getSignInCode(email);
  return getResponseData(api.POST('/auth/verify', { body: { email, code, requestId } }));
}

export interface MembershipRequest {
  propertyId: string;
  owner: Session;
  member: Session;
  role: Exclude<Role, 'owner'>;
}

/** The Python server, in a process of its own and on an empty database. */
export class RealServer implements ServerUnderTest {
  private constructor(
    private readonly child: ChildProcess,
    readonly baseUrl: string,
  ) {}

  /** The launcher is a separate process because Jest cannot load the ES modules that it uses. */
  static async start(): Promise<RealServer> {
    const child = spawn(process.execPath, ['--import', 'tsx', 'tests/support/serveApi.mts'], {
      env: process.env,
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    for await (const baseUrl of createInterface(child.stdout)) {
      return new RealServer(child, baseUrl);
    }
    throw new Error('The server did not start');
  }

  async stop(): Promise<void> {
    this.child.stdin?.end();
    await once(this.child, 'exit');
  }

  fetch(request: Request): Promise<Response> {
    return fetch(request);
  }

  async getSignInCode(email: string): Promise<string> {
    const response = await this.callDevRoute(`/mailbox?email=${encodeURIComponent(email)}`);
    const { messages } = (await response.json()) as { messages: { code: string | null }[] };
    return messages.find(({ code }) => code)?.code ?? '';
  }

  /** Also moves the server's clock 91 days ahead. */
  async purgeDeletedRecords(): Promise<void> {
    await this.callDevRoute('/purge', {});
  }

  /** Gives the owner seats, invites the member and accepts. Returns the membership's id. */
  async addMember({ propertyId, owner, member, role }: MembershipRequest): Promise<string> {
    await this.callDevRoute('/pro', { email: owner.user.email, productId: 'app.clearwell.pro.seats5' });
    const { id: membershipId } = await getResponseData(
      createClient(this, owner).POST('/properties/{propertyId}/invites', {
        params: { path: { propertyId } },
        body: { email: member.user.email, role },
      }),
    );
    await createClient(this, member).POST('/memberships/{membershipId}/accept', {
      params: { path: { membershipId } },
    });
    return membershipId;
  }

  async removeMember(owner: Session, membershipId: string): Promise<void> {
    await createClient(this, owner).DELETE('/memberships/{membershipId}', {
      params: { path: { membershipId } },
    });
  }

  private async callDevRoute(path: string, body?: object): Promise<Response> {
    const init = body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    };
    const response = await fetch(`${this.baseUrl}/dev${path}`, init);
    if (!response.ok) {
      throw new Error(`/dev${path} answered ${response.status}: ${await response.text()}`);
    }
    return response;
  }
}
