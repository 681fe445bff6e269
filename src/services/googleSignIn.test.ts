import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';

import { createGoogleSignIn } from './googleSignIn';

jest.mock('expo-application', () => ({ applicationId: 'app.duely' }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'nonce' }));
jest.mock('expo-auth-session/providers/google', () => ({ discovery: {} }));
jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(),
  exchangeCodeAsync: jest.fn(),
  Prompt: {},
}));

function requestCredential(promptResult: object) {
  const request = { codeVerifier: 'verifier', promptAsync: async () => promptResult };
  jest.mocked(AuthRequest).mockReturnValue(request as unknown as AuthRequest);
  return createGoogleSignIn('client-id').requestCredential();
}

describe('createGoogleSignIn', () => {
  const SUCCESS = { type: 'success', params: { code: 'code' } };

  it('returns the ID token with the nonce that it sent to Google', async () => {
    (exchangeCodeAsync as jest.Mock).mockResolvedValue({ idToken: 'id-token' });

    expect(await requestCredential(SUCCESS)).toEqual({ idToken: 'id-token', nonce: 'nonce' });
    expect(jest.mocked(AuthRequest).mock.lastCall?.[0].extraParams).toEqual({ nonce: 'nonce' });
  });

  it.each([
    { type: 'cancel' },
    { type: 'dismiss' },
    { type: 'error', params: { error: 'access_denied' } },
  ])('takes %j for a cancellation', async (result) => {
    expect(await requestCredential(result)).toBeNull();
  });

  it('rejects when Google refuses', async () => {
    await expect(
      requestCredential({ type: 'error', params: { error: 'invalid_request' } }),
    ).rejects.toThrow('authorization failed');
  });

  it('rejects when the code exchange fails', async () => {
    jest.mocked(exchangeCodeAsync).mockRejectedValue(new Error('invalid_grant'));

    await expect(requestCredential(SUCCESS)).rejects.toThrow('invalid_grant');
  });
});
