import type { ReactNode } from 'react';
import { CoachLists } from '@/components/coach/CoachLists';
import { TabPage } from '@/components/navigation/TabPage';

export default function CoachTab(): ReactNode {
  return (
    <TabPage title="Coach">
      <CoachLists />
    </TabPage>
  );
}
