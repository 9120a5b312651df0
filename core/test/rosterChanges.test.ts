import { describe, expect, test } from 'vitest';
import { readRoster } from '../src/import/readRoster';
import { editsFor, planImport, strainsAfter } from '../src/roster/plan';
import { blocksOf } from '../src/roster/roster';
import { changeRota, cycleProblem, DAY_OFF, lastFilledDate, rotated } from '../src/roster/rota';
import { dutiesOf } from '../src/shifts/duties';
import { instantAt } from '../src/time/instants';
import { dutyText, TODAY } from './importSamples';

const NOW = instantAt(TODAY, '12:00');
const rosterOf = (lines) => readRoster(lines.join('\n'), TODAY).found;
const stored = (...lines) => blocksOf(rosterOf(lines).duties);
const after = (blocks, { added, removed }) => [
  ...blocks.filter((block) => !removed.includes(block)),
  ...added,
];
const diaryOf = (blocks) => dutiesOf(blocks).map((duty) => dutyText(duty).slice(8));

describe('an import', () => {
  function changesOf(lines, blocks) {
    const roster = rosterOf(lines);
    return planImport(roster, roster.duties, blocks, NOW).changes;
  }
  const planOf = (lines, blocks) =>
    changesOf(lines, blocks).map(
      ({ duty, status, proposed }) => `${duty.start.slice(8, 10)} ${status}${proposed ? ' ✓' : ''}`,
    );

  test('adds nothing the second time, even where a duty comes in several lines', () => {
    const lines = ['15 Mar 22:00-01:30 N1', '16 Mar 02:15-06:00', '18 Mar 04:00-08:00, 17:00-21:00'];
    const first = changesOf(lines, []);
    expect(planOf(lines, after([], editsFor(first)))).toEqual(['15 same', '18 same', '18 same']);
  });

  test('of a changed roster replaces the future duties of its period, and no others', () => {
    const blocks = stored(...[14, 15, 16, 17, 18, 19, 20].map((day) => `${day} Mar 06:00-14:00`));
    const lines = [
      'Date,Start,End',
      '15 Mar,06:00,14:00',
      '16 Mar,15:00,23:00',
      '18 Mar,6:99,14:00',
      '19 Mar,off,',
    ];
    expect(planOf(lines, blocks)).toEqual([
      '15 same',
      '16 changed ✓',
      '17 removed ✓',
      '18 removed',
      '19 removed ✓',
    ]);
    const edits = editsFor(changesOf(lines, blocks).filter(({ proposed }) => proposed));
    expect(diaryOf(after(blocks, edits))).toEqual([
      '14 06:00-14:00',
      '15 06:00-14:00',
      '16 15:00-23:00',
      '18 06:00-14:00',
      '20 06:00-14:00',
    ]);
  });

  test('of two swapped days leaves the duty between them', () => {
    expect(planOf(['15 Mar 6-14', '17 Mar 6-14'], stored('16 Mar 6-14'))).toEqual([
      '15 new ✓',
      '16 removed',
      '17 new ✓',
    ]);
  });

  test('changes a duty that has begun only if it is ticked', () => {
    const blocks = stored('8 Mar 06:00-14:20', '9 Mar 6-14', '10 Mar 6-14');
    expect(planOf(['7 Mar 6-14', '8 Mar 6-14', '9 Mar off', '10 Mar 6-15'], blocks)).toEqual([
      '07 new ✓',
      '08 changed',
      '09 removed',
      '10 changed',
    ]);
  });

  test('removes the duty that a calendar cancels', () => {
    const lines = [
      'BEGIN:VCALENDAR',
      'BEGIN:VEVENT',
      'STATUS:CANCELLED',
      'DTSTART:20270315T060000',
      'END:VEVENT',
      'END:VCALENDAR',
    ];
    expect(planOf(lines, stored('15 Mar 6-14'))).toEqual(['15 removed ✓']);
    expect(planOf(lines, stored('15 Mar 7-14'))).toEqual([]);
  });

  test('skips a duty that overlaps another, and waits for a tick on one over a sleep', () => {
    const sleep = { ...stored('9 Mar 5-7')[0], kind: 'sleep' };
    expect(planOf(['9 Mar 6-14', '9 Mar 13-20'], [sleep])).toEqual(['09 new']);
  });

  test('marks a short rest after a stored duty, and a long duty', () => {
    const blocks = stored('15 Mar 14-23');
    const [change] = changesOf(['16 Mar 6-17'], blocks);
    expect(strainsAfter(editsFor([change]), blocks).get(change.duty.start)).toEqual({
      shortRest: 420,
      longWork: 660,
    });
  });
});

