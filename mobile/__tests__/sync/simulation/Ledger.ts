import { expect } from 'vitest';

/** Each save carries its serial number in a field, so any stored version can be traced to one action. */
export const SERIAL_FIELDS = {
  weights: { write: (serial) => ({ kg: 50 + serial }), read: ({ kg }) => kg - 50 },
  'food-logs': {
    write: (serial) => ({ foodName: String(serial) }),
    read: ({ foodName }) => Number(foodName),
  },
  activities: { write: (serial) => ({ type: String(serial) }), read: ({ type }) => Number(type) },
  foods: { write: (serial) => ({ name: String(serial) }), read: ({ name }) => Number(name) },
  'time-blocks': {
    write: (serial, { end }) => ({ end: `${end.slice(0, 19)}.${String(serial).padStart(3, '0')}+01:00` }),
    read: ({ end }) => Date.parse(end) % 1000,
  },
};

interface Action {
  serial: number;
  device: number;
  kind: 'save' | 'remove';
  collection: string;
  id: string;
  /** The saves that led to the version it was made from. */
  ancestors: number[];
  editedAt?: string;
  /** The weight that the driver agreed to replace. */
  replaces?: string;
  /** The deleted entry that it brings back under a new id. */
  formerId?: string;
  discarded?: boolean;
}

/** What the driver did and saw confirmed, kept apart from the code under test. */
export class Ledger {
  readonly actions: Action[] = [];

  ancestorsOf(collection: string, base?: object) {
    const serial = base && SERIAL_FIELDS[collection].read(base);
    return base ? [serial, ...this.actions.find((action) => action.serial === serial).ancestors] : [];
  }

  /** The action behind a write in "Not saved". */
  actionFor(device: number, write) {
    return this.actions.findLast(
      (action) =>
        action.device === device &&
        action.kind === write.kind &&
        (write.kind === 'save'
          ? action.serial === SERIAL_FIELDS[write.collection].read(write.record)
          : action.id === write.id),
    );
  }

  /** `stored` has the server's records by collection; `notSaved` has each device's refused writes. */
  check(stored: Record<string, object[]>, notSaved: object[][]) {
    const listed = notSaved.flatMap((writes, device) => writes.map((write) => this.actionFor(device, write)));
    const onServer = Object.entries(stored).flatMap(([collection, records]) =>
      records.map((record) => ({ id: record.id, serial: SERIAL_FIELDS[collection].read(record) })),
    );

    for (const { id, serial } of onServer) {
      const origin = this.actions.find((action) => action.serial === serial);
      expect(id, `save ${serial} is stored once, under its own id`).toBe(origin?.id);
    }
    for (const action of this.actions) {
      if (action.discarded || listed.includes(action)) continue;
      const present = onServer.find(({ id }) => id === action.id);
      const isAccountedFor =
        action.kind === 'remove'
          ? !present || this.isFollowedOnItsDevice(action)
          : present?.serial === action.serial || this.wasReplaced(action, present !== undefined);
      expect(isAccountedFor, `${action.kind} ${action.serial} is on the server, replaced or listed`).toBe(
        true,
      );
    }
  }

  /** A removal that was set aside gives way to what the driver does with the record next. */
  private isFollowedOnItsDevice({ serial, device, id }: Action) {
    return this.actions.some((other) => other.serial > serial && other.device === device && other.id === id);
  }

  private wasReplaced(save: Action, isPresent: boolean) {
    return this.actions.some((other) => {
      const deletesIt = other.replaces === save.id || (other.kind === 'remove' && other.id === save.id);
      // A deletion also wins over an edit that its device had not seen.
      if (deletesIt && !isPresent) return true;
      if (other === save || (other.id !== save.id && other.formerId !== save.id)) return false;
      if (other.device === save.device || other.ancestors.includes(save.serial))
        return other.serial > save.serial;
      // Of two edits that did not know of each other, the devices' clocks say which is the later.
      return !save.ancestors.includes(other.serial) && other.editedAt >= save.editedAt;
    });
  }
}
