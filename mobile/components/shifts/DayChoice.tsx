import { plusDays, type PlainDate } from '@driver-health/core/time/dates';
import type { ReactNode } from 'react';
import { Segmented } from '@/components/ui/Segmented';
import { dateText } from '@/utils/format';

interface DayChoiceProps {
  day: PlainDate;
  /** The calendar's date. */
  date: PlainDate;
  onChange(day: PlainDate): void;
}

/** For times that could be last night's or tonight's. */
export function DayChoice({ day, date, onChange }: DayChoiceProps): ReactNode {
  const options = [plusDays(date, -1), date].map((value) => ({ value, label: `Starts ${dateText(value)}` }));
  return <Segmented label="Which night?" options={options} value={day} onChange={onChange} />;
}
