import type { RosterSkip } from '@driver-health/core/roster/roster';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Sheet } from '@/components/navigation/Sheet';
import { dotted } from '@/components/shifts/blockLooks';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { SPACE } from '@/constants/metrics';
import { dateText } from '@/utils/format';

export interface PreviewStep {
  title: string;
  onBack(): void;
  onChooseColumns?(): void;
}

interface PreviewProps<T> extends PreviewStep {
  /** What the items are, such as "Duties". */
  label: string;
  items: readonly T[];
  renderItem(item: T): ReactElement;
  skipped: readonly RosterSkip[];
  /** Stands above the items. */
  children: ReactNode;
  footer: ReactNode;
}

export const FULL_DATE = 'EEE d MMM yyyy';

function SkippedRow({ text, line, date, reason }: RosterSkip): ReactNode {
  const place = line === undefined ? date && dateText(date, FULL_DATE) : `Line ${line}`;
  const quoted = text.length > 80 ? `${text.slice(0, 80)}…` : text;
  return <Row divided title={reason} detail={dotted(place, quoted)} />;
}

/** All that was read and all that was skipped. Only the rows near the screen are drawn. */
export function Preview<T>({
  label,
  items,
  renderItem,
  skipped,
  children,
  onChooseColumns,
  ...sheet
}: PreviewProps<T>): ReactNode {
  const [view, setView] = useState<'read' | 'skipped'>('read');
  const showsSkipped = view === 'skipped' && skipped.length > 0;
  const header = (
    <Column gap="md" style={{ padding: SPACE.md }}>
      {skipped.length > 0 && (
        <Segmented<typeof view>
          label="Show"
          options={[
            { value: 'read', label: `${label} (${items.length})` },
            { value: 'skipped', label: `Skipped (${skipped.length})` },
          ]}
          value={view}
          onChange={setView}
        />
      )}
      {!showsSkipped && children}
    </Column>
  );
  const columns = onChooseColumns && (
    <Button kind="link" label="Columns" spoken="Choose other columns" onPress={onChooseColumns} />
  );
  return (
    <Sheet {...sheet} scrolls={false} action={columns}>
      <FlatList<unknown>
        tabIndex={0}
        windowSize={7}
        ListHeaderComponent={header}
        data={showsSkipped ? skipped : items}
        keyExtractor={(_, index) => `${showsSkipped}-${index}`}
        renderItem={({ index }) =>
          showsSkipped ? <SkippedRow {...skipped[index]!} /> : renderItem(items[index]!)
        }
      />
    </Sheet>
  );
}
