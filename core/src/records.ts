import type {
  BlockKind,
  ContentStatus,
  ContentType,
  EverydayLevel,
  Gender,
  MealSlot,
  OccupationGroup,
  Role,
} from './choices';
import type { PlainDate } from './time/dates';
import type { Clock, Instant } from './time/instants';

/** For each field that was ever changed, the ids of its latest edits, oldest first. */
export type Edits = Record<string, number[]>;

export interface DiaryRecord {
  id: string;
  editedAt: Instant;
  edits?: Edits | null;
}

export interface Weighing extends DiaryRecord {
  date: PlainDate;
  kg: number;
}

/** Grams per 100 g. */
export interface Nutrients {
  proteinG: number | null;
  fatG: number | null;
  carbsG: number | null;
}

export interface Portion {
  name: string;
  grams: number;
}

/** A food of the table (`provider`) or of the driver (`custom`). The first portion is the usual one. */
export interface Food extends Nutrients {
  id: string;
  source: 'provider' | 'custom';
  providerId: string | null;
  name: string;
  kcalPer100g: number;
  portions: Portion[];
  /** True where the figures are computed from a recipe or taken from a similar food. */
  estimate?: boolean;
}

export interface OwnFood extends Food, DiaryRecord {
  source: 'custom';
  /** Its figures were typed per portion, and its form shows them so again. */
  typedPerPortion?: boolean;
}

/** Holds its own copy of the food. A kcal-only entry has null for `foodId`, `kcalPer100g` and `grams`. */
export interface FoodLog extends DiaryRecord, Nutrients {
  foodId: string | null;
  foodName: string;
  kcalPer100g: number | null;
  grams: number | null;
  kcal: number;
  /** The food's portions, where the device could not look them up again. */
  portions?: Portion[] | null;
  meal: MealSlot;
  eatenAt: Instant;
}

export interface Activity extends DiaryRecord {
  type: string;
  /** Null when the kcal were typed by hand. */
  met: number | null;
  minutes: number;
  kcal: number;
  doneAt: Instant;
}

export interface TimeBlock extends DiaryRecord {
  kind: BlockKind;
  start: Instant;
  end: Instant;
  /** What the roster calls the duty, such as "PZ1/21". */
  name?: string | null;
  /** The rota that filled it in. */
  rotaId?: string | null;
}

/** The driver's word on whether a day's meals are all there. Of two for one date, the later counts. */
export interface DayMark extends DiaryRecord {
  date: PlainDate;
  counts: boolean;
}

export interface PacedGoal {
  kg: number;
  /** Always positive: the weight on the day that the goal is set gives the direction. */
  kgPerWeek: number;
}

/** The settings behind the target, from a date until the next row. */
export interface TargetSettings {
  from: PlainDate;
  activityLevel: EverydayLevel | null;
  kcalTargetOverride: number | null;
  weightGoal?: PacedGoal;
}

export interface ProfileFields {
  heightCm: number | null;
  birthDate: PlainDate | null;
  gender: Gender | null;
  occupationGroup: OccupationGroup | null;
  activityLevel: EverydayLevel | null;
  kcalTargetOverride: number | null;
  /** Profiles stored before there were goals lack it. */
  weightGoal?: PacedGoal | null;
  tipReminder: Clock | null;
  newsletterPush: boolean;
  nightShiftAsOneDay: boolean;
}

export interface Profile extends ProfileFields {
  uid: string;
  email: string;
  role: Role;
  dailyKcalTarget: number | null;
  /** Oldest first. */
  history: TargetSettings[];
  createdAt: Instant;
  edits?: Edits | null;
}

export interface Content {
  id: string;
  type: ContentType;
  title: string;
  body: string;
  category: string;
  imageUrl: string | null;
  durationSec: number | null;
  status: ContentStatus;
  publishedAt: Instant | null;
  updatedAt: Instant;
}

export interface ContentMark {
  contentId: string;
  readAt: Instant | null;
  completedAt: Instant | null;
}
