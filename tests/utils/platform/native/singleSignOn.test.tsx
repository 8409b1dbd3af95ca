import { createNativeError, loadAdapter } from './loadAdapter';

const START_URL = 'https://api.example.com/auth/sso/start';

function authorizeWith(authorize: jest.Mock) {
  return loadAdapter('singleSignOn', { RNAppAuth: { authorize } }).singleSignOn.authorize(START_URL);
}

it('returns the code and the verifier', async () => {
  const authorize = jest.fn().mockResolvedValue({ authorizationCode: 'code', codeVerifier: 'verifier' });

  expect(await authorizeWith(authorize)).toEqual({
    status: 'authorized',
    code: 'code',
    codeVerifier: 'verifier',
  });
});

it('opens the start address with PKCE, and leaves the code exchange to the caller', async () => {
  const authorize = jest.fn().mockResolvedValue({});

  await authorizeWith(authorize);

  const [, redirectUrl, , , , , endpoints, skipCodeExchange, , , , usePkce] = authorize.mock.calls[0];
  expect({ redirectUrl, skipCodeExchange, usePkce, startUrl: endpoints.authorizationEndpoint }).toEqual({
    redirectUrl: 'app.clearwell://sso',
    skipCodeExchange: true,
    usePkce: true,
    startUrl: START_URL,
  });
});

it.each([
  ['authentication_failed', 'The operation couldn’t be completed. (org.openid.appauth.general error -3.)'],
  [
    'authentication_failed',
    'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
  ],
  ['authentication_error', 'User cancelled flow'],
])('reports %s "%s" as cancelled', async (code, message) => {
  const authorize = jest.fn().mockRejectedValue(createNativeError(code, message));

  expect(await authorizeWith(authorize)).toEqual({ status: 'cancelled' });
});

it.each([
  ['Android', createNativeError('email_not_verified', 'email_not_verified', { userInfo: null })],
  [
    'iOS',
    createNativeError('authentication_failed', 'email_not_verified', {
      userInfo: { OIDOAuthErrorResponseErrorKey: { error: 'email_not_verified' } },
    }),
  ],
])("returns the redirect's error on %s", async (_os, error) => {
  const result = await authorizeWith(jest.fn().mockRejectedValue(error));

  expect(result).toEqual({ status: 'failed', errorCode: 'email_not_verified' });
});

it('fails without an error code when the phone has no browser', async () => {
  const authorize = jest.fn().mockRejectedValue(createNativeError('browser_not_found', ''));

  expect(await authorizeWith(authorize)).toEqual({ status: 'failed', errorCode: null });
});
