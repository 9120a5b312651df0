import { COLLECTIONS, type Collection, type RecordOf } from '../collections';
import type { Profile } from '../records';
import { diaryDayOf } from '../rules/diaryDay';
import type { ProfileChange } from '../schemas/profile';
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
  /** What the server refused, and the driver has yet to decide on. */
  notSaved?: AllRecords & { profile: ProfileChange };
}

const PARTIAL_NOTE: Row = {
  record: 'note',
  name: 'partial',
  value: 'The server did not give all of the diary, so older months may be missing.',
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

function rowsOf<C extends Collection>(collection: C, diary: WholeDiary, records: AllRecords = diary): Row[] {
  return records[collection].flatMap((record) => ROWS[collection](record, diary));
}

/** They get a kind of their own, so that sums over the diary's rows leave them out. */
function notSavedRows(diary: WholeDiary): Row[] {
  if (!diary.notSaved) return [];
  const { changedOn, ...fields } = diary.notSaved.profile;
  const rows: Row[] = [
    ...Object.entries(fields).map(([name, value]) => ({
      record: 'profile',
      diary_day: changedOn,
      name,
      value: typeof value === 'string' ? value : JSON.stringify(value),
    })),
    ...COLLECTIONS.flatMap((collection) => rowsOf(collection, diary, diary.notSaved)),
  ];
  return rows.map((row) => ({ ...row, record: `not saved: ${row.record}` }));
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
    ...notSavedRows(diary),
  ];
}
