import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt, type AuthSessionResult } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { OAUTH_REDIRECT_PATH, type GoogleSignIn } from '@/lib/services/sync';

const LATE_REDIRECT_TIMEOUT_MS = 1000;

/** The authorization code flow with PKCE, which needs no client secret. */
export function createGoogleSignIn(clientId: string): GoogleSignIn {
  return {
    async requestIdToken() {
      const redirectUri = `${applicationId}:${OAUTH_REDIRECT_PATH}`;
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
        extraParams: { nonce: randomUUID() },
      });
      const code = getAuthorizationCode(await promptForAuthorization(request));
      if (code === null) return null;

      const extraParams = { code_verifier: request.codeVerifier ?? '' };
      const { idToken } = await exchangeCodeAsync(
        { clientId, redirectUri, code, extraParams },
        discovery,
      );
      if (!idToken) throw new Error('token response has no id_token');
      return idToken;
    },
  };
}

/** On Android the app can become active before the redirect arrives, which is reported as `dismiss`. */
async function promptForAuthorization(request: AuthRequest): Promise<AuthSessionResult> {
  let redirectUrl: string | undefined;
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(request.redirectUri)) redirectUrl = url;
  });
  try {
    const result = await request.promptAsync(discovery);
    if (result.type !== 'dismiss') return result;

    await new Promise((resolve) => setTimeout(resolve, LATE_REDIRECT_TIMEOUT_MS));
    return redirectUrl === undefined ? result : request.parseReturnUrl(redirectUrl);
  } finally {
    subscription.remove();
  }
}

function getAuthorizationCode(result: AuthSessionResult): string | null {
  if (result.type === 'success') return result.params.code;
  if (result.type === 'error' && result.error?.code !== 'access_denied')
    throw new Error(`authorization failed with code "${result.error?.code}"`);
  return null;
}
