import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Notice';

export function UncomparedNote(): ReactNode {
  return (
    <Banner
      tone="caution"
      icon="cloud-offline-outline"
      text="Some of these months are not on this device, so their duties stay as they are. A new one that clashes will wait under “Not saved”."
    />
  );
}
