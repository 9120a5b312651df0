import { useState } from 'react';
import { ApiFailure } from '@/sync/api/failure';

export interface ServerCall<Field extends string> {
  busy: boolean;
  /** Why it failed, where no field of the form is at fault. */
  problem: string | undefined;
  errorAt(field: Field): string | undefined;
  /** Does nothing while a call is under way, since the keyboard's key and the button can both start one. */
  run(call: () => Promise<unknown>): Promise<void>;
  clear(): void;
}

/** The state of a form that needs the network: waiting, and the reason it was refused. */
export function useServerCall<Field extends string>(fields: readonly Field[]): ServerCall<Field> {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Error | null>(null);
  const faulty = fields.find((field) => failure instanceof ApiFailure && failure.field === field);
  return {
    busy,
    problem: faulty ? undefined : failure?.message,
    errorAt: (field) => (field === faulty ? failure?.message : undefined),
    async run(call) {
      if (busy) return;
      setBusy(true);
      setFailure(null);
      await call().catch(setFailure);
      setBusy(false);
    },
    clear: () => setFailure(null),
  };
}
