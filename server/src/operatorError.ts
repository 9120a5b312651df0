/** A fault that whoever runs the server can mend. The command prints its message as one line, with no stack. */
export class OperatorError extends Error {}

/** The code that Node and both database drivers put on their errors. */
export function errorCode(error: unknown): string | undefined {
  const code = (error as { code?: unknown } | null)?.code;
  return typeof code === 'string' ? code : undefined;
}

/** Node reports a host that refused on all its addresses with a code but no message. */
export function reasonOf(error: unknown): string {
  return (error instanceof Error && error.message) || errorCode(error) || String(error);
}
