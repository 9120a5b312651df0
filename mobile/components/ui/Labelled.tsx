import type { ReactNode } from 'react';
import { Column } from './Layout';
import { Txt } from './Txt';

interface LabelledProps {
  label?: string;
  hint?: string;
  error?: string;
  flex?: number;
  children: ReactNode;
}

/** A caption above a control, and its hint or its error beneath. */
export function Labelled({ label, hint, error, flex, children }: LabelledProps): ReactNode {
  return (
    <Column gap="xs" style={flex !== undefined && { flex, minWidth: 0 }}>
      {label !== undefined && <Txt variant="caption">{label}</Txt>}
      {children}
      {error !== undefined && (
        <Txt variant="label" tone="error" role="alert">
          {error}
        </Txt>
      )}
      {error === undefined && hint !== undefined && <Txt variant="caption">{hint}</Txt>}
    </Column>
  );
}
