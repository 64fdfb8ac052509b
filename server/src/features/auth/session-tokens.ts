import { fromUnixTime } from 'date-fns/fromUnixTime';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../../platform/context';

interface TokenClaims {
  sessionId: string;
  memberId: string;
  expiresAt: Date;
}

/** By secret and token. Saves each request a signature check in the thread pool. */
const verifiedClaims = new LRUCache<string, TokenClaims>({ max: 2000 });

export function signToken(
  { config }: ServerContext,
  { sessionId, memberId, expiresAt }: TokenClaims,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(memberId)
    .setJti(sessionId)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(config.secret));
}

async function readClaims(
  { config, clock }: ServerContext,
  token: string,
): Promise<TokenClaims | undefined> {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(config.secret), {
      algorithms: ['HS256'],
      currentDate: clock.now(),
    });
    const { jti: sessionId, sub: memberId, exp } = payload;
    return sessionId && memberId && exp
      ? { sessionId, memberId, expiresAt: fromUnixTime(exp) }
      : undefined;
  } catch {
    return undefined;
  }
}

/** Returns undefined for a missing, forged or expired token. Reads no session row. */
export async function verifyToken(
  context: ServerContext,
  token: string | null,
): Promise<TokenClaims | undefined> {
  if (!token) {
    return undefined;
  }
  const cacheKey = `${context.config.secret} ${token}`;
  const claims =
    verifiedClaims.get(cacheKey) ?? (await readClaims(context, token));
  if (!claims || claims.expiresAt <= context.clock.now()) {
    return undefined;
  }
  verifiedClaims.set(cacheKey, claims);
  return claims;
}
