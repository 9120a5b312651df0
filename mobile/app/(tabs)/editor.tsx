import type { ReactNode } from 'react';
import { EditorLists } from '@/components/editor/EditorLists';
import { TabPage } from '@/components/navigation/TabPage';

export default function EditorTab(): ReactNode {
  return (
    <TabPage title="Editor">
      <EditorLists />
    </TabPage>
  );
}
