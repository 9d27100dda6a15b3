import type { MessageParams } from '@/domain/interpolate-message';
import {
  buildFileProblem,
  type ImportProblem,
  type ImportProblemCode,
} from '@/domain/imports/problems';

/** A file that cannot be read. The client receives it as a problem in a 200 reply. */
export class ImportFileError extends Error {
  readonly problem: ImportProblem;

  constructor(code: ImportProblemCode, params?: MessageParams) {
    const problem = buildFileProblem(code, params);
    super(problem.message);
    this.name = 'ImportFileError';
    this.problem = problem;
  }
}
