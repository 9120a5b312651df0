import { datesTouched, type Collection, type RecordOf } from '@driver-health/core/collections';
import type { TimeBlock } from '@driver-health/core/records';
import { clockOf } from '@driver-health/core/time/instants';
import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui/Icon';
import type { Write } from '@/storage/writes';
import { dateText, durationText, kcalText, kgText, spanText } from '@/utils/format';

export interface WriteSummary {
  icon: IconName;
  title: string;
  detail?: string;
}

interface Presentation<R> {
  /** The form that edits it, if one does. */
  route?: string;
  summary(record: R): WriteSummary;
}

const PRESENTATIONS: { [C in Collection]: Presentation<RecordOf[C]> } = {
  weights: {
    route: '/add-weight',
    summary: ({ kg }) => ({ icon: 'scale-outline', title: `Weight ${kgText(kg)}` }),
  },
  'food-logs': {
    route: '/edit-food',
    summary: ({ foodName, eatenAt, kcal }) => ({
      icon: 'restaurant-outline',
      title: foodName,
      detail: `${clockOf(eatenAt)} · ${kcalText(kcal)}`,
    }),
  },
  activities: {
    route: '/add-activity',
    summary: ({ type, doneAt, minutes }) => ({
      icon: 'walk-outline',
      title: type,
      detail: `${clockOf(doneAt)} · ${durationText(minutes)}`,
    }),
  },
  'time-blocks': {
    route: '/add-block',
    summary: (block) => ({
      icon: block.kind === 'work' ? 'bus-outline' : 'moon-outline',
      title: `${block.kind === 'work' ? 'Shift' : 'Sleep'} ${spanText(block)}`,
    }),
  },
  foods: {
    route: '/own-food',
    summary: ({ name }) => ({ icon: 'nutrition-outline', title: name, detail: 'Custom food' }),
  },
  meals: {
    route: '/saved-meal',
    summary: ({ name }) => ({ icon: 'restaurant-outline', title: name, detail: 'Saved meal' }),
  },
  pins: {
    summary: ({ helping }) => ({ icon: 'pin-outline', title: helping?.foodName ?? 'A meal', detail: 'Pin' }),
  },
  'food-words': {
    summary: ({ words, helping }) => ({
      icon: 'search-outline',
      title: `“${words}” means ${helping.foodName}`,
    }),
  },
  rotas: {
    summary: ({ days, from }) => ({
      icon: 'repeat-outline',
      title: `Rota of ${days.length} days`,
      detail: `From ${dateText(from)}`,
    }),
  },
  'day-marks': {
    summary: ({ counts }) => ({
      icon: 'calendar-outline',
      title: counts ? 'Day is complete' : 'Day is left out',
    }),
  },
};

export function describeRecord<C extends Collection>(collection: C, record: RecordOf[C]): WriteSummary {
  const summary = PRESENTATIONS[collection].summary(record);
  const dates = datesTouched(collection, record);
  return { ...summary, detail: [dates && dateText(dates.from), summary.detail].filter(Boolean).join(' · ') };
}

export function describeWrite(write: Write): WriteSummary {
  switch (write.kind) {
    case 'save':
      return describeRecord(write.collection, write.record);
    case 'remove': {
      const removed = write.record && describeRecord(write.collection, write.record);
      return {
        icon: 'trash-outline',
        title: `Delete: ${removed?.title ?? 'an entry'}`,
        detail: removed?.detail,
      };
    }
    case 'profile':
      return {
        icon: 'person-outline',
        title: 'Profile and settings',
        detail: dateText(write.change.changedOn),
      };
    case 'mark':
      return { icon: 'book-outline', title: 'A read mark' };
    case 'damaged':
      return { icon: 'help-circle-outline', title: 'An unknown entry' };
  }
}

/** Where a refused write can be corrected, if anywhere. */
export function fixRoute(write: Write): Href | null {
  if (write.kind === 'profile') return { pathname: '/my-profile', params: { from: 'not-saved' } };
  if (write.kind !== 'save') return null;
  const { collection, record } = write;
  const { route } = PRESENTATIONS[collection];
  if (!route) return null;
  const date = datesTouched(collection, record)?.from;
  const kind = collection === 'time-blocks' ? (record as TimeBlock).kind : undefined;
  return {
    pathname: route,
    params: { id: record.id, ...(date && { date }), ...(kind && { kind }) },
  };
}
