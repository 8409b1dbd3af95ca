import { getResponseData } from '../../src/utils/api/client';
import { buildTokens } from '../../src/utils/api/SessionStorage';
import { createClient, createSession } from '../support/RealServer';
import { createEmail } from './fixtures';
import type { ContractServer } from './servers';

export function describeAuthContract(getServer: () => ContractServer): void {
  const refresh = (refreshToken: string) =>
    getResponseData(createClient(getServer()).POST('/auth/refresh', { body: { refreshToken } }));

  it('serves its config without a token', async () => {
    const config = await getResponseData(createClient(getServer()).GET('/config'));

    expect(Object.keys(config).sort()).toEqual([
      'isSingleSignOnEnabled',
      'liveUrl',
      'privacyUrl',
      'termsUrl',
    ]);
  });

  it('signs a new user in without Pro, with a token that states its lifetime', async () => {
    const email = createEmail();

    const session = await createSession(getServer(), email);

    expect(session).toMatchObject({
      user: { email, displayName: '' },
      entitlement: { proUntil: null, seatLimit: 0 },
    });
    expect(buildTokens(session, 0).accessExpiresAtMs).toBeGreaterThan(60_000);
  });

  it('answers a change of the default units with the updated user', async () => {
    const { accessToken, user } = await createSession(getServer(), createEmail());
    const request = {
      body: { defaultUnits: 'metric' },
      headers: { Authorization: `Bearer ${accessToken}` },
    } as const;

    const updatedUser = await getResponseData(createClient(getServer()).PATCH('/account/units', request));

    expect(updatedUser).toEqual({ ...user, defaultUnits: 'metric' });
  });

  it('refuses a wrong code, and a code that was used', async () => {
    const api = createClient(getServer());
    const email = createEmail();
    const { requestId } = await getResponseData(api.POST('/auth/code', { body: { email } }));
    const code = await getServer().getSignInCode(email);
    const verify = (guess: string) => api.POST('/auth/verify', { body: { email, requestId, code: guess } });

    await expect(verify(code === '000000' ? '000001' : '000000')).rejects.toMatchObject({
      code: 'invalid_code',
    });
    await verify(code);
    await expect(verify(code)).rejects.toMatchObject({ status: 400, code: 'code_expired' });
  });

  it('answers 401 to a sync without a token', async () => {
    await expect(createClient(getServer()).GET('/sync/status')).rejects.toMatchObject({ status: 401 });
  });

  it('accepts a refresh token again after its response was lost', async () => {
    const { refreshToken, user } = await createSession(getServer(), createEmail());
    await refresh(refreshToken);

    const session = await refresh(refreshToken);

    expect(await getResponseData(createClient(getServer(), session).GET('/sync/status'))).toMatchObject({
      user,
    });
  });

  it('revokes both tokens at sign-out', async () => {
    const session = await createSession(getServer(), createEmail());
    const { refreshToken } = session;

    await createClient(getServer()).POST('/auth/signout', { body: { refreshToken } });

    await expect(refresh(refreshToken)).rejects.toMatchObject({ status: 401, code: 'invalid_refresh_token' });
    await expect(createClient(getServer(), session).GET('/sync/status')).rejects.toMatchObject({
      status: 401,
    });
  });
}
