import { randomUUID } from 'node:crypto';
import { plusDays } from '@driver-health/core/time/dates';

const at = (date: string, clock: string) => `${date}T${clock}:00+01:00`;
const DAY = '2025-03-12';
const NO_NUTRIENTS = { proteinG: null, fatG: null, carbsG: null };

// Records as the forms save them.

export const weighing = (kg: number, date = DAY) => ({ id: randomUUID(), date, kg });

export const meal = (foodName = 'Apple', date = DAY) => ({
  id: randomUUID(),
  foodId: null,
  foodName,
  kcalPer100g: 52,
  grams: 150,
  kcal: 78,
  ...NO_NUTRIENTS,
  meal: 'snack',
  eatenAt: at(date, '10:00'),
});

export const activity = (type = 'Cycling', date = DAY) => ({
  id: randomUUID(),
  type,
  met: 6.8,
  minutes: 30,
  kcal: 272,
  doneAt: at(date, '17:00'),
});

/** Times are `YYYY-MM-DDTHH:mm`. */
export const block = (kind: string, start: string, end: string) => ({
  id: randomUUID(),
  kind,
  start: `${start}:00+01:00`,
  end: `${end}:00+01:00`,
});

export const ownFood = (name = 'Depot stew') => ({
  id: randomUUID(),
  source: 'custom',
  providerId: null,
  name,
  kcalPer100g: 110,
  ...NO_NUTRIENTS,
  portions: [{ name: 'bowl', grams: 350 }],
});

/** An early shift on each day from today. */
export const duties = (days: number) =>
  Array.from({ length: days }, (_, day) => plusDays(DAY, day)).map((date) => ({
    ...block('work', `${date}T05:29`, `${date}T14:17`),
    name: 'PZ1/21',
  }));
