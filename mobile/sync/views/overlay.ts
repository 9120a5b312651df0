import type { Collection, RecordOf } from '@driver-health/core/collections';
import type { Weighing } from '@driver-health/core/records';
import { isAboutRecord, type NewItem, type RecordWrite, type Removal } from '../../storage/writes';

export function waitingWrites(collection: Collection, outbox: readonly NewItem[]): (RecordWrite | Removal)[] {
  return outbox
    .filter(({ refusal }) => !refusal)
    .map(({ write }) => write)
    .filter(isAboutRecord)
    .filter((write) => write.collection === collection);
}

/** The server's records with the waiting writes laid over them. Each write costs the same, however many there are. */
export class Overlay<C extends Collection> {
  /** Null for a record that a write takes away. */
  private readonly byId = new Map<string, RecordOf[C] | null>();
  /** Until the next refresh, a date can hold two. */
  private readonly weighingsByDate = new Map<string, RecordOf[C][]>();

  constructor(
    private readonly collection: C,
    stored: readonly RecordOf[C][],
    outbox: readonly NewItem[],
  ) {
    for (const record of stored) this.put(record);
    for (const write of waitingWrites(collection, outbox)) this.take(write);
  }

  get records(): RecordOf[C][] {
    return [...this.byId.values()].filter((record) => record !== null);
  }

  get(id: string): RecordOf[C] | undefined {
    return this.byId.get(id) ?? undefined;
  }

  isRemoved(id: string): boolean {
    return this.byId.get(id) === null;
  }

  /** The other record that leaves no room for this one: the weight that is listed first on its date. */
  rivalOf(record: RecordOf[C]): RecordOf[C] | undefined {
    return this.weighingsByDate
      .get((record as Weighing).date)
      ?.filter((other) => other.id !== record.id && this.get(other.id) === other)
      .sort((a, b) => (a.editedAt + a.id < b.editedAt + b.id ? -1 : 1))[0];
  }

  take(write: RecordWrite | Removal): void {
    if (write.kind === 'remove') return void this.byId.set(write.id, null);
    const record = write.record as RecordOf[C];
    const rival = this.rivalOf(record);
    if (rival) this.byId.delete(rival.id);
    this.put(record);
  }

  private put(record: RecordOf[C]): void {
    this.byId.set(record.id, record);
    if (this.collection !== 'weights') return;
    const { date } = record as Weighing;
    this.weighingsByDate.set(date, [...(this.weighingsByDate.get(date) ?? []), record]);
  }
}
