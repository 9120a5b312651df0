import { expect, test } from 'vitest';
import { COLLECTIONS } from '../src/collections';
import { diaryCsv } from '../src/export/diaryCsv';
import { readWeights } from '../src/import/readWeights';
import { planWeights } from '../src/import/weightPlan';
import { inUtf16, sample, TODAY } from './importSamples';

function weightsIn(source, answers) {
  const outcome = readWeights(source, TODAY, answers);
  return outcome.found?.weights ?? outcome;
}

const FIRST = { date: '2026-10-26', kg: expect.closeTo(91.2, 1) };
const BOTH = [FIRST, { date: '2026-11-02', kg: expect.closeTo(90.65, 1) }];
const noon = new Date('2026-10-26T12:00');

test.each(['hashes.csv', 'metrics.csv', 'scale.csv'])(
  '%s gives its two weights, however it is saved',
  (name) => {
    const text = sample(`weights/${name}`).toString();
    const inGerman = text.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2');
    for (const source of [
      text,
      inUtf16(text.replaceAll('\n', '\r\n')),
      inGerman,
      `My weights\n\n${text}Total`,
    ]) {
      expect(weightsIn(source)).toEqual(BOTH);
    }
  },
);

test.each([
  '26.10.2026 14.11 st\n2.11.2026 14.10st\n9.11.2026 15 st',
  'Date;Weight (st)\n26.10.2026;14,11\n2.11.2026;14,10\n9.11.2026;15',
])('stones with what may be pounds after the point are asked about: %j', (source) => {
  const kgIf = (afterStones) => weightsIn(source, { afterStones }).map(({ kg }) => kg);
  expect(weightsIn(source).question).toEqual({ about: 'stones', example: 14.11, pounds: 11 });
  expect(kgIf('pounds')).toEqual([93.89, 93.44, 95.25]);
  expect(kgIf('decimals')).toEqual([89.6, 89.54, 95.25]);
});

test('one figure that cannot be pounds makes decimals of all the stones', () => {
  expect(weightsIn('26.10.2026 14.36 st\n2.11.2026 14.11 st').map(({ kg }) => kg)).toEqual([91.19, 89.6]);
});

test('a unit typed on one line holds for like figures on the others', () => {
  expect(weightsIn('26.10.2026 91,2 kg\n2.11.2026 90,65')).toEqual(BOTH);
  expect(weightsIn('26.10.2026 91,2 kg\n2.11.2026 199,8').question.about).toBe('unit');
});

test('a unit that the file does not settle is asked', () => {
  const source = sample('weights/no-header.txt');
  expect(weightsIn(source).question).toEqual({ about: 'unit', example: 91.2, units: ['kg', 'lb'] });
  expect(weightsIn(source, { unit: 'kg' })).toEqual(BOTH);
  expect(weightsIn('26.10.2026 201.1', { unit: 'lb' })).toEqual([FIRST]);
  expect(weightsIn('26.10.2026 330')[0].kg).toBe(149.69);
  expect(weightsIn('03/01/2027 91 kg').question.about).toBe('dateOrder');
});

