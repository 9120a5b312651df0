import type { DutyChange } from '@driver-health/core/roster/plan';
import { totalMinutes } from '@driver-health/core/shifts/blockWeek';
import type { Strain } from '@driver-health/core/shifts/strain';
import { dateOf } from '@driver-health/core/time/instants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dotted, partsText, strainText } from '@/components/shifts/blockLooks';
import { Row } from '@/components/ui/Row';
import { TickRow } from '@/components/ui/TickRow';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { dateText, durationText } from '@/utils/format';
import { FULL_DATE } from './Preview';

interface DutyChangeRowProps {
  change: DutyChange;
  strain: Strain | undefined;
  ticked: boolean;
  onChange(ticked: boolean): void;
}

const STATUS_WORDS = { new: undefined, same: 'In diary', changed: 'Change', removed: 'Remove' };

export function DutyChangeRow({ change, strain, ...tick }: DutyChangeRowProps): ReactNode {
  const {
    status,
    duty: { start, parts },
    replaced,
    overlapsSleep,
  } = change;
  const lines = [
    dotted(partsText(parts), durationText(totalMinutes(parts)), parts[0]!.name),
    ...(status === 'changed'
      ? replaced.map((old) => `Was ${dotted(partsText(old.parts), old.parts[0]!.name)}`)
      : []),
  ];
  const row = {
    divided: true,
    title: dateText(dateOf(start), FULL_DATE),
    detail: lines.join('\n'),
    value: STATUS_WORDS[status],
  };
  const stands = status === 'same' || (tick.ticked && status !== 'removed');
  const hint = dotted(overlapsSleep && 'Overlaps a logged sleep', stands && strain && strainText(strain));
  return (
    <>
      {status === 'same' ? (
        <Row {...row} icon="checkmark" iconTone="quiet" />
      ) : (
        <TickRow {...row} {...tick} valueTone="caution" />
      )}
      {hint !== '' && (
        <Txt variant="caption" tone="caution" style={styles.hint}>
          {hint}
        </Txt>
      )}
    </>
  );
}

// In line with the row's text.
const styles = StyleSheet.create({
  hint: { marginLeft: 50, marginRight: SPACE.md, marginTop: -6, marginBottom: SPACE.sm },
});
