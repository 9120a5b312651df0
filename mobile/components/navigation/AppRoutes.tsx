import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { NotificationKeeper } from '@/components/settings/NotificationKeeper';
import { DialogView } from '@/components/ui/DialogView';
import { ToastView } from '@/components/ui/ToastView';
import { usePalette } from '@/context/AppearanceContext';
import { useDialog } from '@/context/DialogContext';
import { useSession } from '@/context/SessionContext';
import { StackedScreens } from './navigators';
import { SCREENS } from './routes';

export function AppRoutes(): ReactNode {
  const { page, scheme } = usePalette();
  const { status, role, needsOnboarding } = useSession();
  const signedIn = status === 'signedIn';
  const settledIn = signedIn && !needsOnboarding;
  // A question can name a weight, and the next person at a shared tablet must not read it.
  const { dropAll } = useDialog();
  useEffect(() => (signedIn ? dropAll : undefined), [signedIn, dropAll]);

  const groups = [
    { open: settledIn, names: ['(tabs)', ...SCREENS.settledIn] },
    { open: settledIn && role === 'driver', names: SCREENS.driver },
    { open: settledIn && role === 'editor', names: SCREENS.editor },
    { open: signedIn && needsOnboarding, names: SCREENS.newcomer },
    { open: signedIn, names: SCREENS.signedIn },
    { open: !signedIn, names: SCREENS.signedOut },
    { open: true, names: SCREENS.anyone },
  ];
  return (
    <View style={{ flex: 1, backgroundColor: page }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {status !== 'starting' && <StackedScreens groups={groups} />}
      {signedIn && <NotificationKeeper />}
      <ToastView />
      <DialogView />
    </View>
  );
}
