import type { ReactNode } from 'react';
import { AppRoutes } from '@/components/navigation/AppRoutes';
import { AppearanceProvider } from '@/context/AppearanceContext';
import { DialogProvider } from '@/context/DialogContext';
import { SessionProvider } from '@/context/SessionContext';
import { ToasterProvider } from '@/context/ToasterContext';
import { useAppFonts } from '@/utils/useAppFonts';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function AppFrame(): ReactNode {
  const fontsReady = useAppFonts();
  return (
    // In this order, the diary, the appearance and the fonts are all read at the same time.
    <ToasterProvider>
      <DialogProvider>
        <SessionProvider>
          <AppearanceProvider>{fontsReady && <AppRoutes />}</AppearanceProvider>
        </SessionProvider>
      </DialogProvider>
    </ToasterProvider>
  );
}
