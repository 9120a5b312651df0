import type { DayStanding, EnergyDay } from '@driver-health/core/rules/energyPeriod';
import type { PlainDate } from '@driver-health/core/time/dates';
import { useDeferredValue, type ReactNode } from 'react';
import { hueOfDay, VERDICT_HUES } from '@/components/charts/plotLooks';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { dayText, kcalText } from '@/utils/format';
import type { DayActions } from './useDayActions';

interface DayProps {
  day: EnergyDay;
  today: PlainDate;
  actions: DayActions;
}

/** Newest first. */
type DaysProps = Omit<DayProps, 'day'> & { days: readonly EnergyDay[] };

const ASKED_AT_ONCE = 3;
const FIRST_ROWS = 7;

const REMARKS: Partial<Record<DayStanding, string>> = {
  incomplete: 'Looks incomplete',
  leftOut: 'Left out',
  unfinished: 'Counts once it is over',
};

function IncompleteDay({ day, today, actions }: DayProps): ReactNode {
  const name = dayText(day.date, today);
  return (
    <Inline wrap gap="xs" style={{ justifyContent: 'space-between' }}>
      <Column gap="xs">
        <Txt>{name}</Txt>
        <Txt variant="caption">{kcalText(day.intake!)}</Txt>
      </Column>
      <Inline wrap gap="xs">
        <Button
          kind="partner"
          label="Fill in"
          spoken={`Fill in: ${name}`}
          onPress={() => actions.open(day)}
        />
        <Button
          kind="partner"
          label="That was all"
          spoken={`That was all: ${name}`}
          onPress={() => actions.setCounts(day, true)}
        />
      </Inline>
    </Inline>
  );
}

export function IncompleteDays({ days, ...shared }: DaysProps): ReactNode {
  const incomplete = days.filter(({ standing }) => standing === 'incomplete');
  if (incomplete.length === 0) return null;
  const more = incomplete.length - ASKED_AT_ONCE;
  return (
    <Card eyebrow="Looks incomplete" testID="Looks incomplete">
      <Txt variant="caption">Under half the target, so not counted.</Txt>
      {incomplete.slice(0, ASKED_AT_ONCE).map((day) => (
        <IncompleteDay key={day.date} day={day} {...shared} />
      ))}
      {more > 0 && <Txt variant="caption">{`And ${more} more, marked under “Day by day”.`}</Txt>}
    </Card>
  );
}

function DayRow({ day, today, actions }: DayProps): ReactNode {
  const { date, intake, expenditure, target, standing } = day;
  const name = dayText(date, today);
  const counts = standing === 'counted' || standing === 'unfinished';
  const tick = (
    <Touch
      role="checkbox"
      aria-label={`Count ${name}`}
      aria-checked={counts}
      disabled={intake === null}
      style={{ alignItems: 'center' }}
      onPress={() => actions.setCounts(day, !counts)}
    >
      <Icon name={counts ? 'checkbox-outline' : 'square-outline'} size={22} />
    </Touch>
  );
  return (
    <Row
      divided
      title={name}
      detail={[REMARKS[standing] ?? (target && `Target ${target}`), expenditure && `${expenditure} burned`]
        .filter(Boolean)
        .join(' · ')}
      value={intake === null ? 'No food' : kcalText(intake)}
      valueTone={hueOfDay(day) === VERDICT_HUES.surplus ? 'caution' : counts ? 'ink' : 'quiet'}
      trailing={tick}
      onPress={() => actions.open(day)}
    />
  );
}

export function DayByDay({ days, ...shared }: DaysProps): ReactNode {
  const drawn = useDeferredValue(days.length, FIRST_ROWS);
  return (
    <Card flush eyebrow="Day by day · ticked days count">
      {days.slice(0, drawn).map((day) => (
        <DayRow key={day.date} day={day} {...shared} />
      ))}
    </Card>
  );
}
