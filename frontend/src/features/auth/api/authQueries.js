import { getAdapters } from '@/services/adapters';
import { apiClient } from '@/services/apiClient';
import { useApiMutation, useApiQuery } from '@/services/apiHooks';
import { usePreferences } from '@/services/preferences';
import { endSession, startSession, updateSessionUser } from '@/services/session';

export function useCurrentUserQuery() {
  return useApiQuery({ path: '/me', recordTypes: ['user', 'patient'] });
}

export function useUpdateCurrentUserMutation(options) {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').UpdateUserRequest} changes */
    buildRequest: (changes) => ({ method: 'patch', url: '/me', data: changes }),
    recordTypes: ['user'],
    onSuccess: updateSessionUser,
    ...options,
  });
}

export function useSignInMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').SignInRequest} credentials */
    buildRequest: (credentials) => ({
      method: 'post',
      url: '/auth/login',
      data: { ...credentials, deviceName: getAdapters().deviceName },
    }),
    hasInlineError: true,
    onSuccess: startSession,
  });
}

export function useSignUpMutation() {
  const language = usePreferences((preferences) => preferences.language);
  return useApiMutation({
    /** @param {import('@/services/apiTypes').SignUpRequest} account */
    buildRequest: (account) => ({
      method: 'post',
      url: '/auth/signup',
      data: { ...account, language, deviceName: getAdapters().deviceName },
    }),
    onSuccess: startSession,
  });
}

export function useRequestResetCodeMutation() {
  return useApiMutation({
    buildRequest: (email) => ({ method: 'post', url: '/auth/reset-code', data: { email } }),
  });
}

export function useResetPasswordMutation() {
  return useApiMutation({
    /** @param {import('@/services/apiTypes').ResetPasswordRequest} reset */
    buildRequest: (reset) => ({ method: 'post', url: '/auth/reset-password', data: reset }),
  });
}

/** Works offline too: the token is deleted either way, and the server's session expires. */
export async function signOut() {
  await Promise.allSettled([apiClient.post('/auth/logout'), endSession()]);
}