describe('a rota', () => {
  const EARLY = { name: 'E', parts: [{ start: '05:00', end: '13:00' }] };
  const NIGHT = { name: 'N', parts: [{ start: '22:00', end: '06:00' }] };
  const rota = { id: 'r', from: '2027-03-09', until: '2027-03-18', days: [EARLY, EARLY, NIGHT, DAY_OFF] };
  const filledBy = (cycle, blocks = []) =>
    changeRota([], cycle.from, cycle, blocks, NOW).added.map((block) => ({ ...block, rotaId: 'r' }));
  const daysOf = (blocks) =>
    diaryOf(blocks)
      .map((duty) => duty.replace(/ \S+/, '').replace(' ', ''))
      .join(' ');

  test('repeats its cycle, around the duties that are there', () => {
    expect(daysOf(filledBy(rota))).toBe('09E 10E 11N 13E 14E 15N 17E 18E');
    expect(daysOf(filledBy(rota, stored('13 Mar 15-20', '16 Mar 5-9')))).toBe('09E 10E 11N 14E 17E 18E');
  });

  test('keeps its wall-clock times for a year, and goes no further', () => {
    const until = lastFilledDate('2027-04-01', 365, TODAY);
    expect(until).toBe('2028-03-09');
    const times = diaryOf(filledBy({ ...rota, until })).map((duty) => duty.slice(3));
    expect(new Set(times)).toEqual(new Set(['05:00-13:00 E', '22:00-06:00 N']));
  });

  test('that ends leaves what was worked and what was swapped', () => {
    const blocks = [
      ...filledBy(rota).filter(({ start }) => !start.includes('-14T')),
      ...stored('14 Mar 9-17 Swap'),
    ];
    const change = changeRota([rota], TODAY, null, blocks, NOW);
    expect(daysOf(after(blocks, change))).toBe('09E 10E 14Swap');
    expect(change.shortened).toEqual([{ ...rota, until: '2027-03-09' }]);
    expect(changeRota([rota], rota.from, null, blocks, NOW).dropped).toEqual([rota]);
  });

  test('that changes does not refill a sick day, nor write a duty twice', () => {
    const blocks = filledBy(rota).filter(({ start }) => !start.includes('-14T'));
    const next = { from: '2027-03-13', until: '2027-03-19', days: [EARLY, EARLY, EARLY, DAY_OFF] };
    const change = changeRota([rota], next.from, next, blocks, NOW);
    expect(daysOf(after(blocks, change))).toBe('09E 10E 11N 13E 15E 17E 18E 19E');
    expect([daysOf(change.added), daysOf(change.removed), change.counts.kept]).toEqual(['15E 19E', '15N', 1]);
  });

  test('goes on in step from any date', () => {
    expect(rotated(rota.days, 6)).toEqual([NIGHT, DAY_OFF, EARLY, EARLY]);
    expect(rotated(rota.days, -1)).toEqual([DAY_OFF, EARLY, EARLY, NIGHT]);
  });

  test('needs a duty, and none that runs into the next', () => {
    expect(cycleProblem(rota)).toBeNull();
    expect(cycleProblem({ ...rota, days: [DAY_OFF, DAY_OFF] })).toMatch(/at least one/);
    expect(cycleProblem({ ...rota, days: [EARLY, NIGHT] })).toBe(
      'The duty of day 2 runs into that of day 1.',
    );
  });
});
