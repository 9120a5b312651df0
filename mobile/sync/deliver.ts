import type { Collection, RecordOf } from '@driver-health/core/collections';
import type { DiaryRecord } from '@driver-health/core/records';
import type { ApiErrorDetail } from '@driver-health/core/schemas/errors';
import { epochOf } from '@driver-health/core/time/instants';
import { WHOLE, type PageChange, type PageSets } from '../storage/pages';
import type { RecordWrite, Write } from '../storage/writes';
import type { Api } from './api/api';
import { isRefusal } from './api/failure';
import { afterAnswer, afterReplacing } from './pageUpdates';
import { withMark } from './views/contentViews';

/** The server's last word on a write: what it means for the pages, and its reason if it refused. */
export interface Outcome {
  revise(pageSets: PageSets): PageChange[];
  refusal?: ApiErrorDetail;
}

export const DELETED_ELSEWHERE: ApiErrorDetail = {
  code: 'deleted_elsewhere',
  message: 'This entry was deleted on another device before your change arrived.',
};

const NO_CHANGE = (): PageChange[] => [];

async function storeRecord<C extends Collection>(
  api: Api,
  { collection, record, isEdit, confirmOverlap }: RecordWrite<C>,
): Promise<RecordOf[C]> {
  const body = { ...record, confirmOverlap };
  if (isEdit) {
    try {
      return await api.update(collection, body);
    } catch (error) {
      // Its first version was refused, or it is deleted. A POST tells which, and revives nothing.
      if (!isRefusal(error, 404)) throw error;
    }
  }
  const stored = await api.create(collection, body);
  const wasThereAlready = epochOf(stored.editedAt) < epochOf(record.editedAt);
  return wasThereAlready ? api.update(collection, body) : stored;
}

/**
 * Only the weight that the driver saw gives way. It is deleted by its id, because the API's `replace` would
 * also take one that another phone has put there since.
 */
async function storeWithConsent(api: Api, write: RecordWrite): Promise<RecordOf[Collection]> {
  try {
    return await storeRecord(api, write);
  } catch (error) {
    const inTheWay = isRefusal(error, 409) ? (error.detail.conflict as DiaryRecord | undefined) : undefined;
    const { replaces } = write;
    if (
      !replaces ||
      inTheWay?.id !== replaces.id ||
      epochOf(inTheWay.editedAt) > epochOf(replaces.editedAt)
    ) {
      throw error;
    }
    await api.remove(write.collection, replaces.id);
    return storeRecord(api, write);
  }
}

async function deliverRecord(api: Api, write: RecordWrite): Promise<Outcome> {
  const { collection, record, replaces, isEdit } = write;
  try {
    const stored = await storeWithConsent(api, write);
    return { revise: (pageSets) => afterAnswer(pageSets, collection, { stored, goneId: replaces?.id }) };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (error.status === 410 || error.status === 404) {
      return {
        revise: (pageSets) => afterAnswer(pageSets, collection, { goneId: record.id }),
        refusal: isEdit || error.status === 404 ? DELETED_ELSEWHERE : undefined,
      };
    }
    // The record in the way is news to this device, and the form that fixes the write has to know it.
    const stored = error.detail.conflict as RecordOf[Collection] | undefined;
    return { revise: (pageSets) => afterAnswer(pageSets, collection, { stored }), refusal: error.detail };
  }
}

async function deliverKind(api: Api, write: Write): Promise<Outcome> {
  switch (write.kind) {
    case 'save':
      return deliverRecord(api, write);
    case 'remove':
      await api.remove(write.collection, write.id);
      return { revise: (pageSets) => afterAnswer(pageSets, write.collection, { goneId: write.id }) };
    case 'profile': {
      const profile = await api.changeProfile(write.change);
      return { revise: (pageSets) => afterReplacing(pageSets, 'profile', [profile]) };
    }
    case 'mark': {
      const mark = await api.mark(write.change);
      return {
        revise: (pageSets) =>
          afterReplacing(pageSets, 'marks', withMark(pageSets.marks?.[WHOLE]?.rows ?? [], mark)),
      };
    }
    case 'damaged':
      return { revise: NO_CHANGE };
  }
}

/** Sends one write. It rejects where the write has to stay and be sent again. */
export async function deliver(api: Api, write: Write): Promise<Outcome> {
  try {
    return await deliverKind(api, write);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // A mark is refused when its article was withdrawn, which leaves the driver nothing to fix.
    return { revise: NO_CHANGE, refusal: write.kind === 'mark' ? undefined : error.detail };
  }
}
