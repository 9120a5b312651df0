import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Layout';
import { SPACE } from '@/constants/metrics';
import type { HelpingStart } from './HelpingStep';

interface OwnEntryChipsProps {
  /** What was searched for, which names the new food. */
  name: string;
  onOpen(start: HelpingStart): void;
  children?: ReactNode;
}

/** The ways to log what is in no list. */
export function OwnEntryChips({ name, onOpen, children }: OwnEntryChipsProps): ReactNode {
  return (
    <Inline wrap style={styles.margins}>
      <Chip label="Create custom food" onPress={() => onOpen({ make: 'food', name })} />
      <Chip label="Kcal only" onPress={() => onOpen({ make: 'kcal', name })} />
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({ margins: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm } });
