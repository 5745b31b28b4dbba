import type { TokenPair } from '@gareichi/core/api/authRoutes';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { ServerConfig } from '../context';
import type { SessionRow } from './tables';

export const REFRESH_TOKEN_LIFETIME_DAYS = 90;
const TOKEN_LIFETIMES = { access: '15 minutes', refresh: `${REFRESH_TOKEN_LIFETIME_DAYS} days` };
type TokenKind = keyof typeof TOKEN_LIFETIMES;

export interface TokenClaims {
  /** The session's id. */
  sid: string;
  generation: number;
}

function signToken(config: ServerConfig, kind: TokenKind, session: SessionRow): Promise<string> {
  return new SignJWT({ sid: session.id, generation: session.generation } satisfies TokenClaims)
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.userId)
    .setAudience(kind)
    .setIssuedAt()
    .setExpirationTime(TOKEN_LIFETIMES[kind])
    .sign(Buffer.from(config.tokenSecret));
}

export async function signTokenPair(config: ServerConfig, session: SessionRow): Promise<TokenPair> {
  return {
    accessToken: await signToken(config, 'access', session),
    refreshToken: await signToken(config, 'refresh', session),
  };
}

/** Resolves to `null` if `token` is malformed, forged, expired or not of this `kind`. */
export async function verifyToken(
  config: ServerConfig,
  kind: TokenKind,
  token: string,
): Promise<TokenClaims | null> {
  try {
    const { payload } = await jwtVerify<TokenClaims>(token, Buffer.from(config.tokenSecret), {
      algorithms: ['HS256'],
      audience: kind,
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}
