import { batchWriteSchema, type CheckedWrite } from '@driver-health/core/schemas/sync';
import type { DeviceClock } from '@driver-health/core/sync/clock';
import type { WriteResult } from '@driver-health/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import type { Session } from '../accounts/sessions';
import { getUser, withUserLocked } from '../accounts/users';
import { markItem } from '../content/marks';
import type { Db } from '../db/tables';
import { checked } from '../diary/schemas';
import { requireRole } from '../http/access';
import { ApiError } from '../http/apiError';
import { takeProfileBack, takeProfileChange } from '../profile/changes';
import { takeRemoval, takeSave } from './records';

/** One transaction, so a batch costs one sync to disk. A write that is refused has changed nothing by then. */
export function applyBatch(
  app: FastifyInstance,
  session: Session,
  writes: readonly unknown[],
  clock?: DeviceClock,
): Promise<WriteResult[]> {
  const { uid } = session;
  const admit = (record?: object): void => app.diaryCap.admit(uid, record);

  async function apply(db: Db, write: CheckedWrite): Promise<WriteResult> {
    switch (write.kind) {
      case 'mark':
        return { stored: await markItem(db, session, write.change) };
      case 'profile':
        return takeProfileChange(db, await getUser(db, uid), write, clock);
      case 'whole-profile':
        return takeProfileBack(db, await getUser(db, uid), write.profile);
      default: {
        requireRole(session, 'driver');
        const scope = { uid, collection: write.collection };
        return write.kind === 'save'
          ? takeSave(db, scope, write, admit)
          : takeRemoval(db, scope, write, admit);
      }
    }
  }

  return withUserLocked(app.database.db, uid, async (transaction) => {
    const results: WriteResult[] = [];
    for (const write of writes) {
      try {
        results.push(await apply(transaction, checked(batchWriteSchema, write)));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        results.push({ refusal: error.detail });
      }
    }
    return results;
  });
}
