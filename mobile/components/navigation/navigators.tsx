import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { usePalette } from '@/context/AppearanceContext';
import { FloatingTabs } from './FloatingTabs';
import { guardedScreens, type NavigatorProps } from './guardedScreens';

export function StackedScreens({ groups }: NavigatorProps): ReactNode {
  const contentStyle = { backgroundColor: usePalette().page };
  return (
    // From iOS 26 a drag anywhere would go back, on the weight dial too.
    <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, contentStyle }}>
      {guardedScreens(Stack, groups)}
    </Stack>
  );
}

export function TabbedScreens({ groups }: NavigatorProps): ReactNode {
  const sceneStyle = { backgroundColor: usePalette().page };
  return (
    <Tabs tabBar={(bar) => <FloatingTabs {...bar} />} screenOptions={{ headerShown: false, sceneStyle }}>
      {guardedScreens(Tabs, groups)}
    </Tabs>
  );
}
