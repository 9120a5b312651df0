import { tagOfSum } from '@driver-health/core/listTag';
import {
  marksSum,
  profileSum,
  rangeOfPart,
  type ChangedParts,
  type HeldSums,
  type ListName,
} from '@driver-health/core/sync/protocol';
import type { Session } from '../accounts/sessions';
import { getUser } from '../accounts/users';
import { listMarks } from '../content/marks';
import type { Db } from '../db/tables';
import { tagOfList } from '../diary/lists';
import { storedProfile } from '../profile/profiles';

async function isAsHeld(
  db: Db,
  { uid, role }: Session,
  name: ListName,
  part: string,
  sum: number,
): Promise<boolean> {
  if (name === 'marks') return marksSum(await listMarks(db, uid)) === sum;
  if (name === 'profile') {
    const user = await getUser(db, uid);
    return profileSum({ ...user, ...storedProfile(user) }) === sum;
  }
  if (role !== 'driver') return true;
  return (await tagOfList(db, { uid, collection: name }, rangeOfPart(part))) === tagOfSum(sum);
}

export async function changedParts(db: Db, session: Session, held: HeldSums): Promise<ChangedParts> {
  const changed: ChangedParts = {};
  for (const name of Object.keys(held) as ListName[]) {
    for (const [part, sum] of Object.entries(held[name]!)) {
      // A list that cannot be read spoils no other: the device asks for it, and that request reports the fault.
      if (!(await isAsHeld(db, session, name, part, sum).catch(() => false)))
        (changed[name] ??= []).push(part);
    }
  }
  return changed;
}
