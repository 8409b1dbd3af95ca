import { authorize } from 'react-native-app-auth';
import type { SingleSignOn, SingleSignOnResult } from '../ports';

/** The library has no code for a cancellation. These are AppAuth's messages on iOS and on Android. */
const CANCELLATION_PATTERN = /org\.openid\.appauth\.general.*-3\b|User cancelled flow/;

/** The library's own codes, for failures that did not come from the redirect's `error` parameter. */
const LIBRARY_ERROR_CODES = [
  'authentication_failed',
  'authentication_error',
  'browser_not_found',
  'run_time_exception',
];

interface NativeAuthError {
  code?: string;
  message?: string;
  /** On iOS, `code` carries only the standard OAuth errors, and this has the redirect's parameters. */
  userInfo?: { OIDOAuthErrorResponseErrorKey?: { error?: string } } | null;
}

function describeFailure({ code, message = '', userInfo }: NativeAuthError): SingleSignOnResult {
  if (CANCELLATION_PATTERN.test(message)) {
    return { status: 'cancelled' };
  }
  const errorCode = userInfo?.OIDOAuthErrorResponseErrorKey?.error ?? code;
  return {
    status: 'failed',
    errorCode: errorCode && !LIBRARY_ERROR_CODES.includes(errorCode) ? errorCode : null,
  };
}

export const singleSignOn: SingleSignOn = {
  async authorize(startUrl) {
    try {
      const { authorizationCode, codeVerifier } = await authorize({
        clientId: 'clearwell-app',
        redirectUrl: 'app.clearwell://sso',
        scopes: [],
        useNonce: false,
        // The store exchanges the code itself, so `tokenEndpoint` is required but never called.
        skipCodeExchange: true,
        serviceConfiguration: { authorizationEndpoint: startUrl, tokenEndpoint: startUrl },
      });
      return authorizationCode && codeVerifier
        ? { status: 'authorized', code: authorizationCode, codeVerifier }
        : { status: 'failed', errorCode: null };
    } catch (error) {
      return describeFailure(error as NativeAuthError);
    }
  },
};
