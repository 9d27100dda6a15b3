import { use } from 'react';
import { I18nContext } from 'react-i18next';
import type { Problem } from '@/domain/problems';
import { RuleError } from '@/domain/rules/rule-error';
import { ApiError } from '@/services/api/api-error';

const DESCRIBED_API_CODES = [
  'email_taken',
  'forbidden',
  'invalid_code',
  'invalid_credentials',
  'not_authorized',
  'too_many_requests',
  'wrong_password',
] as const;

type ErrorText = {
  readonly describeProblems: (problems: readonly Problem[]) => string;
  readonly describeError: (error: unknown) => string;
};

/** Puts rule problems and thrown errors into the user's words. */
export function useErrorText(): ErrorText {
  // Every control calls this hook, and `useTranslation` copies the i18n instance on each mount.
  const { i18n } = use(I18nContext);

  function describeProblems(problems: readonly Problem[]): string {
    const messages = problems.map(({ code, params }) => i18n.t(`rules:${code}`, { ...params }));
    return [...new Set(messages)].join(' ');
  }

  function describeError(error: unknown): string {
    if (error instanceof RuleError) {
      return describeProblems(error.problems);
    }
    if (!(error instanceof ApiError)) {
      return i18n.t('errors.unexpected');
    }
    if (error.kind === 'unreachable') {
      return i18n.t('errors.unreachable');
    }
    return i18n.t(`errors.${DESCRIBED_API_CODES.find((code) => code === error.code) ?? 'server'}`);
  }

  return { describeProblems, describeError };
}
