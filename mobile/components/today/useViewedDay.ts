import type { PlainDate } from '@driver-health/core/time/dates';
import { useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useDateParam } from '@/components/entries/useDateParam';

/** The day on view. It is the route's `date`, so that other screens can open a day. */
export function useViewedDay(today: PlainDate): [day: PlainDate, view: (day: PlainDate) => void] {
  const navigation = useNavigation<NavigationProp<{ index: { date?: PlainDate } }>>();
  const date = useDateParam();

  // A new day's entries must not land on a day picked yesterday. But an open form returns to the day it was for.
  const pickedOn = useRef(today);
  useEffect(() => {
    const isUnderSheet = !navigation.getParent()?.isFocused();
    if (pickedOn.current < today && !isUnderSheet) navigation.setParams({ date: undefined });
    pickedOn.current = today;
  }, [navigation, today]);

  return [
    date && date < today ? date : today,
    (day) => navigation.setParams({ date: day < today ? day : undefined }),
  ];
}
