import { describe, expect, test } from 'vitest';
import { bedtimeBefore } from '../src/shifts/bedtime';
import { laterSignOffs } from '../src/shifts/lateSignOff';
import { likelySleep } from '../src/shifts/sleepHabit';
import { at, meal, sleep, work } from './blockSamples';

describe('bedtime', () => {
  const early = work('02-09', '04:08-09:39');
  const hint = (duty, now, ...others) => bedtimeBefore(duty[0], [...others.flat(), ...duty], at(now));

  test('is nine hours before sign-on until the habit is known', () => {
    expect(hint(early, '02-08 17:00')).toEqual({ bedtime: at('02-08 19:08'), minutesLeft: 480 });
  });

  test('says how much sleep is left once it has passed', () => {
    expect(hint(early, '02-08 20:30')).toEqual({ bedtime: at('02-08 19:08'), minutesLeft: 398 });
  });

  test('follows the time from waking to sign-on before such duties, and not before lates', () => {
    const habit = [
      sleep('02-02', '21:00-03:30'),
      work('02-02', '05:00-13:00'),
      ...['02-04', '02-05'].flatMap((day) => [sleep(day, '00:00-08:00'), work(day, '14:00-22:00')]),
    ];
    expect(hint(early, '02-08 17:00', ...habit).bedtime).toBe(at('02-08 18:38'));
  });

  test('before a first late is not named until it is close', () => {
    const late = work('02-09', '15:00-23:00');
    expect(hint(late, '02-08 20:00').isAmple).toBe(true);
    expect(hint(late, '02-09 00:40', work('02-08', '16:00-00:30')).isAmple).toBe(true);
    expect(hint(work('02-09', '11:30-20:00'), '02-09 01:00')).toEqual({
      bedtime: at('02-09 02:30'),
      minutesLeft: 480,
    });
  });

  test('after a first late or night does not read as advice to stay up', () => {
    expect(hint(work('02-09', '16:12-01:10'), '02-09 01:20', work('02-08', '15:25-00:34')).isAmple).toBe(
      true,
    );
    expect(hint(work('02-09', '22:00-06:00'), '02-09 06:20', work('02-08', '22:00-06:00')).isAmple).toBe(
      true,
    );
  });

  test('before a late is the driver’s own once it is known', () => {
    const habit = [sleep('02-05', '02:30-10:30'), work('02-05', '15:00-23:00')];
    expect(hint(work('02-09', '15:00-23:00'), '02-08 20:00', ...habit)).toEqual({
      bedtime: at('02-09 02:30'),
      minutesLeft: 480,
    });
  });

  test('is not given once the sleep is over, logged or not', () => {
    expect(hint(early, '02-09 03:29')).toBeNull();
    expect(hint(work('02-09', '15:00-23:00'), '02-09 09:00')).toBeNull();
    expect(hint(work('02-09', '15:00-23:00'), '02-09 05:00', sleep('02-09', '21:00-04:50'))).toBeNull();
  });

  test('does not cut a sleep short for a driver who is usually up for hours before work', () => {
    const before = [
      work('02-07', '22:00-06:00'),
      sleep('02-08', '07:00-13:30'),
      work('02-08', '22:00-08:00'),
    ];
    expect(hint(work('02-09', '21:00-05:00'), '02-09 08:20', ...before)).toEqual({
      bedtime: null,
      minutesLeft: 480,
    });
  });

  test('is by day between two nights, but not before the first', () => {
    const night = work('02-09', '22:00-06:00');
    expect(hint(night, '02-09 06:20', work('02-08', '22:00-06:00')).bedtime).toBe(at('02-09 13:00'));
    expect(hint(night, '02-08 23:30')).toBeNull();
  });
});

describe('the likely sleep', () => {
  const likely = (now, ...blocks) => likelySleep(blocks.flat(), at(now));
  const span = (start, end) => ({ start: at(start), end: at(end) });
  const early = [sleep('02-08', '20:45-03:20'), work('02-08', '04:10-09:39')];

  test('moves its alarm with the sign-on', () => {
    expect(likely('02-09 05:10', ...early, work('02-09', '05:45-15:30'))).toEqual(
      span('02-08 20:45', '02-09 04:55'),
    );
  });

  test('has no alarm on a rostered day off', () => {
    expect(likely('02-09 09:00', ...early, work('02-11', '04:10-09:39'))).toEqual(
      span('02-08 23:00', '02-09 07:00'),
    );
  });

  test('after a night is offered on waking, and not on the way home', () => {
    const night = [sleep('02-08', '23:00-07:00'), work('02-08', '22:00-06:00')];
    expect(likely('02-09 02:00', ...night)).toBeNull();
    expect(likely('02-09 06:30', ...night)).toBeNull();
    expect(likely('02-09 13:32', ...night)).toEqual(span('02-09 07:00', '02-09 13:30'));
  });

  test('leaves out the times at which the driver was eating', () => {
    const meals = [meal('02-09 01:30', 400), meal('02-09 06:42', 300)];
    expect(likelySleep(sleep('02-08', '23:00-07:00'), at('02-09 09:00'), meals)).toEqual(
      span('02-09 02:00', '02-09 06:40'),
    );
  });

  test('after a late meal ends later too, unless a duty sets the alarm', () => {
    const afterSupper = (...blocks) =>
      likelySleep([...sleep('02-08', '23:00-07:00'), ...blocks], at('02-09 11:30'), [
        meal('02-09 01:30', 400),
      ]);
    expect(afterSupper()).toEqual(span('02-09 02:00', '02-09 10:00'));
    expect(afterSupper(...work('02-09', '09:00-17:00'))).toEqual(span('02-09 02:00', '02-09 08:00'));
  });

  test('is not offered once logged, nor from an empty diary', () => {
    expect(likely('02-08 10:00', ...early)).toBeNull();
    expect(likely('02-08 10:00')).toBeNull();
  });
});

test('a late sign-off is offered from the end of a duty, and never runs into the sleep after it', () => {
  const blocks = [...work('02-08', '22:00-06:00'), ...sleep('02-09', '06:25-13:00')];
  const offered = (now) => laterSignOffs(blocks[0], blocks, at(now)).map((end) => end.slice(11, 16));
  expect(offered('02-09 06:12')).toEqual(['06:12', '06:05', '06:10', '06:15', '06:20']);
  expect([offered('02-09 05:59'), offered('02-09 18:00')]).toEqual([[], []]);
});
