import { dateFromDayNumber, dayNumber, type PlainDate } from '@driver-health/core/time/dates';
import { useLocalSearchParams } from 'expo-router';

/** The route's `date`, unless it is missing or a mistyped link. */
export function useDateParam(): PlainDate | undefined {
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const day = dayNumber(date);
  return Number.isInteger(day) && dateFromDayNumber(day) === date ? date : undefined;
}
