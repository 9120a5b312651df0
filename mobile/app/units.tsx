import type { ReactNode } from 'react';
import { Sheet } from '@/components/navigation/Sheet';
import { UnitsHelp } from '@/components/settings/UnitsHelp';

export default function UnitsRoute(): ReactNode {
  return (
    <Sheet title="Units help">
      <UnitsHelp />
    </Sheet>
  );
}
