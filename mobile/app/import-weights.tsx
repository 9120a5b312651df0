import type { ReactNode } from 'react';
import { ImportRoute } from '@/components/import/ImportRoute';

export default function ImportWeightsRoute(): ReactNode {
  return <ImportRoute screen="ImportWeights" title="Import weights" />;
}
