import { randomUUID } from 'node:crypto';
import { SignJWT, errors, jwtVerify } from 'jose';

const ALGORITHM = 'HS256';
const LIFETIME = '15 minutes';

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
  return {
    issueToken: (sessionId) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setJti(randomUUID())
        .setIssuedAt()
        .setExpirationTime(LIFETIME)
        .sign(key),
    async readSessionId(token) {
      try {
        const { payload } = await jwtVerify<{ sid?: string }>(token, key, {
          algorithms: [ALGORITHM],
        });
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
