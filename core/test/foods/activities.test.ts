import { expect, test } from 'vitest';
import { ACTIVITY_KINDS, findActivityKinds, readWorkout } from '../../src/activities/catalog';
import { offerKcal, usualWorkouts, workoutOffers } from '../../src/activities/usual';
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

test.each([
  ['walk 45 min', 'Walking', 45],
  ['swimming 45 min', 'Swimming, leisurely', 45],
  ['1 hour jog', 'Jogging', 60],
  ['30 min run', 'Jogging', 30],
  ['walked for half an hour', 'Walking', 30],
  ['three quarters of an hour yoga', 'Yoga', 45],
  ['an hour and a half of gardening', 'Gardening', 90],
  ['two and a half hours golf', 'Golf', 150],
  ['cycling 1h30', 'Cycling', 90],
  ['cycling 1:15 h', 'Cycling', 75],
  ['football 1 hr and 10 mins', 'Football (soccer)', 70],
  ['1,5 Stunden Radfahren', 'Cycling', 90],
  ['twenty five minute dog walk', 'Walking the dog', 25],
  ['20-minute walk', 'Walking', 20],
  ['walk 45', 'Walking', 45],
  ['walk 40m', 'Walking', 40],
  ['swim 400m', 'Swimming, leisurely', undefined],
  ['5k run', 'Running, about 10 km/h', undefined],
  ['walk at 7', 'Walking', undefined],
])('"%s" is %s for %s minutes', (text, name, minutes) => {
  const read = readWorkout(text);
  expect([read.kinds[0]?.name, read.minutes]).toEqual([name, minutes]);
});

const done = (day, type, met, minutes, kcal) => ({
  type,
  met,
  minutes,
  kcal,
  doneAt: `2027-03-${day}T17:00:00+01:00`,
});
const offered = (activities, text) =>
  workoutOffers(
    usualWorkouts(activities, '2027-03-15').map(({ offer }) => offer),
    readWorkout(text),
  ).familiar[0];

test('the usual duration is offered, unless one is typed', () => {
  const walks = [11, 12, 13].map((day) => done(day, 'Walking', 3.5, day === 13 ? 120 : 20, 93));
  expect(offered(walks, '').minutes).toBe(20);
  expect(offered(walks, 'walk 45 min').minutes).toBe(45);
});

test('kcal typed once do not replace the calculation', () => {
  expect(offerKcal(offered([done(14, 'Walking', null, 30, 100)], 'walking 90 min'), 80)).toBe(420);
});

test("the kcal of a driver's own activity grow with its duration", () => {
  expect(offerKcal(offered([done(14, 'Washing the bus', null, 40, 150)], 'washing 1 hour'), 80)).toBe(225);
});
