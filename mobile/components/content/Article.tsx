import type { Content } from '@driver-health/core/records';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { ItemText } from './ItemText';
import { Picture } from './Picture';

export function Article({ item, caption }: { item: Content; caption?: string }): ReactNode {
  return (
    // Taking the focus lets a keyboard scroll a text that has no link in it.
    <Column gap="md" role="article" tabIndex={0}>
      <Picture path={item.imageUrl} />
      <Column gap="xs">
        <Txt variant="title" role="heading" aria-level={2}>
          {item.title}
        </Txt>
        {caption !== undefined && <Txt variant="caption">{caption}</Txt>}
      </Column>
      <ItemText item={item} />
    </Column>
  );
}
