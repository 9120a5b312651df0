import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyNote } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { AppearanceProvider } from '@/context/AppearanceContext';
import { restartApp } from '@/services/restart';
import { Page } from './Page';

/** Stands in for the whole app after an error in drawing, which would otherwise close it. */
export function CrashScreen({ error }: ErrorBoundaryProps): ReactNode {
  return (
    <AppearanceProvider>
      <Page footer={<Button label="Restart" onPress={restartApp} />}>
        <EmptyNote
          icon="alert-circle-outline"
          title="Something went wrong"
          text="Everything that you saved is still there."
        />
        <Txt variant="caption" centered selectable>
          {error.message}
        </Txt>
      </Page>
    </AppearanceProvider>
  );
}
