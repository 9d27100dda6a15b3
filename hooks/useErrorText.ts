import { useTranslation } from 'react-i18next';
import type { Problem } from '@/domain/problems';
import { RuleError } from '@/domain/rules/rule-error';
import { ApiError } from '@/services/api/api-error';

type ErrorText = {
  readonly describeProblems: (problems: readonly Problem[]) => string;
  readonly describeError: (error: unknown) => string;
};

/** Puts rule problems and thrown errors into the user's words. */
export function useErrorText(): ErrorText {
  const { t } = useTranslation(['common', 'rules']);

  function describeProblems(problems: readonly Problem[]): string {
    const messages = problems.map(({ code, params }) => t(`rules:${code}`, { ...params }));
    return [...new Set(messages)].join(' ');
  }

  function describeError(error: unknown): string {
    if (error instanceof RuleError) {
      return describeProblems(error.problems);
    }
    if (!(error instanceof ApiError)) {
      return t('errors.unexpected');
    }
    if (error.kind === 'unreachable') {
      return t('errors.unreachable');
    }
    if (error.code === 'not_authorized') {
      return t('errors.notAuthorized');
    }
    if (error.status === 403) {
      return t('rules:forbidden');
    }
    return t(error.status === 429 ? 'errors.tooManyAttempts' : 'errors.server');
  }

  return { describeProblems, describeError };
}
