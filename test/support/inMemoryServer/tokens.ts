import type { TokenPair } from '@gareichi/core/api/authRoutes';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@gareichi/core/calendar/durations';
import { RequestError } from '@gareichi/core/errors/requestError';
import type { TokenClaims } from '@gareichi/server/accounts/tokens';
import { UnsecuredJWT } from 'jose';
import type { MemorySession, MemoryState } from './state';

export const TOKEN_LIFETIMES_MS = { access: 15 * MINUTE_MS, refresh: 90 * DAY_MS };
type TokenKind = keyof typeof TOKEN_LIFETIMES_MS;

function encodeToken({ now }: MemoryState, kind: TokenKind, session: MemorySession): string {
  return new UnsecuredJWT({ sid: session.id, generation: session.generation } satisfies TokenClaims)
    .setAudience(kind)
    .setIssuedAt(now)
    .setExpirationTime(addMilliseconds(now, TOKEN_LIFETIMES_MS[kind]))
    .encode();
}

export function issueTokens(state: MemoryState, session: MemorySession): TokenPair {
  return {
    accessToken: encodeToken(state, 'access', session),
    refreshToken: encodeToken(state, 'refresh', session),
  };
}

export function decodeToken({ now }: MemoryState, kind: TokenKind, token: string): TokenClaims {
  try {
    return UnsecuredJWT.decode<TokenClaims>(token, { audience: kind, currentDate: now }).payload;
  } catch {
    throw new RequestError('unauthenticated');
  }
}
