import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Banner } from '@/components/ui/Notice';
import type { ServerCall } from './useServerCall';

interface Props {
  call: Pick<ServerCall<string>, 'busy' | 'problem'>;
  label: string;
  onPress(): Promise<void>;
}

/** A form's main button, under the reason why its last call failed. */
export function ServerCallButton({ call, ...button }: Props): ReactNode {
  return (
    <>
      {call.problem !== undefined && <Banner tone="error" text={call.problem} />}
      <Button busy={call.busy} {...button} />
    </>
  );
}
