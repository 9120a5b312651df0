import type { ReactNode } from 'react';
import { Sheet } from '@/components/navigation/Sheet';
import { AccentDiscs, SchemeTiles } from '@/components/settings/AppearancePickers';

export default function AppearanceRoute(): ReactNode {
  return (
    <Sheet title="Appearance">
      <SchemeTiles />
      <AccentDiscs />
    </Sheet>
  );
}
