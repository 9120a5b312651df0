import type { ReactNode } from 'react';
import { Spinner } from '@/components/ui/Notice';
import { lazyModule, useLazyModule } from '@/utils/lazyModule';

// Several routes show Markdown. Imported directly, its parser would be bundled into the first screen.
const MARKDOWN = lazyModule(() => import('./MarkdownText'));

export function Body({ markdown }: { markdown: string }): ReactNode {
  const MarkdownText = useLazyModule(MARKDOWN)?.MarkdownText;
  return MarkdownText ? <MarkdownText markdown={markdown} /> : <Spinner />;
}
