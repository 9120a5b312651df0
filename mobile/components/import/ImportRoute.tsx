import type { ReactNode } from 'react';
import { Sheet } from '@/components/navigation/Sheet';
import { Spinner } from '@/components/ui/Notice';
import { useLazyModule } from '@/utils/lazyModule';
import { lazyFiles } from './lazyFiles';

interface ImportRouteProps {
  screen: 'ImportRoster' | 'ImportWeights';
  title: string;
}

export function ImportRoute({ screen, title }: ImportRouteProps): ReactNode {
  const Screen = useLazyModule(lazyFiles)?.[screen];
  if (Screen) return <Screen title={title} />;
  return (
    <Sheet title={title}>
      <Spinner />
    </Sheet>
  );
}
