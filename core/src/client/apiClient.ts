import type { AxiosInstance } from 'axios';
import { authRoutes, tokenPairSchema } from '../api/authRoutes';
import type { RouteContract, RouteInput, RouteOutput } from '../api/routeContract';
import type { Language } from '../i18n/language';
import { hasReasonCode } from './apiError';
import { type RequestOptions, sendRequest, type UntypedRouteInput } from './sendRequest';
import { TokenManager, type TokenStore } from './tokenManager';

/** The input argument of a call, which is optional when the route requires nothing. */
export type CallArguments<Route extends RouteContract> =
  object extends RouteInput<Route>
    ? [input?: RouteInput<Route> & RequestOptions]
    : [input: RouteInput<Route> & RequestOptions];

export interface ApiClient {
  /** Rejects with `ApiError` or `NetworkError`. */
  call<Route extends RouteContract>(
    route: Route,
    ...input: CallArguments<Route>
  ): Promise<RouteOutput<Route>>;
}

export interface ApiClientOptions {
  /** An axios instance whose `baseURL` is the API's address. */
  http: AxiosInstance;
  tokenStore: TokenStore;
  getLanguage: () => Language;
  /** Called after the server has ended the session and the tokens are cleared. */
  onSessionExpired?: () => void;
  onCallFailed?: (route: RouteContract, error: unknown) => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { http, tokenStore, getLanguage } = options;

  function sendWithToken(
    route: RouteContract,
    input: UntypedRouteInput,
    accessToken?: string,
  ): Promise<unknown> {
    return sendRequest(http, route, input, { language: getLanguage(), accessToken });
  }

  const tokenManager = new TokenManager({
    tokenStore,
    requestRefresh: async refreshToken =>
      tokenPairSchema.parse(
        await sendWithToken(authRoutes.refreshTokens, { body: { refreshToken } }),
      ),
    onSessionExpired: () => options.onSessionExpired?.(),
  });

  /** On a 401, refreshes once and repeats the request. A second 401 ends the session. */
  async function sendAuthenticated(
    route: RouteContract,
    input: UntypedRouteInput,
  ): Promise<unknown> {
    const accessToken = route.access === 'public' ? undefined : await tokenManager.getAccessToken();
    if (!accessToken) {
      return sendWithToken(route, input);
    }
    try {
      return await sendWithToken(route, input, accessToken);
    } catch (error) {
      if (!hasReasonCode(error, 'unauthenticated')) {
        throw error;
      }
    }

    const renewedToken = await tokenManager.renewAccessToken(accessToken);
    try {
      return await sendWithToken(route, input, renewedToken);
    } catch (error) {
      if (renewedToken && hasReasonCode(error, 'unauthenticated')) {
        await tokenManager.expireSession(renewedToken);
      }
      throw error;
    }
  }

  return {
    async call<Route extends RouteContract>(route: Route, ...[input]: CallArguments<Route>) {
      try {
        // The server parses every response with route.response before sending it.
        return (await sendAuthenticated(route, input ?? {})) as RouteOutput<Route>;
      } catch (error) {
        options.onCallFailed?.(route, error);
        throw error;
      }
    },
  };
}
