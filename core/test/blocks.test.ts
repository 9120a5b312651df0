import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { copyOn, inSafeOrder } from '../src/shifts/blockCopies';
import { blockConflict, crossesMidnight, spanMinutes, spanProblem } from '../src/shifts/blocks';
import { clockChangeMinutes, partsProblem, spansOn, steppedClock } from '../src/shifts/blockTimes';
import { minutesListedIn, segmentOn } from '../src/shifts/blockWeek';
import { weekOf } from '../src/time/dates';
import { at, sleep, times, work } from './blockSamples';

const duty = (day, text) => spansOn('work', day, times(text));

describe('times on the calendar', () => {
  test('an end earlier than the start is on the next day', () => {
    expect(duty('2027-02-08', '22:00-06:00')).toEqual([{ start: at('02-08 22:00'), end: at('02-09 06:00') }]);
  });

  test('a sleep ends on its day', () => {
    expect(spansOn('sleep', '2027-02-09', times('23:00-07:00'))).toEqual([
      { start: at('02-08 23:00'), end: at('02-09 07:00') },
    ]);
  });

  test.each(['19:00-23:30 00:30-04:00', '19:00-00:10 00:30-04:00'])(
    'the second part of %s is after midnight',
    (text) => {
      expect(duty('2027-02-08', text)[1]).toEqual({ start: at('02-09 00:30'), end: at('02-09 04:00') });
    },
  );

  test('exactly 24 hours is allowed', () => {
    const [span] = duty('2027-02-08', '08:00-08:00');
    expect([spanMinutes(span), spanProblem(span)]).toEqual([1440, null]);
  });

  test('an end that is not after the start is refused', () => {
    expect(spanProblem({ start: at('02-08 08:00'), end: at('02-08 08:00') })).toMatch(/after the start/);
  });

  test('parts may touch, but not overlap or spread over more than a day', () => {
    const problem = (text) => partsProblem(duty('2027-02-08', text));
    expect(problem('06:00-10:00 10:00-14:00')).toBeNull();
    expect(problem('06:00-10:00 09:00-14:00')).toMatchObject({ part: 1, field: 'start' });
    expect(problem('06:00-10:00 05:00-09:00')).toMatchObject({ part: 1, field: 'end' });
  });

  test('a block logged across zones is unchanged by opening and saving it', () => {
    const original = { start: '2027-02-08T10:00:00+02:00', end: '2027-02-08T09:30:00+00:00' };
    expect(spansOn('work', '2027-02-08', times('10:00-09:30'), [original])).toEqual([original]);
  });

  test('a shift that ends at midnight does not cross it', () => {
    expect(crossesMidnight(duty('2027-02-08', '15:00-00:00')[0])).toBe(false);
    expect(crossesMidnight(duty('2027-02-08', '15:00-00:01')[0])).toBe(true);
  });

  test.each([
    ['23:50', 15, '00:00'],
    ['06:00', 15, '06:15'],
    ['06:10', -15, '06:00'],
    ['00:00', -15, '23:45'],
  ])('%s stepped by %i is %s', (clock, step, expected) => {
    expect(steppedClock(clock, step)).toBe(expected);
  });
});

describe('clock changes in Berlin', () => {
  beforeEach(() => vi.stubEnv('TZ', 'Europe/Berlin'));
  afterEach(() => vi.unstubAllEnvs());

  test.each([
    ['2027-03-27', '19:30-06:00', 9.5, -60],
    ['2027-10-30', '20:00-05:30', 10.5, 60],
    ['2027-03-27', '19:30-02:30', 7, -60],
    ['2027-10-29', '20:00-05:30', 9.5, 0],
  ])('%s %s lasts %f hours', (day, text, hours, change) => {
    const [span] = duty(day, text);
    expect([spanMinutes(span) / 60, clockChangeMinutes(span)]).toEqual([hours, change]);
  });

  test('08:00 to 08:00 over the autumn change is 25 hours and refused, also as a copy', () => {
    expect(partsProblem(duty('2027-10-30', '08:00-08:00')).message).toMatch(/at most 24 hours/);
    expect(copyOn('work', '2027-10-30', times('08:00-08:00'), [])).toBeNull();
  });

  test('a copy keeps its wall-clock times', () => {
    expect(copyOn('work', '2027-03-27', times('22:00-06:00'), []).spans).toEqual([
      { start: '2027-03-27T22:00:00+01:00', end: '2027-03-28T06:00:00+02:00' },
    ]);
  });
});

