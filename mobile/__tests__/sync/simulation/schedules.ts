import fc from 'fast-check';

export const FAULTS = [
  'lostReply',
  'timeout',
  'timeoutThenArrives',
  'signedOut',
  'refusal',
  'tooManyRequests',
  'serverError',
  'serverErrorAfterCommit',
  'portalPage',
  'portal401',
  'proxy404',
] as const;

export type Fault = (typeof FAULTS)[number];

/** Few dates, on both sides of a month's and a year's edge, so that the two devices keep colliding. */
export const DATES = ['2024-12-31', '2025-01-01', '2025-02-28', '2025-03-01'];
export const WHOLE_RANGE = { from: '2024-12-01', to: '2025-03-31' };

const step = (weight: number, type: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), on: fc.constantFrom(0, 1), ...fields }),
});

const pick = fc.nat(7);
const date = fc.constantFrom(...DATES);

const anyStep = fc.oneof(
  step(8, 'create', {
    collection: fc.constantFrom('weights', 'weights', 'food-logs', 'activities', 'time-blocks', 'foods'),
    date,
    pick,
  }),
  step(8, 'edit', { pick, date }),
  step(3, 'remove', { pick }),
  step(1, 'changeProfile'),
  step(2, 'collide', { collection: fc.constantFrom('weights', 'time-blocks'), date, pick }),
  step(6, 'resolve', { pick, choice: fc.constantFrom('fix', 'discard', 'sendAgain'), date }),
  step(8, 'fault', {
    fault: fc.constantFrom(...FAULTS),
    times: fc.constantFrom(1, 1, 2, 8),
    onReads: fc.boolean(),
  }),
  // Half-steps of the network, so that everything else can happen while a request or its reply is under way.
  step(6, 'carry', { hops: fc.integer({ min: 1, max: 12 }) }),
  step(6, 'wait', { seconds: fc.constantFrom(1, 1, 10, 70) }),
  step(4, 'refresh'),
  step(1, 'view'),
  step(1, 'setOnline', { online: fc.boolean() }),
  step(3, 'killAtWrite', { writes: fc.nat(5) }),
  step(1, 'restart'),
  step(1, 'fillStore', { spareBytes: fc.constantFrom(0, 200, 600, Infinity) }),
  step(2, 'lateArrival'),
);

export const schedules = fc.record({
  /** How far the second device's clock is off. */
  skewMinutes: fc.constantFrom(0, 0, -90, 90),
  steps: fc.array(anyStep, { minLength: 1, maxLength: 60, size: 'max' }),
});
