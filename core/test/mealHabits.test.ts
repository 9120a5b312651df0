import { describe, expect, test } from 'vitest';
import { likelyFoods } from '../src/meals/habits';
import { lastTimeOf, likelyMeal, mealInstant, routineOf } from '../src/meals/routine';
import { earlierMeals, retimed } from '../src/meals/sittings';
import { inKeptPlaces, usualsAt } from '../src/meals/usuals';
import { kcalOnlyHelping } from '../src/rules/foodLogs';
import { clockOf, instantAt } from '../src/time/instants';

const date = (day) => `2027-03-${day}`;
const at = (day, clock) => instantAt(date(day), clock);
const ate = (day, clock, meal, names) =>
  names.split(' ').map((name) => ({ ...kcalOnlyHelping(name, 100), meal, eatenAt: at(day, clock) }));
const duty = (day, start, end, endDay = day) => ({
  kind: 'work',
  start: at(day, start),
  end: at(endDay, end),
});
const routine = (logs, timeBlocks = [], nightShiftAsOneDay = false) =>
  routineOf(logs.flat(), { nightShiftAsOneDay, timeBlocks });
const names = (logs) => logs.map(({ foodName }) => foodName).join(' ');

const WEEK = [12, 13, 14, 15].flatMap((day) => [
  ate(day, '07:00', 'breakfast', 'oats tea'),
  ate(day, '12:30', 'lunch', day % 2 ? 'soup roll' : 'curry rice'),
  ate(day, '21:00', 'snack', 'nuts'),
]);

describe('the likeliest food', () => {
  const first = (...args) => likelyFoods(...args)[0].foodName;

  test('follows the time of day', () => {
    expect(['07:10', '20:40'].map((clock) => first(at(16, clock), routine(WEEK)))).toEqual(['oats', 'nuts']);
  });

  test('goes with what was just logged', () => {
    const after = (name) => first(at(16, '12:30'), routine([...WEEK, ate(16, '12:30', 'lunch', name)]));
    expect([after('soup'), after('curry')]).toEqual(['roll', 'rice']);
  });

  test('follows the kind of duty', () => {
    const earlies = (...days) => days.map((day) => duty(day, '05:00', '13:30'));
    expect(first(at(16, '12:30'), routine(WEEK, earlies(12, 14, 16)))).toBe('curry');
    expect(first(at(16, '12:30'), routine(WEEK, earlies(12, 14)))).toBe('soup');
  });
});

describe('the offers on Today', () => {
  const offers = (logs, clock, saved = []) =>
    usualsAt(at(16, clock), routine(logs), saved, 2).map(({ name, helpings }) => name ?? names(helpings));

  test('lead with the usual meal, under its name if it has one', () => {
    const parts = ate(15, '07:00', 'breakfast', 'tea oats');
    const saved = { id: 'm', name: 'Early start', parts, servings: null, cookedGrams: null };
    expect(offers(WEEK, '07:00')).toEqual(['oats tea', 'oats']);
    expect(offers(WEEK, '07:00', [saved])).toEqual(['Early start', 'oats']);
  });

  test('hold no meal that has been begun, or that belongs to another hour', () => {
    expect(offers([...WEEK, ate(16, '07:00', 'breakfast', 'oats')], '07:00')[0]).toBe('tea');
    expect(offers(WEEK, '21:00')[0]).toBe('nuts');
  });

  test('keep their places when one gives way', () => {
    const list = (keys) => [...keys].map((key) => ({ key }));
    expect(inKeptPlaces(list('dbec'), list('abcd'))).toEqual(list('ebcd'));
    expect(inKeptPlaces(list('dc'), list('abcd'))).toEqual(list('dc'));
  });
});