describe('overlaps', () => {
  const night = work('03-21', '22:00-06:00');

  test('a refusal names the other block, also across the edge of a week', () => {
    expect(blockConflict(work('03-22', '05:00-13:00')[0], night)).toEqual({
      code: 'overlap_same_kind',
      message: 'This overlaps your shift on Sun 21 Mar, 22:00–06:00.',
      conflict: night[0],
    });
  });

  test('blocks may touch, and an edit does not collide with itself', () => {
    expect(blockConflict(work('03-22', '06:00-13:00')[0], night)).toBeNull();
    expect(blockConflict({ ...night[0], end: at('03-22 07:00') }, night)).toBeNull();
  });

  test('sleep and work overlap only after confirmation, in both directions', () => {
    const nap = sleep('03-22', '02:00-02:30');
    expect(blockConflict(nap[0], night).code).toBe('overlap_needs_confirmation');
    expect(blockConflict(night[0], nap).code).toBe('overlap_needs_confirmation');
    expect(blockConflict({ ...nap[0], confirmOverlap: true }, night)).toBeNull();
  });

  test('no confirmation lifts an overlap of the same kind', () => {
    const others = [...sleep('03-22', '02:00-02:30'), ...night];
    const block = { ...work('03-22', '01:00-03:00')[0], confirmOverlap: true };
    expect(blockConflict(block, others).code).toBe('overlap_same_kind');
  });

  test('a day whose copy would overlap cannot be chosen', () => {
    expect(copyOn('work', '2027-03-22', times('05:00-13:00'), night)).toBeNull();
    expect(copyOn('work', '2027-03-23', times('05:00-13:00'), night).rivals).toEqual([]);
  });

  test('a copy names the duty that its day has already', () => {
    expect(copyOn('work', '2027-03-21', times('08:00-16:00'), night).rivals).toEqual(night);
  });

  test.each([
    ['10:00-13:00 14:00-18:00', [1, 0]],
    ['02:00-05:00 06:00-09:00', [0, 1]],
  ])('parts moved to %s are stored so that none lands on another', (text, order) => {
    const stored = work('02-08', '06:00-09:00 10:00-14:00');
    const moved = work('02-08', text).map((block, index) => ({ ...block, id: stored[index].id }));
    expect(inSafeOrder(moved, stored)).toEqual(order.map((index) => moved[index]));
  });
});

describe('the week', () => {
  const night = work('03-21', '22:00-06:00');

  test('a shift counts whole in the week of its start', () => {
    const blocks = [...night, ...sleep('03-21', '08:00-15:00')];
    expect(minutesListedIn(weekOf('2027-03-21'), 'work', blocks)).toBe(480);
    expect(minutesListedIn(weekOf('2027-03-21'), 'sleep', blocks)).toBe(420);
    expect(minutesListedIn(weekOf('2027-03-22'), 'work', blocks)).toBe(0);
  });

  test('the totals add up what is listed: Sunday’s night with its break, and the sleep into Monday', () => {
    const totals = (kind, blocks) =>
      ['21', '22'].map((day) => minutesListedIn(weekOf(`2027-03-${day}`), kind, blocks));
    expect(totals('work', work('03-21', '22:00-01:30 02:15-06:00'))).toEqual([435, 0]);
    expect(totals('sleep', sleep('03-22', '23:00-07:00'))).toEqual([0, 480]);
  });

  test('a night is drawn on both of its dates, and on no other', () => {
    const segments = ['20', '21', '22', '23'].map((day) => segmentOn(`2027-03-${day}`, night[0]));
    expect(segments).toEqual([null, { from: 22 / 24, to: 1 }, { from: 0, to: 0.25 }, null]);
  });

  test('a shift that ends at midnight leaves the next strip empty', () => {
    expect(segmentOn('2027-02-09', work('02-08', '15:00-00:00')[0])).toBeNull();
  });
});
