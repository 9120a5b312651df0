import { expect } from './support/fixtures';
import { fillIn, tap } from './support/screen';

export const expectLogs = (driver, logs) =>
  expect.poll(() => driver.api.get('/food-logs')).toMatchObject(logs);

/** For entries of one moment, whose order the server does not promise. */
export const expectEaten = (driver, describe, expected) =>
  expect.poll(async () => (await driver.api.get('/food-logs')).map(describe).sort()).toEqual(expected);

export async function searchFoods(page, text) {
  await tap(page, 'Add food');
  await fillIn(page, { 'Search foods': text });
}

export const unfold = (page, meal) => tap(page, new RegExp(`^${meal}, \\d+ food`));
