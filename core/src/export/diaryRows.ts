import { COLLECTIONS, type Collection, type RecordOf } from '../collections';
import type { Profile } from '../records';
import { diaryDayOf } from '../rules/diaryDay';
import { epochOf, type Instant } from '../time/instants';
import type { Row } from './columns';
import { foodWordRow, mealRows, ownFoodRow, per100g, pinRow } from './foodRows';
import { profileRows } from './profileRows';
import { blockRow, rotaRows } from './shiftRows';

export type AllRecords = { [C in Collection]: readonly RecordOf[C][] };

export interface WholeDiary extends AllRecords {
  /** False when older months could not be fetched. */
  complete: boolean;
  profile: Profile;
}

const PARTIAL_NOTE: Row = {
  record: 'note',
  name: 'partial',
  value: 'Made without a connection, so it holds only what was on the device.',
};

function timed(time: Instant, { profile, 'time-blocks': timeBlocks }: WholeDiary): Row {
  return {
    diary_day: diaryDayOf(time, { nightShiftAsOneDay: profile.nightShiftAsOneDay, timeBlocks }),
    time,
  };
}

const ROWS: { [C in Collection]: (record: RecordOf[C], diary: WholeDiary) => Row | Row[] } = {
  weights: ({ date, kg }) => ({ record: 'weight', diary_day: date, kg }),
  'food-logs': (log, diary) => ({
    record: 'food',
    ...timed(log.eatenAt, diary),
    name: log.foodName,
    meal: log.meal,
    grams: log.grams,
    kcal_eaten: log.kcal,
    ...per100g(log),
  }),
  activities: ({ doneAt, type, minutes, met, kcal }, diary) => ({
    record: 'activity',
    ...timed(doneAt, diary),
    name: type,
    kcal_burned: kcal,
    minutes,
    met,
  }),
  'time-blocks': blockRow,
  foods: ownFoodRow,
  meals: mealRows,
  pins: (pin, { meals }) => pinRow(pin, meals),
  'food-words': foodWordRow,
  rotas: rotaRows,
  'day-marks': ({ date, counts }) => ({
    record: 'day mark',
    diary_day: date,
    value: counts ? 'complete' : 'left out',
  }),
};

function rowsOf<C extends Collection>(collection: C, diary: WholeDiary): Row[] {
  const records: AllRecords = diary;
  return records[collection].flatMap((record) => ROWS[collection](record, diary));
}

/** Rows without a day come first. */
function byDayAndTime(a: Row, b: Row): number {
  if (a.diary_day !== b.diary_day) return (a.diary_day ?? '') < (b.diary_day ?? '') ? -1 : 1;
  return (a.time ? epochOf(a.time) : 0) - (b.time ? epochOf(b.time) : 0);
}

export function diaryRows(diary: WholeDiary): Row[] {
  return [
    ...(diary.complete ? [] : [PARTIAL_NOTE]),
    ...profileRows(diary.profile),
    ...COLLECTIONS.flatMap((collection) => rowsOf(collection, diary)).sort(byDayAndTime),
  ];
}
