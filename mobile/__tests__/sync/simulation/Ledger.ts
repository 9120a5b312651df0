import { expect } from 'vitest';
import { ASPECTS, serialsIn } from './aspects';

export interface Act {
  serial: number;
  device: number;
  kind: 'change' | 'removal';
  collection: string;
  id: string;
  /** The changes that the driver saw, and meant it to take the place of. */
  overwrites: number[];
}

/** What the driver did and saw confirmed, kept apart from the code under test. */
export class Ledger {
  readonly acts: Act[] = [];
  private serials = 0;
  private readonly announced = new Set<number>();
  private lastBeforeRestore = 0;

  nextSerial() {
    return ++this.serials;
  }

  noteRestore() {
    this.lastBeforeRestore = this.serials;
  }

  /** Notes what a device lists under "Not saved". A question names only the fields that clash. */
  noteListed(refused) {
    for (const { write, refusal } of refused) {
      const aspects = ASPECTS[write.collection ?? 'profile'].filter(
        ({ field }) => refusal.fields?.includes(field) ?? true,
      );
      const serials =
        write.kind === 'remove'
          ? this.acts
              .filter(({ kind, id }) => kind === 'removal' && id === write.id)
              .map(({ serial }) => serial)
          : serialsIn(write.record ?? write.change, aspects);
      serials.forEach((serial) => this.announced.add(serial));
    }
  }

  wasAnnounced({ serial }: Act) {
    return this.announced.has(serial);
  }

  /** `stored` has the server's records by collection, and its profile as one more. */
  check(stored: Record<string, object[]>) {
    const idsBySerial = Object.entries(stored).flatMap(([collection, records]) =>
      records.flatMap((record) =>
        serialsIn(record, ASPECTS[collection]).map((serial) => ({ serial, id: record.id })),
      ),
    );
    for (const { serial, id } of idsBySerial) {
      const origin = this.acts.find((act) => act.serial === serial);
      expect(id, `change ${serial} is stored once, under its own id`).toBe(origin?.id);
    }

    const isAccountedFor = (act: Act) => {
      const isGone = !idsBySerial.some(({ id }) => id === act.id);
      const holds = act.kind === 'removal' ? isGone : idsBySerial.some(({ serial }) => serial === act.serial);
      return (
        holds ||
        this.wasAnnounced(act) ||
        this.acts.some((later) => later.overwrites.includes(act.serial) && isAccountedFor(later)) ||
        (isGone && act.serial <= this.lastBeforeRestore && this.wasDeleted(act.id))
      );
    };
    for (const act of this.acts)
      expect(
        isAccountedFor(act),
        `${act.kind} ${act.serial} is on the server, overwritten or announced`,
      ).toBe(true);
  }

  /** A restored server cannot know that a deletion overlooks a change which it has lost. */
  private wasDeleted(id: string) {
    const serials = this.acts.filter((act) => act.id === id).map(({ serial }) => serial);
    return this.acts.some((act) =>
      act.id === id ? act.kind === 'removal' : act.overwrites.some((serial) => serials.includes(serial)),
    );
  }
}
