import { groupedByCategory } from '@driver-health/core/content/lists';
import { excerptOf } from '@driver-health/core/content/markdown';
import type { Content } from '@driver-health/core/records';
import type { ReactNode } from 'react';
import { ItemCard } from './ItemCard';
import { openReader } from './openReader';

/** A card per category, each row with the opening of its text. `rest` heads the items without one. */
export function CategoryCards({ items, rest }: { items: readonly Content[]; rest: string }): ReactNode {
  return groupedByCategory(items).map((group) => (
    <ItemCard
      key={group.category}
      heading={group.category || rest}
      items={group.items}
      rowOf={({ id, body }) => ({ detail: excerptOf(body, 80) || undefined, onPress: () => openReader(id) })}
    />
  ));
}
