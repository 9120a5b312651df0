import { expect, test } from 'vitest';
import { ACTIVITY_KINDS, findActivityKinds } from '../../src/activities/catalog';
import { isWithin, LIMITS } from '../../src/limits';

test('cycling is 6.8 MET, code 01011 of the Compendium', () => {
  expect(findActivityKinds('cycling')[0]).toEqual({ name: 'Cycling', met: 6.8, code: '01011' });
});

test('an empty query lists all of about fifty activities, each of which can be logged', () => {
  const all = findActivityKinds(' ');
  expect(all).toEqual(ACTIVITY_KINDS);
  expect(new Set(all.map(({ name }) => name)).size).toBeGreaterThanOrEqual(50);
  expect(all.filter(({ met }) => !isWithin(met, LIMITS.met))).toEqual([]);
});

test.each([
  ['cyclign', 'Cycling'],
  ['bike', 'Cycling'],
  ['w', 'Walking'],
  ['walked', 'Walking'],
  ['dog walk', 'Walking the dog'],
  ['30 min run', 'Jogging'],
  ['SOCCER', 'Football (soccer)'],
  ['swiming', 'Swimming, leisurely'],
  ['pushups', 'Bodyweight exercises'],
  ['hoovering', 'Housework'],
])('"%s" finds %s', (query, name) => {
  expect(findActivityKinds(query)[0]?.name).toBe(name);
});

test('every activity is first for its own name', () => {
  expect(ACTIVITY_KINDS.filter((kind) => findActivityKinds(kind.name)[0] !== kind)).toEqual([]);
});

test('an unknown activity finds nothing', () => {
  expect(findActivityKinds('paragliding')).toEqual([]);
});
