import type { DiaryRecord } from '../records';
import type { PlainDate } from '../time/dates';
import type { Clock } from '../time/instants';

/** A day of a cycle. A day off has no parts. */
export interface RotaDay {
  name: string | null;
  parts: { start: Clock; end: Clock }[];
}

/** A cycle that begins on `from`. Its duties are stored as blocks, so that each can change alone. */
export interface Rota extends DiaryRecord {
  from: PlainDate;
  until: PlainDate;
  days: RotaDay[];
}
