import type { ReactNode } from 'react';
import { SettingsList } from '@/components/settings/SettingsList';
import { TabPage } from '@/components/navigation/TabPage';

export default function SettingsTab(): ReactNode {
  return (
    <TabPage title="Settings">
      <SettingsList />
    </TabPage>
  );
}
