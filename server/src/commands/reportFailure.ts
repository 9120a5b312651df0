import { OperatorError } from '../operatorError';

/** One line for what the operator can mend. Anything else is a bug, and keeps its stack. */
export function reportFailure(error: unknown): void {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
