import type { Collection, Consents, RecordOf } from '@driver-health/core/collections';
import { blockConflict } from '@driver-health/core/shifts/blocks';
import type { ApiErrorDetail } from '@driver-health/core/schemas/errors';
import type { Instant } from '@driver-health/core/time/instants';

/** A record with the fields that only the server sets. */
export type Stored<C extends Collection> = RecordOf[C] & {
  uid: string;
  createdAt?: Instant;
  ownerUid?: string;
};

/** What a write does about its neighbours: it is refused, or one of them gives way. */
export type Clash = { refusal: ApiErrorDetail } | { replaces: string };

interface CollectionRules<C extends Collection> {
  /** Set when the record is created, and kept through edits. */
  stamps?(uid: string): Pick<Stored<C>, 'createdAt' | 'ownerUid'>;
  /** For collections whose records can stand in each other's way. */
  neighbours?: {
    withinDays: number;
    clash(record: RecordOf[C], consents: Consents, others: RecordOf[C][]): Clash | null;
  };
}

/** How far apart the local dates of one record can lie: 24 hours, plus the widest gap between two offsets. */
export const MAX_SPAN_DAYS = 3;

/** All that the server does differently for each collection. */
export const COLLECTION_RULES: { [C in Collection]: CollectionRules<C> } = {
  weights: {
    stamps: () => ({ createdAt: new Date().toISOString() }),
    neighbours: {
      withinDays: 0,
      clash(_weighing, { replace }, [conflict]) {
        if (!conflict) return null;
        if (replace) return { replaces: conflict.id };
        const message = `There is already a weight for this date: ${conflict.kg} kg.`;
        return { refusal: { code: 'date_taken', message, field: 'date', conflict } };
      },
    },
  },
  'food-logs': {},
  activities: {},
  'time-blocks': {
    neighbours: {
      // Blocks logged in different zones can overlap without sharing a local date.
      withinDays: MAX_SPAN_DAYS,
      clash(block, consents, others) {
        const refusal = blockConflict({ ...block, ...consents }, others);
        return refusal && { refusal };
      },
    },
  },
  foods: { stamps: (uid) => ({ ownerUid: uid }) },
  meals: {},
  pins: {},
  'food-words': {},
  rotas: {},
  'day-marks': {},
};
