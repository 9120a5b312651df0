import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { FloatingTabs } from '@/components/navigation/FloatingTabs';
import { SCENES } from '@/components/navigation/scenes';
import { usePalette } from '@/context/AppearanceContext';
import { useSession } from '@/context/SessionContext';

export default function TabFrame(): ReactNode {
  const { role } = useSession();
  const { page } = usePalette();
  return (
    <Tabs
      tabBar={(bar) => <FloatingTabs {...bar} />}
      screenLayout={SCENES.layout}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: page } }}
    >
      <Tabs.Protected guard={role === 'driver'}>
        <Tabs.Screen name="index" />
        <Tabs.Screen name="progress" />
      </Tabs.Protected>
      <Tabs.Protected guard={role === 'editor'}>
        <Tabs.Screen name="editor" />
      </Tabs.Protected>
      <Tabs.Screen name="coach" />
      <Tabs.Screen name="company" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
