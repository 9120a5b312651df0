import { lazy, Suspense, type ReactNode } from 'react';
import { Spinner } from '@/components/ui/Notice';

// Several routes show Markdown. Imported directly, its parser would be bundled into the first screen.
const MarkdownText = lazy(() => import('./MarkdownText'));

export function Body({ markdown }: { markdown: string }): ReactNode {
  return (
    <Suspense fallback={<Spinner />}>
      <MarkdownText markdown={markdown} />
    </Suspense>
  );
}
