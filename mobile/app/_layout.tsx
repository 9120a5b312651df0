import type { ReactNode } from 'react';
import { AppRoutes } from '@/components/navigation/AppRoutes';
import { AppearanceProvider } from '@/context/AppearanceContext';
import { DialogProvider } from '@/context/DialogContext';
import { SessionProvider } from '@/context/SessionContext';
import { ToasterProvider } from '@/context/ToasterContext';
import { useAppFonts } from '@/utils/useAppFonts';

export default function AppFrame(): ReactNode {
  const fontsReady = useAppFonts();
  return (
    <AppearanceProvider>
      <ToasterProvider>
        <DialogProvider>
          <SessionProvider>{fontsReady && <AppRoutes />}</SessionProvider>
        </DialogProvider>
      </ToasterProvider>
    </AppearanceProvider>
  );
}
