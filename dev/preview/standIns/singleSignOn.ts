import type { SingleSignOn } from '../../../src/utils/platform/ports';

const CLOSE_POLL_INTERVAL_MS = 300;

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

function createRandomString(): string {
  return encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)));
}

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  return encodeBase64Url(new Uint8Array(digest));
}

/** Resolves with the query that `sso.html` received, or with null if the user closes `popup`. */
function waitForRedirect(popup: Window): Promise<URLSearchParams | null> {
  return new Promise((resolve) => {
    const closePopup = (query: URLSearchParams | null): void => {
      clearInterval(pollTimer);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(query);
    };
    const handleMessage = (event: MessageEvent<{ singleSignOnQuery: string }>): void => {
      if (event.source === popup && event.origin === location.origin) {
        closePopup(new URLSearchParams(event.data.singleSignOnQuery));
      }
    };
    const pollTimer = setInterval(() => popup.closed && closePopup(null), CLOSE_POLL_INTERVAL_MS);
    window.addEventListener('message', handleMessage);
  });
}

/** Uses a popup for the system browser, and `sso.html` for the app's URL scheme. */
export const singleSignOn: SingleSignOn = {
  async authorize(startUrl) {
    const state = createRandomString();
    const codeVerifier = createRandomString();
    const request = new URLSearchParams({
      client_id: 'clearwell-app',
      response_type: 'code',
      redirect_uri: `${location.origin}/sso.html`,
      state,
      code_challenge: await createCodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    });
    const popup = window.open(`${startUrl}?${request.toString()}`, '_blank', 'width=420,height=640');
    if (!popup) {
      return { status: 'failed', errorCode: null };
    }
    const query = await waitForRedirect(popup);
    if (!query) {
      return { status: 'cancelled' };
    }
    const code = query.get('code');
    return code !== null && query.get('state') === state
      ? { status: 'authorized', code, codeVerifier }
      : { status: 'failed', errorCode: query.get('error') };
  },
};
