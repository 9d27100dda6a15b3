import { randomUUID } from 'node:crypto';
import { SignJWT, errors, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';

const ALGORITHM = 'HS256';
const LIFETIME = '15 minutes';
const MAX_VERIFIED_TOKEN_COUNT = 5000;

type Claims = { readonly sid?: string; readonly exp?: number };

/** An access token names only its session. The user's role and status are read on each request. */
export type AccessTokens = {
  issueToken(sessionId: string): Promise<string>;
  /** Null if the token is malformed, forged or expired. */
  readSessionId(token: string): Promise<string | null>;
};

export async function createAccessTokens(secret: string): Promise<AccessTokens> {
  const key = await crypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  // Each verification is a round trip to the thread pool.
  const verifiedClaims = new LRUCache<string, Claims>({ max: MAX_VERIFIED_TOKEN_COUNT });
  return {
    issueToken: (sessionId) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setJti(randomUUID())
        .setIssuedAt()
        .setExpirationTime(LIFETIME)
        .sign(key),
    async readSessionId(token) {
      const claims = verifiedClaims.get(token);
      if (claims?.sid && Date.now() < (claims.exp ?? 0) * 1000) {
        return claims.sid;
      }
      try {
        const { payload } = await jwtVerify<Claims>(token, key, {
          algorithms: [ALGORITHM],
        });
        verifiedClaims.set(token, payload);
        return payload.sid ?? null;
      } catch (error) {
        if (error instanceof errors.JOSEError) {
          return null;
        }
        throw error;
      }
    },
  };
}
