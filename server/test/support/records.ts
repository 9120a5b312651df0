import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '@driver-health/core/collections';
import type { Client } from './client';

const APPLE = { foodId: 'f_apple', foodName: 'Apple, raw', kcalPer100g: 52, grams: 150 };

const FIELDS = {
  weights: { date: '2025-03-16', kg: 80 },
  'food-logs': {
    ...APPLE,
    meal: 'snack',
    eatenAt: '2025-03-16T00:30:00+01:00',
  },
  activities: { type: 'Cycling', met: 6.8, minutes: 30, kcal: 272, doneAt: '2025-03-16T15:00:00+01:00' },
  'time-blocks': { kind: 'work', start: '2025-03-16T22:00:00+01:00', end: '2025-03-17T06:00:00+01:00' },
  foods: { name: 'Depot soup', kcalPer100g: 60, portions: [{ name: 'bowl', grams: 300 }] },
  meals: { name: 'Packed lunch', parts: [APPLE] },
  pins: { helping: APPLE },
  'food-words': { words: 'my usual', helping: APPLE },
  rotas: {
    from: '2025-03-16',
    until: '2025-06-16',
    days: [{ parts: [{ start: '06:00', end: '14:00' }] }, { parts: [] }],
  },
  'day-marks': { date: '2025-03-16', counts: true },
  content: { type: 'newsletter', title: 'Spring issue', body: 'News.', category: '', status: 'published' },
};

/** A valid body under a new id. */
export const bodyFor = (path: keyof typeof FIELDS, fields: object = {}) => ({
  id: randomUUID(),
  ...FIELDS[path],
  ...fields,
});

export const PROFILE = {
  heightCm: 180,
  birthDate: '1986-06-01',
  gender: 'male',
  occupationGroup: 'bus',
  activityLevel: 'medium',
};

/** Saves one record in each collection. */
export async function fillDiary(driver: Client, fields: object = {}) {
  for (const collection of COLLECTIONS) {
    const { status } = await driver.post(`/${collection}`, bodyFor(collection, fields));
    if (status !== 201) throw new Error(`POST /${collection} answered ${status}`);
  }
}

export const wholeDiary = (driver: Client) =>
  Promise.all(COLLECTIONS.map(async (collection) => (await driver.get(`/${collection}`)).body));
