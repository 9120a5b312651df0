import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';

/** The two ways to enter many duties at once. */
export function RosterLinks({ onOpen }: { onOpen(route: Href): void }): ReactNode {
  return (
    <Inline wrap>
      <Button
        kind="partner"
        icon="download-outline"
        label="Import roster"
        style={styles.link}
        onPress={() => onOpen('/import-roster')}
      />
      <Button
        kind="partner"
        icon="repeat-outline"
        label="Repeating rota"
        style={styles.link}
        onPress={() => onOpen('/rota')}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1, paddingHorizontal: 6 } });
