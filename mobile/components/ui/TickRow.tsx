import type { ComponentProps, ReactNode } from 'react';
import { Row } from './Row';
import { Touch } from './Touch';

interface TickRowProps extends Pick<
  ComponentProps<typeof Row>,
  'title' | 'detail' | 'value' | 'valueTone' | 'divided'
> {
  ticked: boolean;
  onChange(ticked: boolean): void;
}

/** The whole row is the tick box. */
export function TickRow({ ticked, onChange, ...row }: TickRowProps): ReactNode {
  return (
    <Touch
      role="checkbox"
      aria-checked={ticked}
      aria-label={[row.title, row.detail, row.value].filter(Boolean).join(', ')}
      onPress={() => onChange(!ticked)}
    >
      <Row {...row} icon={ticked ? 'checkbox' : 'square-outline'} iconTone={ticked ? 'accent' : 'quiet'} />
    </Touch>
  );
}
