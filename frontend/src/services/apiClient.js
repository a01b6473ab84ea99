import { create, isAxiosError, isCancel } from 'axios';

import { synchronizeClock } from '@/utils/clock';

import { getAdapters } from './adapters';
import { ApiError } from './apiError';
import { expireSession, useSession } from './session';

const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects with an `ApiError`. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

function getAuthorizationHeader() {
  const { token } = useSession.getState();
  return token ? `Bearer ${token}` : undefined;
}

apiClient.interceptors.request.use(
  (config) => {
    config.baseURL = getAdapters().apiUrl;
    config.headers.Authorization = getAuthorizationHeader();
    return config;
  },
  null,
  // A request carries the token of the session that made it, even when sign-out follows at once.
  { synchronous: true },
);

apiClient.interceptors.response.use(
  (response) => {
    const serverTimeMs = response.headers['x-server-time'];
    if (serverTimeMs) synchronizeClock(Number(serverTimeMs));
    return response;
  },
  async (error) => {
    if (!isAxiosError(error) || isCancel(error)) throw error;
    // A late reply to an earlier session must not end the current one.
    const sentHeader = error.config?.headers.Authorization;
    if (error.response?.status === 401 && sentHeader && sentHeader === getAuthorizationHeader()) {
      await expireSession();
    }
    throw ApiError.fromAxiosError(error);
  },
);
