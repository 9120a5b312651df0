import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Field, type FieldProps } from '@/components/ui/Field';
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

const MORE_ROWS = 20;

interface ListSectionProps<T> {
  title: string;
  /** Leaves the heading out. */
  bare?: boolean;
  items: readonly T[];
  shown: number;
  children(item: T, index: number): ReactNode;
}

/** The first few rows under a heading, and more on request. Nothing at all without rows. */
export function ListSection<T>({ title, bare, items, shown, children }: ListSectionProps<T>): ReactNode {
  const [more, setMore] = useState(0);
  if (items.length === 0) return null;
  return (
    <>
      {!bare && <ListHeading>{title}</ListHeading>}
      {items.slice(0, shown + more).map(children)}
      {items.length > shown + more && (
        <Button
          kind="link"
          label="Show more"
          spoken={`Show more: ${title}`}
          onPress={() => setMore(more + MORE_ROWS)}
        />
      )}
    </>
  );
}

const DOUBLE_TAP_MS = 500;

/** Logs its row at once, as it stands. The list may stay open, so the button sits out a double tap itself. */
export function AddNowButton({ label, onPress }: { label: string; onPress: PressHandler }): ReactNode {
  const press = (): Promise<unknown> =>
    Promise.all([onPress(), new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]);
  return <IconButton key={label} icon="add-circle" size={34} label={label} onPress={press} />;
}

export function SearchBox(box: FieldProps): ReactNode {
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
          <Icon name="search" tone="accent" />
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
