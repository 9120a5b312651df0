import type { ReactNode } from 'react';
import { TabbedScreens } from '@/components/navigation/navigators';
import { TAB_SCREENS } from '@/components/navigation/routes';
import { useSession } from '@/context/SessionContext';

export default function TabFrame(): ReactNode {
  const { role } = useSession();
  const groups = [
    { open: role === 'driver', names: TAB_SCREENS.driver },
    { open: role === 'editor', names: TAB_SCREENS.editor },
    { open: true, names: TAB_SCREENS.anyone },
  ];
  return <TabbedScreens groups={groups} />;
}
