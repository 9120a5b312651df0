import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Banner } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import type { Tone } from '@/constants/palette';

export interface Finding {
  title: string;
  figure: string;
  tone?: Tone;
  /** What the figure rests on. */
  basis: string;
  warning?: string;
  advice?: string;
}

export function FindingCard({ finding, children }: { finding: Finding; children?: ReactNode }): ReactNode {
  const { title, figure, tone, basis, warning, advice } = finding;
  return (
    <Card eyebrow={title} testID={title}>
      <Column gap="xs">
        <Txt variant="sheetTitle" tone={tone}>
          {figure}
        </Txt>
        <Txt variant="caption">{basis}</Txt>
      </Column>
      {children}
      {warning !== undefined && <Banner tone="caution" text={warning} />}
      {advice !== undefined && <Txt>{advice}</Txt>}
    </Card>
  );
}
