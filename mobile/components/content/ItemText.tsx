import { hasText } from '@driver-health/core/content/copies';
import type { Content } from '@driver-health/core/records';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyNote, Spinner } from '@/components/ui/Notice';
import { Body } from './Body';
import { useText } from './useText';

export function ItemText({ item }: { item: Content }): ReactNode {
  const { failed, retry } = useText(item);
  if (hasText(item)) return <Body markdown={item.body} />;
  if (!failed) return <Spinner />;
  return (
    <Card>
      <EmptyNote
        icon="cloud-offline-outline"
        title="Not on this device"
        text="This text loads when you have signal."
      >
        <Button kind="link" label="Try again" onPress={retry} />
      </EmptyNote>
    </Card>
  );
}
