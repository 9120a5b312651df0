import { BLOCK_KINDS } from '@driver-health/core/choices';
import type { TimeBlock } from '@driver-health/core/records';
import { entriesOfKind } from '@driver-health/core/shifts/blockPatterns';
import type { Span } from '@driver-health/core/shifts/blocks';
import { segmentOn } from '@driver-health/core/shifts/blockWeek';
import { extentOf, inTimeOrder } from '@driver-health/core/shifts/duties';
import { datesIn, type DateRange, type PlainDate } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Fill, Inline } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { SHADOW, SPACE } from '@/constants/metrics';
import { dateText } from '@/utils/format';
import { EntryRow } from './EntryRow';

interface WeekListProps {
  week: DateRange;
  timeBlocks: readonly TimeBlock[];
  today: PlainDate;
  /** False while the week is not on the device, when a day without entries is not known to be empty. */
  complete: boolean;
}

/** A card per day, with the entries that start on it. */
export function WeekList({ week, timeBlocks, today, complete }: WeekListProps): ReactNode {
  const router = useRouter();
  const entries = inTimeOrder(
    BLOCK_KINDS.flatMap((kind) => entriesOfKind(timeBlocks, kind)).map((parts) => ({
      ...extentOf(parts),
      parts,
    })),
  );
  return (
    <Column>
      {datesIn(week).map((date) => {
        // Monday's strip shows the rest of Sunday night, so its card lists that too.
        const isCarriedOver = (entry: Span): boolean =>
          date === week.from && dateOf(entry.start) < date && segmentOn(date, entry) !== null;
        const ofDay = entries.filter((entry) => dateOf(entry.start) === date || isCarriedOver(entry));
        if (!complete && ofDay.length === 0) return null;
        return (
          <Card key={date} flush style={styles.day}>
            <Inline style={styles.header}>
              <Fill>
                <Txt variant="strong" role="heading" aria-level={2}>
                  {date === today ? `Today, ${dateText(date)}` : dateText(date, 'EEEE d MMM')}
                </Txt>
              </Fill>
              <Button
                kind="link"
                icon="add"
                label="Shift"
                spoken={`Add a shift on ${dateText(date)}`}
                onPress={() =>
                  router.push({ pathname: '/add-block', params: { kind: 'work', date, exact: 'yes' } })
                }
              />
            </Inline>
            {ofDay.map((entry) => (
              <EntryRow
                key={entry.parts[0]!.id}
                parts={entry.parts}
                note={isCarriedOver(entry) ? 'counts in the week before' : undefined}
                onOpen={router.push}
              />
            ))}
          </Card>
        );
      })}
      {complete && (
        <Txt variant="caption" centered>
          A shift or a sleep counts whole in the week in which it starts.
        </Txt>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { boxShadow: SHADOW.soft },
  header: { paddingLeft: SPACE.md, paddingRight: SPACE.xs },
});
