import { plusDays } from '@driver-health/core/time/dates';

const at = (date, clock, serial) => `${date}T${clock}:00.${String(serial).padStart(3, '0')}+01:00`;

const text = (field) => ({ field, write: (serial) => ({ [field]: String(serial) }), read: Number });
const number = (field, lowest, perUnit = 1) => ({
  field,
  write: (serial) => ({ [field]: lowest + serial / perUnit }),
  read: (value) => Math.round((value - lowest) * perUnit),
});
const time = (field, write = (serial, date) => ({ [field]: at(date, '10:00', serial) })) => ({
  field,
  write,
  read: (value) => Date.parse(value) % 1000,
});

/** What the driver can change on its own. Each value carries a serial number, which traces it to one act. */
export const ASPECTS = {
  weights: [{ ...number('kg', 50, 10), write: (serial, date) => ({ kg: 50 + serial / 10, date }) }],
  'food-logs': [text('foodName'), time('eatenAt')],
  activities: [text('type'), time('doneAt')],
  'time-blocks': [
    text('name'),
    time('end', (serial, date) => ({
      start: at(date, '22:00', serial),
      end: at(plusDays(date, 1), '06:00', serial),
    })),
  ],
  foods: [text('name'), number('kcalPer100g', 0)],
  profile: [number('heightCm', 120, 10), number('kcalTargetOverride', 2000)],
};

/** The serial numbers in a version of a record or the profile. */
export function serialsIn(version: object | undefined, aspects): number[] {
  return aspects.flatMap(({ field, read }) => (version?.[field] ? [read(version[field])] : []));
}
