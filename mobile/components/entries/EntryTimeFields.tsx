import { clockOf } from '@driver-health/core/time/instants';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ClockField } from '@/components/ui/ClockField';
import { DateStrip } from '@/components/ui/DateStrip';
import { Column } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { dateText } from '@/utils/format';
import type { EntryTime } from './useEntryTime';

export function EntryTimeFields({ time, tried }: { time: EntryTime; tried: boolean }): ReactNode {
  const [left, setLeft] = useState(false);
  const at = time.instant.value;
  return (
    <Column>
      <ClockField
        label="Time"
        value={time.clockText}
        onChangeText={time.setClockText}
        onBlur={() => setLeft(true)}
        error={tried || left ? time.instant.error : undefined}
      />
      <DateStrip
        value={time.choice.day ?? time.day}
        today={time.today}
        max={time.today}
        onChange={time.setDay}
      />
      {at && time.date !== time.day && (
        <Txt variant="caption" centered>
          {`${dateText(time.date)}, ${clockOf(at)} counts to ${dateText(time.day, 'EEEE')}.`}
        </Txt>
      )}
    </Column>
  );
}

/** Says when a one-tap entry will be logged, and opens into the fields that change it. */
export function EntryTimeLine({ time }: { time: EntryTime }): ReactNode {
  const [open, setOpen] = useState(false);
  if (open || time.instant.error !== undefined) return <EntryTimeFields time={time} tried={!open} />;
  const text = `${dateText(time.date)}, ${clockOf(time.instant.value)}`;
  return (
    <Button
      kind="link"
      icon="time-outline"
      label={text}
      spoken={`${text}. Change time`}
      onPress={() => setOpen(true)}
    />
  );
}
