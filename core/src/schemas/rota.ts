import { z } from 'zod';
import { LIMITS, limitMessage } from '../limits';
import { clock, identity, name, orNull, plainDate } from './fields';

const rotaDay = z.object({
  name: orNull(name),
  parts: z
    .array(z.object({ start: clock, end: clock }), 'The parts must be a list.')
    .max(LIMITS.dutyParts.max, limitMessage(LIMITS.dutyParts)),
});

export const rota = z
  .object({
    ...identity,
    from: plainDate,
    until: plainDate,
    days: z
      .array(rotaDay, 'The days must be a list.')
      .min(LIMITS.rotaDays.min, limitMessage(LIMITS.rotaDays))
      .max(LIMITS.rotaDays.max, limitMessage(LIMITS.rotaDays)),
  })
  .refine(({ from, until }) => from <= until, { path: ['until'], error: 'The rota ends before it starts.' });
