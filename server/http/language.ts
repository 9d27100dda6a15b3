import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyRequest } from 'fastify';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** The language of the mail and push messages that `request` causes. */
export function getRequestLanguage(request: FastifyRequest): Language {
  const primaryTags = request.headers['accept-language']?.toLowerCase().replace(/-\w+/g, '') ?? '';
  return negotiate(primaryTags, [...LANGUAGES]) ?? DEFAULT_LANGUAGE;
}
