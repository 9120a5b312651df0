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

const part = (
  acts: string[],
  collections = ['weights', 'weights', 'food-logs', 'activities', 'time-blocks', 'foods'],
) => fc.record({ act: fc.constantFrom(...acts), collection: fc.constantFrom(...collections), date, pick });
const anyPart = part(['create', 'create', 'create', 'edit', 'edit', 'editOtherField', 'remove']);
const changeOfShown = part(['edit', 'edit', 'editOtherField', 'remove']);

const anyStep = fc.oneof(
  step(14, 'change', { parts: fc.tuple(anyPart) }),
  step(3, 'change', { parts: fc.array(anyPart, { minLength: 2, maxLength: 4 }) }),
  step(3, 'changeProfile', { pick }),
  // Both devices log the same date, or change the same record, neither knowing of the other.
  step(2, 'collide', { parts: part(['create'], ['weights', 'time-blocks']).map((both) => [both, both]) }),
  step(3, 'collide', {
    parts: fc
      .tuple(changeOfShown, changeOfShown)
      .map(([first, second]) => [first, { ...second, pick: first.pick }]),
  }),
  step(2, 'backUp'),
  step(2, 'restore', { forgetsSignIns: fc.boolean() }),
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
  step(2, 'fillStore', { spareBytes: fc.constantFrom(-100_000, 0, 200, 600, Infinity) }),
  step(2, 'lateArrival'),
);

export const schedules = fc.record({
  /** How far the second device's clock is off. */
  skewMinutes: fc.constantFrom(0, 0, -90, 1500),
  /** A device that gives up pages is no backup, so restores exclude full stores and revoked sign-ins. */
  hasRestores: fc.constantFrom(false, false, true),
  steps: fc.array(anyStep, { minLength: 1, maxLength: 60, size: 'max' }),
});
