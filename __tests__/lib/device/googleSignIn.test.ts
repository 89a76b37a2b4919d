import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { createGoogleSignIn } from '@/lib/device/googleSignIn';

jest.mock('expo-application', () => ({ applicationId: 'app.folga.mobile' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'id-token' })),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('../../support/nodeCrypto'),
  CryptoEncoding: { BASE64: 'base64' },
  getRandomValues: jest.requireActual('node:crypto').getRandomValues,
}));

const REDIRECT_URI = 'app.folga.mobile:/oauthredirect';
const openBrowser = openAuthSessionAsync as jest.Mock;
const googleSignIn = createGoogleSignIn('client-id');

function buildRedirectUrl(authorizationUrl: string, query: string) {
  return `${REDIRECT_URI}?state=${new URL(authorizationUrl).searchParams.get('state')}&${query}`;
}

function mockRedirect(query: string) {
  openBrowser.mockImplementation(async (url) => ({
    type: 'success',
    url: buildRedirectUrl(url, query),
  }));
}

describe('requestIdToken', () => {
  it('exchanges the code with the PKCE verifier instead of a secret', async () => {
    mockRedirect('code=abc');

    await googleSignIn.requestIdToken();

    expect(jest.mocked(exchangeCodeAsync).mock.lastCall?.[0]).toEqual({
      clientId: 'client-id',
      redirectUri: REDIRECT_URI,
      code: 'abc',
      extraParams: { code_verifier: expect.stringMatching(/^\w{43,128}$/) },
    });
  });

  it('uses a redirect that arrives after Android reported a dismissal', async () => {
    const addEventListener = jest.spyOn(Linking, 'addEventListener');
    openBrowser.mockImplementation(async (url) => {
      const listener = addEventListener.mock.lastCall?.[1];
      setTimeout(() => listener?.({ url: buildRedirectUrl(url, 'code=abc') }), 200);
      return { type: 'dismiss' };
    });

    const [idToken] = await Promise.all([
      googleSignIn.requestIdToken(),
      jest.advanceTimersByTimeAsync(1000),
    ]);

    expect(idToken).toBe('id-token');
  });

  it('resolves to null when the user closes the browser', async () => {
    openBrowser.mockResolvedValue({ type: 'cancel' });

    expect(await googleSignIn.requestIdToken()).toBeNull();
  });

  it('resolves to null when the user refuses access', async () => {
    mockRedirect('error=access_denied');

    expect(await googleSignIn.requestIdToken()).toBeNull();
  });

  it('rejects a redirect with another state', async () => {
    openBrowser.mockResolvedValue({ type: 'success', url: `${REDIRECT_URI}?state=other&code=abc` });

    await expect(googleSignIn.requestIdToken()).rejects.toThrow('state_mismatch');
  });
});

describe('redirectSystemPath', () => {
  it('hides the redirect of Google from the router', () => {
    expect(redirectSystemPath({ path: `${REDIRECT_URI}?code=abc` })).toBeNull();
  });

  it('passes other links on', () => {
    expect(redirectSystemPath({ path: 'folga://timeline' })).toBe('folga://timeline');
  });
});
