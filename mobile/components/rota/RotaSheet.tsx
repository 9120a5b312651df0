import type { Rota, RotaDay } from '@driver-health/core/roster/records';
import { DAY_OFF, dutyKey, MAX_DAYS_AHEAD, possibleStart } from '@driver-health/core/roster/rota';
import { plusDays, type PlainDate } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/navigation/Sheet';
import { Chip } from '@/components/ui/Chip';
import { DateStrip } from '@/components/ui/DateStrip';
import { Field } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { Inline } from '@/components/ui/Layout';
import { Spinner } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { useLoadStatus, useRecords } from '@/context/DiaryContext';
import { dateText } from '@/utils/format';
import { useNow } from '@/utils/useNow';
import { CycleGrid, rotaTimesText } from './CycleGrid';
import { RotaDutyForm } from './RotaDutyForm';
import { RotaFooter } from './RotaFooter';
import { PERIODS, useRotaDraft } from './useRotaDraft';

const TITLE = 'Repeating rota';
const LONG_DATE = 'd MMMM yyyy';

function RotaForm({ rotas, date }: { rotas: readonly Rota[]; date: PlainDate | undefined }): ReactNode {
  const now = useNow();
  const today = dateOf(now);
  const running = rotas.filter(({ until }) => until > today).at(-1);
  const draft = useRotaDraft(running, date, today);
  const { cycle, duties } = draft;
  /** What a tap on a day puts there. */
  const [brush, setBrush] = useState(duties[0]);
  const [editing, setEditing] = useState<{ duty?: RotaDay } | null>(null);
  const isBrush = (day: RotaDay): boolean => brush !== undefined && dutyKey(day) === dutyKey(brush);

  if (editing) {
    const keep = (duty: RotaDay): void => {
      draft.putDuty(duty, editing.duty);
      setBrush(duty);
      setEditing(null);
    };
    return <RotaDutyForm duty={editing.duty} now={now} onDone={keep} onBack={() => setEditing(null)} />;
  }

  const paint = (index: number): void =>
    brush ? draft.setDay(index, isBrush(cycle.days[index]!) ? DAY_OFF : brush) : setEditing({});
  return (
    <Sheet
      title={TITLE}
      unsaved={draft.changed}
      footer={<RotaFooter rotas={rotas} cycle={cycle} error={draft.length.error} now={now} />}
    >
      <Labelled
        label={running ? 'Change or end it from' : 'The cycle starts on'}
        hint={
          running &&
          `It is filled in until ${dateText(running.until, LONG_DATE)}. For a swap or a sick day, edit that day in the week.`
        }
      >
        <DateStrip
          value={cycle.from}
          today={today}
          max={plusDays(today, MAX_DAYS_AHEAD)}
          onChange={(from) => draft.setFrom(possibleStart(from, today))}
        />
      </Labelled>
      <Field numeric label="It repeats every" unit="days" inputMode="numeric" {...draft.length} />
      <Labelled label={brush ? 'Choose a duty, then tap its days' : 'Add a duty, then tap its days'}>
        <Inline wrap align="stretch">
          {duties.map((duty) => (
            <Chip
              key={dutyKey(duty)}
              label={duty.name ?? rotaTimesText(duty)}
              detail={duty.name ? rotaTimesText(duty) : undefined}
              selected={isBrush(duty)}
              onPress={() => setBrush(duty)}
            />
          ))}
          <Chip icon="add" label="Add a duty" onPress={() => setEditing({})} />
          {brush && (
            <Chip
              icon="create-outline"
              label="Edit"
              spoken="Edit the chosen duty"
              onPress={() => setEditing({ duty: brush })}
            />
          )}
        </Inline>
      </Labelled>
      <CycleGrid cycle={cycle} onPress={paint} />
      <Segmented
        captioned
        label="Fill in for"
        hint={`Until ${dateText(cycle.until, LONG_DATE)}`}
        options={PERIODS}
        value={draft.period}
        onChange={draft.setPeriod}
      />
    </Sheet>
  );
}

export function RotaSheet({ date }: { date: PlainDate | undefined }): ReactNode {
  const rotas = useRecords('rotas');
  const isLoading = useLoadStatus('rotas') === 'loading';
  return isLoading ? (
    <Sheet title={TITLE}>
      <Spinner />
    </Sheet>
  ) : (
    <RotaForm rotas={rotas} date={date} />
  );
}
