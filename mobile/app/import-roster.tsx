import type { ReactNode } from 'react';
import { ImportRoute } from '@/components/import/ImportRoute';

export default function ImportRosterRoute(): ReactNode {
  return <ImportRoute screen="ImportRoster" title="Import roster" />;
}
