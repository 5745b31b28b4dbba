import { jwtDecode } from 'jwt-decode';
import type { TokenPair } from '../api/authRoutes';
import { MINUTE_MS, SECOND_MS } from '../calendar/durations';
import { hasReasonCode } from './apiError';

const EARLY_REFRESH_MS = MINUTE_MS;

export interface TokenStore {
  readTokens(): Promise<TokenPair | null>;
  writeTokens(tokens: TokenPair): Promise<void>;
  clearTokens(): Promise<void>;
}

interface TokenManagerOptions {
  tokenStore: TokenStore;
  requestRefresh: (refreshToken: string) => Promise<TokenPair>;
  onSessionExpired: () => void;
}

function decodeClaims(accessToken: string): { sid: string; iat: number; exp: number } {
  return jwtDecode(accessToken);
}

/** Keeps the stored access token valid. Concurrent requests share one refresh. */
export class TokenManager {
  private pendingRefresh: Promise<void> | null = null;
  /** Server time minus device time, so that a wrong device clock causes one early refresh only. */
  private clockOffsetMs = 0;

  constructor(private readonly options: TokenManagerOptions) {}

  /** Resolves to `undefined` when nobody is signed in. */
  async getAccessToken(): Promise<string | undefined> {
    const tokens = await this.options.tokenStore.readTokens();
    if (!tokens) {
      return undefined;
    }
    const remainingMs =
      decodeClaims(tokens.accessToken).exp * SECOND_MS - (Date.now() + this.clockOffsetMs);
    if (remainingMs > EARLY_REFRESH_MS) {
      return tokens.accessToken;
    }
    const renewal = this.renewAccessToken(tokens.accessToken);
    // A failed early refresh does not fail the request while the current token is still valid.
    return remainingMs > 0 ? renewal.catch(() => tokens.accessToken) : renewal;
  }

  /** Resolves to the successor of `staleAccessToken`, or `undefined` when its session has ended. */
  async renewAccessToken(staleAccessToken: string): Promise<string | undefined> {
    this.pendingRefresh ??= this.refreshTokens(staleAccessToken).finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
    return (await this.readSessionTokens(staleAccessToken))?.accessToken;
  }

  async expireSession(accessToken: string): Promise<void> {
    if (await this.readSessionTokens(accessToken)) {
      await this.options.tokenStore.clearTokens();
      this.options.onSessionExpired();
    }
  }

  /** Resolves to `null` if the user signed out or switched accounts since `accessToken` was read. */
  private async readSessionTokens(accessToken: string): Promise<TokenPair | null> {
    const tokens = await this.options.tokenStore.readTokens();
    return tokens && decodeClaims(tokens.accessToken).sid === decodeClaims(accessToken).sid
      ? tokens
      : null;
  }

  private async refreshTokens(staleAccessToken: string): Promise<void> {
    const storedTokens = await this.options.tokenStore.readTokens();
    if (storedTokens?.accessToken !== staleAccessToken) {
      return;
    }
    try {
      const newTokens = await this.options.requestRefresh(storedTokens.refreshToken);
      this.clockOffsetMs = decodeClaims(newTokens.accessToken).iat * SECOND_MS - Date.now();
      if (await this.readSessionTokens(staleAccessToken)) {
        await this.options.tokenStore.writeTokens(newTokens);
      }
    } catch (error) {
      if (!hasReasonCode(error, 'unauthenticated')) {
        throw error;
      }
      await this.expireSession(staleAccessToken);
    }
  }
}
