import { authRoutes } from '@gareichi/core/api/authRoutes';
import { createApiClient } from '@gareichi/core/client/apiClient';
import axios from 'axios';
import { getLanguage } from '../i18n/i18n';
import { getStoredTokens, tokenStore } from './session';

export const api = createApiClient({
  http: axios.create({ baseURL: window.location.origin }),
  tokenStore,
  getLanguage,
});

/** Forgets the tokens at once, so that signing out also works while the server is unreachable. */
export async function signOut(): Promise<void> {
  const refreshToken = getStoredTokens()?.refreshToken;
  await tokenStore.clearTokens();
  if (refreshToken) {
    await Promise.allSettled([api.call(authRoutes.logOut, { body: { refreshToken } })]);
  }
}
