import type { ReactNode } from 'react';
import { Linking, Text } from 'react-native';
import { useToaster } from '@/context/ToasterContext';

export function OutsideLink({ href, children }: { href: string; children: ReactNode }): ReactNode {
  const { show } = useToaster();
  const open = (): Promise<unknown> =>
    Linking.openURL(href).catch(() => show({ tone: 'error', text: `No app on this phone opens ${href}` }));
  return (
    <Text role="link" onPress={open}>
      {children}
    </Text>
  );
}
