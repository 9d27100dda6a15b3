import { formatProblems, type Problem } from '@/domain/problems';
import type { RejectionReason } from '@/domain/sync/protocol';

/** A rule's refusal of a write. */
export class RuleError extends Error {
  constructor(
    readonly reason: RejectionReason | 'conflict',
    readonly problems: readonly Problem[],
    /** The id of the record that the result shows as `server`. */
    readonly existingId?: string,
  ) {
    super(formatProblems(problems));
    this.name = 'RuleError';
  }
}

export function assertNoProblems(problems: readonly Problem[]): void {
  if (problems.length > 0) {
    throw new RuleError('invalid', problems);
  }
}

export function assertValid(condition: boolean, problem: Problem): asserts condition {
  if (!condition) {
    throw new RuleError('invalid', [problem]);
  }
}
