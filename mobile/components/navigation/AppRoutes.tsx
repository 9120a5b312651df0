import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NotificationKeeper } from '@/components/settings/NotificationKeeper';
import { DialogView } from '@/components/ui/DialogView';
import { ToastView } from '@/components/ui/ToastView';
import { usePalette } from '@/context/AppearanceContext';
import { useSession } from '@/context/SessionContext';
import { SCENES } from './scenes';

/** Every route, under who may open it. The first one allowed is where a user lands. */
export function AppRoutes(): ReactNode {
  const { page, scheme } = usePalette();
  const { status, role, needsOnboarding } = useSession();
  const signedIn = status === 'signedIn';
  const settledIn = signedIn && !needsOnboarding;
  const groups = [
    { open: settledIn, names: ['(tabs)', 'read', 'exercise', 'breathe', 'appearance', 'units'] },
    {
      open: settledIn && role === 'driver',
      names: [
        'add-food',
        'edit-food',
        'own-food',
        'add-activity',
        'add-weight',
        'weight',
        'add-block',
        'shifts',
        'my-profile',
      ],
    },
    { open: settledIn && role === 'editor', names: ['edit-content'] },
    { open: signedIn && needsOnboarding, names: ['onboarding'] },
    { open: signedIn, names: ['not-saved', 'delete-account'] },
    { open: !signedIn, names: ['sign-in', 'reset-password'] },
  ];
  return (
    <View style={{ flex: 1, backgroundColor: page }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {status !== 'starting' && (
        <Stack
          screenLayout={SCENES.layout}
          screenOptions={{
            headerShown: false,
            presentation: SCENES.presentation,
            contentStyle: { backgroundColor: page },
          }}
        >
          {groups.map(({ open, names }) => (
            <Stack.Protected key={names[0]} guard={open}>
              {names.map((name) => (
                <Stack.Screen key={name} name={name} />
              ))}
            </Stack.Protected>
          ))}
        </Stack>
      )}
      {signedIn && <NotificationKeeper />}
      <ToastView />
      <DialogView />
    </View>
  );
}
