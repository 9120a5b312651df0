import type { Collection, RecordOf } from '@driver-health/core/collections';
import type { DiaryRecord } from '@driver-health/core/records';
import { DELETED_ELSEWHERE } from '@driver-health/core/sync/refusals';
import { pickFields } from '@driver-health/core/values';
import { isAboutRecord, subjectOf, type RecordWrite, type Removal } from '../storage/writes';
import { editedRecord, newRecord } from './newWrites';
import { deletionsOf } from './pageUpdates';
import type { Platform } from './platform';
import type { DiaryState } from './state';
import type { RemoveStep, SaveStep, Step } from './steps';
import { refusedItems } from './views/outboxViews';
import { Overlay } from './views/overlay';
import { storedRecords, storedWithIds } from './views/recordViews';

type AnyRecord = RecordOf[Collection];

/** Turns the steps of one change into writes, and into the steps that take it back. Each step sees those before it. */
export class ChangePlan {
  readonly writes: (RecordWrite | Removal)[] = [];
  private readonly back: Step[] = [];
  private readonly views = new Map<Collection, Overlay<Collection>>();
  private readonly refused = new Map<string, { record?: AnyRecord; code: string }>();
  /** A deleted id stays deleted, so a record that returns gets a new one. */
  private readonly returningIds = new Map<unknown, string>();
  private readonly ids: ReadonlySet<unknown>;

  constructor(
    private readonly state: DiaryState,
    private readonly platform: Pick<Platform, 'now' | 'newId'>,
    /** By id, the versions that open forms started from. */
    private readonly inForms: ReadonlyMap<string, DiaryRecord>,
    steps: readonly Step[],
  ) {
    this.ids = new Set(
      steps.flatMap((step) => ('remove' in step ? step.remove : step.isNew ? [] : step.save.id)),
    );
    for (const { write, refusal } of refusedItems(state)) {
      if (isAboutRecord(write))
        this.refused.set(subjectOf(write), { record: write.record, code: refusal.code });
    }
    for (const step of steps) {
      const write = 'save' in step ? this.save(step) : this.remove(step);
      this.writes.push(write);
      this.viewOf(write.collection).take(write);
    }
  }

  get undoSteps(): Step[] {
    // What pointed at a returning record, as a pin does at its meal, follows it to its new id.
    const renamed = (record: object): unknown =>
      Object.fromEntries(
        Object.entries(record).map(([field, value]) => [field, this.returningIds.get(value) ?? value]),
      );
    return this.back
      .map((step) => ('save' in step ? { ...step, save: renamed(step.save) } : renamed(step)) as Step)
      .reverse();
  }

  private viewOf(collection: Collection): Overlay<Collection> {
    const { state, views, ids } = this;
    if (!views.has(collection)) {
      // Only a weight can meet a record that no step names: the other one of its date.
      const stored =
        collection === 'weights' ? storedRecords(state, collection) : storedWithIds(state, collection, ids);
      views.set(collection, new Overlay(collection, stored, state.outbox));
    }
    return views.get(collection)!;
  }

  /** The version that the driver acted on, which a refresh may have replaced since. */
  private seenVersion({ collection, from }: Step, id: string): AnyRecord | undefined {
    const opened = (from?.id === id ? from : this.inForms.get(id)) as AnyRecord | undefined;
    return opened ?? this.viewOf(collection).get(id) ?? this.refused.get(id)?.record;
  }

  private isRefusedAndDeleted(id: string): boolean {
    const code = this.refused.get(id)?.code;
    return (
      code === DELETED_ELSEWHERE.code || (code !== undefined && deletionsOf(this.state.pageSets).has(id))
    );
  }

  private save(step: SaveStep): RecordWrite {
    const { collection } = step;
    const { replace, confirmOverlap, ...typed } = step.save;
    const fields = typed as AnyRecord;
    const view = this.viewOf(collection);
    const wasDeleted = view.isRemoved(fields.id) || this.isRefusedAndDeleted(fields.id);
    const base = wasDeleted ? undefined : this.seenVersion(step, fields.id);
    const record = base
      ? editedRecord(base, fields, this.platform)
      : newRecord({ ...fields, id: wasDeleted ? this.platform.newId() : fields.id }, this.platform);

    const replaced = replace ? view.rivalOf(record) : undefined;
    if (replaced) this.noteReturn(collection, replaced);
    const before = view.get(record.id);
    this.back.push(
      before
        ? restoring(collection, pickFields(before, Object.keys({ ...record, ...before })), record)
        : { collection, remove: record.id, from: record },
    );
    return {
      kind: 'save',
      collection,
      record,
      isEdit: base !== undefined,
      confirmOverlap,
      replaces: replaced && { id: replaced.id, editedAt: replaced.editedAt, edits: replaced.edits },
      ...(wasDeleted && { formerId: fields.id }),
    };
  }

  private remove(step: RemoveStep): Removal {
    const { collection, remove: id } = step;
    const shown = this.viewOf(collection).get(id);
    if (shown) this.noteReturn(collection, shown);
    return { kind: 'remove', collection, id, record: this.seenVersion(step, id) };
  }

  private noteReturn(collection: Collection, record: AnyRecord): void {
    this.returningIds.set(record.id, this.platform.newId());
    this.back.push(restoring(collection, record));
  }
}

/** What was agreed to when a block was first saved holds when it comes back. */
function restoring(collection: Collection, record: object, from?: DiaryRecord): Step {
  return { collection, save: { ...record, confirmOverlap: true }, from } as Step;
}
