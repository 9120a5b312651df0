import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Banner } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';

export interface Finding {
  title: string;
  figure: string;
  /** What the figure rests on. */
  basis: string;
  warning?: string;
  advice?: string;
}

export function FindingCard({ finding, children }: { finding: Finding; children?: ReactNode }): ReactNode {
  const { title, figure, basis, warning, advice } = finding;
  return (
    <Card eyebrow={title} testID={title}>
      <Column gap="xs">
        <Txt variant="sheetTitle">{figure}</Txt>
        <Txt variant="caption">{basis}</Txt>
      </Column>
      {warning !== undefined && <Banner tone="caution" text={warning} />}
      {children}
      {advice !== undefined && <Txt>{advice}</Txt>}
    </Card>
  );
}
