import type { Weighing } from '@driver-health/core/records';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import { DELETED_ELSEWHERE } from '@driver-health/core/sync/refusals';
import { pickFields } from '@driver-health/core/values';
import type { RecordWrite } from '@/storage/writes';
import type { DiaryActions } from '@/sync/diary';
import { removing, saving } from '@/sync/steps';
import type { RefusedItem } from '@/sync/views/outboxViews';
import { kgText } from '@/utils/format';
import { describeFields } from './describeFields';
import type { Choice } from './useAnswering';

interface Side {
  label: string;
  /** What the toast says. */
  done: string;
}

/** Two devices disagree. Choosing the other one's side only drops the write. */
export interface Question {
  reason: string;
  theirs: Side;
  mine: Side & { choose: Choice };
}

const keeping = (what: string): Side => ({ label: `Keep ${what}`, done: `Kept ${what}` });

/** A longer description does not fit a button. */
const LABEL_CHARS = 24;

function whichVersion(theirs: string, mine: string, choose: Choice): Question {
  const fits = theirs !== mine && Math.max(theirs.length, mine.length) <= LABEL_CHARS;
  return {
    reason: `This was changed on another device too. There: ${theirs}. Here: ${mine}. Which do you want to keep?`,
    theirs: keeping(fits ? theirs : 'the other device’s'),
    mine: { ...keeping(fits ? mine : 'this device’s'), choose },
  };
}

/** `rival` is the version on show that the write lost to. Null where a refusal is no matter of two devices. */
export function questionOver(
  { write, refusal }: RefusedItem,
  rival: object | undefined,
  { apply, changeProfile }: DiaryActions,
): Question | null {
  const { code, fields } = refusal;
  const saveAs = ({ collection }: RecordWrite, record: object): ReturnType<Choice> =>
    apply(saving(collection, [record as RecordWrite['record']]));

  if (write.kind === 'save' && code === DELETED_ELSEWHERE.code) {
    const choose: Choice = () => saveAs(write, { ...write.record, confirmOverlap: write.confirmOverlap });
    return {
      reason: `${refusal.message} Do you want it back, with your change?`,
      theirs: { label: 'Leave it deleted', done: 'It stays deleted' },
      mine: { label: 'Restore it', done: 'Entry restored', choose },
    };
  }
  if (!rival) return null;
  if (write.kind === 'save' && code === 'date_taken') {
    const [theirs, mine] = [rival, write.record].map((weighing) => kgText((weighing as Weighing).kg));
    return {
      reason: `Another device saved ${theirs} for this date. Which weight do you want to keep?`,
      theirs: keeping(theirs!),
      mine: { ...keeping(mine!), choose: () => saveAs(write, { ...write.record, replace: true }) },
    };
  }
  if (!fields) return null;

  const theirs = describeFields(rival, fields);
  switch (write.kind) {
    case 'save':
      return whichVersion(theirs, describeFields(write.record, fields), () =>
        saveAs(write, {
          ...rival,
          ...pickFields(write.record, fields),
          confirmOverlap: write.confirmOverlap,
        }),
      );
    case 'profile':
      return whichVersion(theirs, describeFields(write.change, fields), async () => {
        await changeProfile(pickFields(write.change, fields));
        return () => changeProfile(pickFields(rival as ProfileChange, fields));
      });
    case 'remove':
      return {
        reason: `You deleted this, but another device changed it: ${theirs}. Do you still want to delete it?`,
        theirs: { label: 'Keep it', done: 'Entry kept' },
        mine: {
          label: 'Delete it',
          done: 'Entry deleted',
          choose: () => apply(removing(write.collection, [write])),
        },
      };
    default:
      return null;
  }
}
