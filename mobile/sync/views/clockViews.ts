import { datesTouched } from '@driver-health/core/collections';
import { plusDays, type PlainDate } from '@driver-health/core/time/dates';
import type { Activity, FoodLog, Weighing } from '@driver-health/core/records';
import type { PageSet } from '../../storage/pages';
import { pageSetOf } from '../pageUpdates';
import type { DiaryState } from '../state';
import { withOutbox } from './recordViews';

/** Shifts are planned ahead. These are not, so only a wrong clock dates them in the future. */
const NEVER_AHEAD = ['food-logs', 'activities', 'weights'] as const;

export interface MisdatedRecord {
  collection: (typeof NEVER_AHEAD)[number];
  record: FoodLog | Activity | Weighing;
}

/** Tomorrow is left alone, since it has begun further east. */
export function misdatedRecords({ pageSets, outbox }: DiaryState, today: PlainDate): MisdatedRecord[] {
  const from = plusDays(today, 2);
  return NEVER_AHEAD.flatMap((collection) => {
    const isAhead = (record: MisdatedRecord['record']): boolean =>
      datesTouched(collection, record)!.from >= from;
    const pages: PageSet<MisdatedRecord['record']> = pageSetOf(pageSets, collection);
    const stored = Object.entries(pages).flatMap(([part, { rows }]) =>
      part >= from.slice(0, part.length) ? rows.filter(isAhead) : [],
    );
    return withOutbox(collection, stored, outbox, isAhead).map((record) => ({ collection, record }));
  });
}
