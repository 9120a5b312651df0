import type { Content } from '@driver-health/core/records';
import type { ComponentProps, ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';

interface ItemCardProps {
  heading: string;
  items: readonly Content[];
  rowOf(item: Content): Partial<ComponentProps<typeof Row>>;
  children?: ReactNode;
}

/** A headed card with a row per item; nothing when there are no items. */
export function ItemCard({ heading, items, rowOf, children }: ItemCardProps): ReactNode {
  if (items.length === 0) return null;
  return (
    <Card flush eyebrow={heading}>
      {items.map((item, index) => (
        <Row key={item.id} title={item.title} chevron divided={index > 0} {...rowOf(item)} />
      ))}
      {children}
    </Card>
  );
}