describe('the meal and its time', () => {
  test('the slot follows the driver’s own hours, and otherwise the common ones', () => {
    const nights = routine([ate(15, '02:00', 'lunch', 'soup')]);
    const slots = ['02:30', '07:00', '12:30', '19:00', '23:00'].map((clock) =>
      likelyMeal(at(16, clock), nights),
    );
    expect(slots).toEqual(['lunch', 'breakfast', 'lunch', 'dinner', 'snack']);
  });

  test('a first early has its breakfast before sign-on, and its lunch in the break', () => {
    const early = [duty(16, '04:08', '12:15')];
    expect(likelyMeal(at(16, '03:20'), routine(WEEK, early))).toBe('breakfast');
    const fed = routine([...WEEK, ate(16, '03:20', 'breakfast', 'oats')], early);
    expect(['07:00', '09:45'].map((clock) => likelyMeal(at(16, clock), fed))).toEqual(['snack', 'lunch']);
  });

  test('a meal that is under way goes on, but a snack holds up no lunch', () => {
    const after = (meal) => likelyMeal(at(16, '12:30'), routine([...WEEK, ate(16, '12:20', meal, 'tea')]));
    expect([after('dinner'), after('snack')]).toEqual(['dinner', 'lunch']);
  });

  test.each([
    ['breakfast', '22:15', '07:00'],
    ['breakfast', '12:20', '07:00'],
    ['breakfast', '08:30', '08:30'],
    ['lunch', '15:00', '15:00'],
    ['dinner', '15:00', '15:00'],
    ['snack', '12:20', '12:20'],
  ])('a %s logged at %s was eaten at %s', (meal, now, eaten) => {
    expect(mealInstant(meal, date(16), at(16, now), routine(WEEK))).toBe(at(16, eaten));
  });

  test('one odd day does not become the usual time', () => {
    const odd = routine([...WEEK, ate(15, '22:15', 'breakfast', 'oats')]);
    expect(mealInstant('breakfast', date(16), at(17, '12:00'), odd)).toBe(at(16, '07:00'));
  });

  test('the usual time is that of the same kind of duty', () => {
    const earlies = [duty(11, '05:00', '13:00'), duty(16, '05:00', '13:00')];
    const mixed = routine([ate(11, '04:10', 'breakfast', 'oats'), ...WEEK], earlies);
    expect(mealInstant('breakfast', date(16), at(16, '14:00'), mixed)).toBe(at(16, '04:10'));
  });

  test('dinner in the break of a first night is eaten then', () => {
    const night = routine(WEEK, [duty(16, '22:00', '06:00', 17)], true);
    expect(mealInstant('dinner', date(16), at(17, '02:00'), night)).toBe(at(17, '02:00'));
  });

  test('a meal moved to another day keeps its times, and one moved to a time takes it', () => {
    const snacks = [ate(15, '10:00', 'snack', 'nuts'), ate(15, '16:00', 'snack', 'pear')].flat();
    const times = (start) => retimed(snacks, start).map(({ eatenAt }) => eatenAt);
    expect(times(at(16, '10:00'))).toEqual([at(16, '10:00'), at(16, '16:00')]);
    expect(times(at(15, '20:00'))).toEqual([at(15, '20:00'), at(15, '20:00')]);
  });
});

describe('earlier meals', () => {
  const logs = [
    ate(15, '04:30', 'breakfast', 'toast tea'),
    ate(15, '07:00', 'breakfast', 'egg roll'),
    ate(15, '10:00', 'snack', 'nuts'),
    ate(15, '16:00', 'snack', 'toast tea'),
  ];

  test('are told apart by slot and by time, and snacks hours apart are no meal', () => {
    const meals = earlierMeals(
      'breakfast',
      date(16),
      routine([...logs, ate(16, '07:00', 'breakfast', 'egg roll')]),
    );
    expect(
      meals.map(({ meal, eatenAt, logs: eaten }) => `${meal} ${clockOf(eatenAt)} ${names(eaten)}`),
    ).toEqual(['breakfast 07:00 egg roll', 'breakfast 04:30 toast tea', 'snack 16:00 toast tea']);
  });

  test('the one to repeat is the last before the day on view', () => {
    const last = (meal, day) => names(lastTimeOf(meal, date(day), routine(WEEK)));
    expect([last('lunch', 18), last('lunch', 15), last('dinner', 18)]).toEqual([
      'soup roll',
      'curry rice',
      '',
    ]);
    expect(names(lastTimeOf('snack', date(16), routine(logs)))).toBe('toast tea');
  });
});
