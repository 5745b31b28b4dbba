import { authRoutes, type AuthResult } from '@gareichi/core/api/authRoutes';
import type { ApiClient } from '@gareichi/core/client/apiClient';
import { eraseCachedResponses } from '../../domain/session/eraseCachedResponses';
import type { StoredSession } from '../../domain/session/sessionStore';
import { sessionExpired, signedIn, signedOut } from './sessionSlice';
import type { AppThunk } from './store';

/** Leaving a session must work offline, so a failure to revoke its token is ignored. */
function revokeSession(api: ApiClient, session: StoredSession | null): void {
  if (session !== null) {
    api.call(authRoutes.logOut, { body: { refreshToken: session.refreshToken } }).catch(() => null);
  }
}

export function startSession({
  user,
  accessToken,
  refreshToken,
}: AuthResult): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sessionStore, queryClient }) => {
    const previousUserId = sessionStore.getSession()?.userId;
    await sessionStore.saveSession({ userId: user.id, accessToken, refreshToken });
    if (previousUserId !== undefined && previousUserId !== user.id) {
      eraseCachedResponses(queryClient);
    }
    dispatch(signedIn({ userId: user.id }));
    void queryClient.invalidateQueries();
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, sessionStore, queryClient }) => {
    revokeSession(api, sessionStore.getSession());
    await sessionStore.clearTokens();
    dispatch(signedOut());
    eraseCachedResponses(queryClient);
  };
}

/** Runs after the API client has cleared the tokens of a session that the server ended. */
export function expireSession(): AppThunk {
  return (dispatch, _getState, { queryClient }) => {
    dispatch(sessionExpired());
    eraseCachedResponses(queryClient);
  };
}
