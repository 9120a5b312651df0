import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import type { PressHandler } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';

export function ListHeading({ children }: { children: string }): ReactNode {
  return (
    <Txt variant="eyebrow" role="heading" aria-level={2} style={styles.heading}>
      {children}
    </Txt>
  );
}

const DOUBLE_TAP_MS = 500;

/** Logs its row at once, as it stands. The list may stay open, so the button sits out a double tap itself. */
export function AddNowButton({ label, onPress }: { label: string; onPress: PressHandler }): ReactNode {
  const press = (): Promise<unknown> =>
    Promise.all([onPress(), new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]);
  return <IconButton key={label} icon="add-circle" size={34} label={label} onPress={press} />;
}

interface SearchBoxProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchBox(box: SearchBoxProps): ReactNode {
  return (
    <Field
      bare
      placeholder={box.label}
      inputMode="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      leading={
        <View style={styles.lens}>
          <Icon name="search" />
        </View>
      }
      trailing={
        box.value !== '' && (
          <IconButton
            icon="close-circle"
            tone="quiet"
            label="Clear search"
            onPress={() => box.onChangeText('')}
          />
        )
      }
      {...box}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  lens: { paddingLeft: 12 },
});
