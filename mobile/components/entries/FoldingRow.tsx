import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Fill } from '@/components/ui/Layout';
import { Touch, type PressHandler } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';

interface FoldingRowProps {
  title: string;
  /** What it holds, in a few words. Left out while it holds nothing, and cannot be opened. */
  summary?: string;
  /** A hairline above, for every row but the first. */
  divided: boolean;
  startsOpen?: boolean;
  /** A control before the add button. */
  action?: ReactNode;
  onAdd: PressHandler;
  /** Shows whether the card is open or not. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A day's entries of one kind, folded to one line. */
export function FoldingRow(props: FoldingRowProps): ReactNode {
  const { title, summary, divided, startsOpen = false, action, onAdd, footer, children } = props;
  const styles = useStyles();
  const [open, setOpen] = useState(startsOpen);
  const titles = (
    <Fill style={styles.titles}>
      <Txt variant="strong">{title}</Txt>
      {summary !== undefined && <Txt variant="caption">{summary}</Txt>}
    </Fill>
  );
  return (
    <View style={divided && styles.divided} testID={`${title.toLowerCase()}-card`}>
      <View style={styles.header}>
        {summary === undefined ? (
          <View style={styles.handle}>{titles}</View>
        ) : (
          <Touch
            aria-label={`${title}, ${summary}`}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
            style={styles.handle}
          >
            {titles}
            <Icon name={open ? 'chevron-up' : 'chevron-down'} />
          </Touch>
        )}
        {action}
        <IconButton icon="add-circle-outline" size={30} label={`Add to ${title}`} onPress={onAdd} />
      </View>
      {open && summary !== undefined && children}
      {footer}
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  divided: { borderTopWidth: 1, borderTopColor: palette.outline },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  handle: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md, paddingRight: 14 },
  titles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
}));
