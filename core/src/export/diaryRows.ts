import { roundHalfUp } from '../numbers';
import type { Activity, FoodLog, OwnFood, Profile, TimeBlock, Weighing } from '../records';
import { BLOCK_NOUNS, spanMinutes } from '../shifts/blocks';
import { diaryDayOf } from '../rules/diaryDay';
import type { PlainDate } from '../time/dates';
import { dateOf, epochOf, type Instant } from '../time/instants';

export interface WholeDiary {
  /** False when older months could not be fetched. */
  complete: boolean;
  profile: Profile;
  weighings: readonly Weighing[];
  ownFoods: readonly OwnFood[];
  foodLogs: readonly FoodLog[];
  activities: readonly Activity[];
  timeBlocks: readonly TimeBlock[];
}

/** One table for every kind of record, so that a spreadsheet can filter and sum it. */
export const COLUMNS = [
  'record',
  'diary_day',
  'time',
  'end_time',
  'name',
  'value',
  'meal',
  'grams',
  'kcal_eaten',
  'kcal_burned',
  'minutes',
  'met',
  'kg',
  'kcal_per_100g',
  'protein_per_100g',
  'fat_per_100g',
  'carbs_per_100g',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | number | boolean | null>>;
type DatedRow = Row & { diary_day: PlainDate; time?: Instant };

const PARTIAL_NOTE: Row = {
  record: 'note',
  name: 'partial',
  value: 'Made without a connection, so it holds only what was on the device.',
};

function namedValues(shared: Row, values: Record<string, Row['value']>): Row[] {
  return Object.entries(values).map(([name, value]) => ({ ...shared, name, value }));
}

function profileRows(profile: Profile): Row[] {
  return [
    ...namedValues(
      { record: 'profile' },
      {
        email: profile.email,
        height_cm: profile.heightCm,
        birth_date: profile.birthDate,
        gender: profile.gender,
        occupational_group: profile.occupationGroup,
        activity_level: profile.activityLevel,
        own_target_kcal: profile.kcalTargetOverride,
        night_shift_on_one_day: profile.nightShiftAsOneDay,
        tip_reminder: profile.tipReminder,
        newsletter_notifications: profile.newsletterPush,
      },
    ),
    ...profile.history.flatMap(({ from, activityLevel, kcalTargetOverride }) =>
      namedValues(
        { record: 'target setting', diary_day: from },
        { activity_level: activityLevel, own_target_kcal: kcalTargetOverride },
      ),
    ),
  ];
}

function per100g(food: FoodLog | OwnFood): Pick<Row, Extract<keyof Row, `${string}_per_100g`>> {
  return {
    kcal_per_100g: food.kcalPer100g,
    protein_per_100g: food.proteinG,
    fat_per_100g: food.fatG,
    carbs_per_100g: food.carbsG,
  };
}

function ownFoodRow(food: OwnFood): Row {
  const portions = food.portions.map(({ name, grams }) => `${name}: ${grams} g`).join(', ');
  return { record: 'custom food', name: food.name, value: portions, ...per100g(food) };
}

function blockRow(block: TimeBlock): DatedRow {
  return {
    record: BLOCK_NOUNS[block.kind],
    // As in Rhythm, work belongs to the date it starts and sleep to the date it ends.
    diary_day: dateOf(block.kind === 'work' ? block.start : block.end),
    time: block.start,
    end_time: block.end,
    minutes: roundHalfUp(spanMinutes(block)),
  };
}

function datedRows({ profile, weighings, foodLogs, activities, timeBlocks }: WholeDiary): DatedRow[] {
  const rules = { nightShiftAsOneDay: profile.nightShiftAsOneDay, timeBlocks };
  const timed = (time: Instant): DatedRow => ({ diary_day: diaryDayOf(time, rules), time });
  return [
    ...weighings.map(({ date, kg }) => ({ record: 'weight', diary_day: date, kg })),
    ...foodLogs.map((log) => ({
      record: 'food',
      ...timed(log.eatenAt),
      name: log.foodName,
      meal: log.meal,
      grams: log.grams,
      kcal_eaten: log.kcal,
      ...per100g(log),
    })),
    ...activities.map(({ doneAt, type, minutes, met, kcal }) => ({
      record: 'activity',
      ...timed(doneAt),
      name: type,
      kcal_burned: kcal,
      minutes,
      met,
    })),
    ...timeBlocks.map(blockRow),
  ];
}

function byDayAndTime(a: DatedRow, b: DatedRow): number {
  if (a.diary_day !== b.diary_day) return a.diary_day < b.diary_day ? -1 : 1;
  return (a.time ? epochOf(a.time) : 0) - (b.time ? epochOf(b.time) : 0);
}

export function diaryRows(diary: WholeDiary): Row[] {
  return [
    ...(diary.complete ? [] : [PARTIAL_NOTE]),
    ...profileRows(diary.profile),
    ...diary.ownFoods.map(ownFoodRow),
    ...datedRows(diary).sort(byDayAndTime),
  ];
}
