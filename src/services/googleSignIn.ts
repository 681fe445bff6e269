import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { randomUUID } from 'expo-crypto';

import type { SignIn } from './types';

/**
 * Authorization code flow with PKCE. The provider's hook is not used: on phones it sends no nonce
 * and never reports a failed code exchange.
 */
export function createGoogleSignIn(clientId: string): SignIn {
  return {
    async requestCredential() {
      const nonce = randomUUID();
      const redirectUri = `${applicationId}:/oauthredirect`;
      const request = new AuthRequest({
        clientId,
        redirectUri,
        // `profile` supplies the name and photo that prefill Profile Setup.
        scopes: ['openid', 'profile'],
        prompt: Prompt.SelectAccount,
        extraParams: { nonce },
      });

      const result = await request.promptAsync(discovery);
      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw new Error(`Google authorization failed: ${result.error?.code}`);
      }
      if (result.type !== 'success') return null;

      const { code } = result.params;
      if (!code || !request.codeVerifier) {
        throw new Error('Google authorization returned no code');
      }
      const { idToken } = await exchangeCodeAsync(
        { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } },
        discovery,
      );
      if (!idToken) throw new Error('Google token response has no id_token');
      return { idToken, nonce };
    },
  };
}