test.each([
  'Time,Weight,Change,BMI,\n" Oct 26, 2026",\n5:08 PM,92.0 kg,0.8 kg,28,\n6:19 AM,91.2 kg,--,--,',
  'Zeit,Gewicht,BMI\n" 26 Okt 2026",\n06:19,"91,2 kg",28',
  'Time of Measurement,Weight(lb),Fat-free Body Weight(lb),Optimal weight(kg)\n"10/26/2026, 11:20 PM",201.1,150,75',
  'Date,Time,Weight (kg)\n2026.10.26,19:00:00,93\n2026.10.26,07:00:00,91.2',
  'Date,Calories (kcal),Average weight (kg),Max weight (kg)\n2026-10-25,2000,,\n2026-10-26,2100,91.2,92',
  'MeasurementDate,WeightKg,WeightPound,CreatedDate\n2026-10-26,91.2,201.1,2027-01-01',
  'Date,Stone,Pounds\n26/10/2026,14,5',
  'Date,Weight (st)\n26/10/2026,14:5',
  'Date,Weight (kg)\n26.10.2026,91,2',
  'Date,Weight\n,kg\n46321,91.2',
  'type,unit,creationDate,startDate,value\nHKQuantityTypeIdentifierBodyMass,kg,2027-01-01,2026-10-26 00:30:00 +0900,91.2\nHKQuantityTypeIdentifierBodyMassIndex,count,2027-01-01,2026-10-27 07:00:00 +0900,31',
  `timestamp,weight grams\n${noon.toISOString()},91200`,
  `timestamp,weight_kg\n${noon / 1000},91.2`,
  'Date Weight (lb)\n2026-10-26 201.1',
  'Date,kg\nMon Oct 26 06:30:00 CET 2026,91.2',
  'Mon 26 Oct - 14st 5lb',
  '26.10.2026 91,2kg 24% fat',
  '26 Oct 7am 91.2 kg',
  '26.10.2026 91,2 kg\n27.10.2026 forgot',
])('reads %j', (source) => {
  expect(weightsIn(source)).toEqual([FIRST]);
});

test.each([
  'Body\nDate,Weight,BMI,Fat\n"26-10-2026","91.2","28","0"\n\nActivities\nDate,Floors,Steps,Distance\n"27-10-2026","45","9","7"',
  'com.samsung.health.weight,6320001,12\ncreate_time,start_time,height,weight,time_offset\n2027-01-01 10:00:00.000,2026-10-26 06:30:00.000,180,91.2,UTC+0100,',
  '"bone","comment","dateTime","fat","weight"\n0.0,"","2026-10-26 11:51",20.3,91.2',
  '2026-10-26,91.2\n2026-10-26,92',
  '26.10.2026;06:30;91,2',
  '26/10: 91.2',
])('reads %j in the unit that the driver names', (source) => {
  expect(weightsIn(source, { unit: 'kg' })).toEqual([FIRST]);
});

test('our own export comes back, wherever its first weight stands', () => {
  const empty = Object.fromEntries(COLLECTIONS.map((name) => [name, []]));
  const weights = [{ date: '2026-10-26', kg: 91.25 }];
  const activities = Array(300).fill({
    type: 'Weight training',
    doneAt: '2026-10-01T10:00:00Z',
    minutes: 45,
    kcal: 200,
  });
  const { text } = diaryCsv(
    { ...empty, weights, activities, complete: true, profile: { history: [] } },
    TODAY,
  );
  expect(weightsIn(Buffer.from(text))).toEqual(weights);
});

test('columns that name no weight, or two, are asked for', () => {
  const shared = 'Date,Her weight (kg),His weight (kg)\n2026-10-26,61,91.2';
  for (const source of [shared, 'Date,Pulse\n2026-10-26,64', '2026-10-26,91.2,27.1,49.4']) {
    expect(weightsIn(source).question.about).toBe('columns');
  }
  expect(weightsIn(shared, { columns: { date: 0, weight: 2 } })).toEqual([FIRST]);
});

test('each skipped row has its reason', () => {
  const rows = [
    'Date,kg',
    '2026-10-26 19:00,92',
    '2026-10-26 07:00,91.2',
    '2026-10-27,n/a',
    '2026-10-28,4.2',
    '2027-03-11,90',
    'Mean,91',
  ];
  expect(
    readWeights(rows.join('\n'), TODAY).found.skipped.map(({ line, reason }) => `${line} ${reason}`),
  ).toEqual([
    '2 The first weighing of this day counts',
    '4 No weight',
    '5 Not between 30 and 300 kg',
    '6 In the future',
    '7 No date',
  ]);
});

test('a date that is logged already is told apart', () => {
  const on = (day, kg) => ({ date: `2026-10-0${day}`, kg });
  const changes = planWeights([on(1, 90), on(2, 91.22), on(3, 92)], [on(2, 91.2), on(3, 91.9)]);
  expect(changes.map(({ status }) => status)).toEqual(['new', 'same', 'differs']);
});
