import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fill } from '@/components/ui/Layout';
import { Touch, type PressHandler } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';

interface FoldingCardProps {
  title: string;
  /** What it holds, in a few words. Left out while it holds nothing, and cannot be opened. */
  summary?: string;
  startsOpen?: boolean;
  /** A control before the add button. */
  action?: ReactNode;
  onAdd: PressHandler;
  /** Shows whether the card is open or not. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A day's entries of one kind, folded to one line. */
export function FoldingCard(props: FoldingCardProps): ReactNode {
  const { title, summary, startsOpen = false, action, onAdd, footer, children } = props;
  const [open, setOpen] = useState(startsOpen);
  const titles = (
    <Fill style={styles.titles}>
      <Txt variant="strong">{title}</Txt>
      {summary !== undefined && <Txt variant="caption">{summary}</Txt>}
    </Fill>
  );
  return (
    <Card flush testID={`${title.toLowerCase()}-card`}>
      <View style={styles.header}>
        {summary === undefined ? (
          <View style={[styles.handle, styles.withoutChevron]}>{titles}</View>
        ) : (
          <Touch
            aria-label={`${title}, ${summary}`}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
            style={styles.handle}
          >
            <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={CHEVRON} />
            {titles}
          </Touch>
        )}
        {action}
        <IconButton icon="add-circle-outline" size={30} label={`Add to ${title}`} onPress={onAdd} />
      </View>
      {open && summary !== undefined && children}
      {footer}
    </Card>
  );
}

const CHEVRON = 18;

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  handle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 12 },
  withoutChevron: { marginLeft: CHEVRON + 6 },
  titles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
});
