import { changedFields, changesBetween, type Editing } from '@driver-health/core/content/editing';
import type { ContentTexts } from '@driver-health/core/content/form';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm, type Form } from '@/components/ui/useForm';
import { useUnsentTexts } from '@/context/ContentContext';

export interface EditingForm {
  form: Form<ContentTexts>;
  editing: Editing;
  unsaved: boolean;
  /** False if the device refused to store what was typed. */
  isKept: boolean;
  /** What is typed at this moment, for a save that has been waiting. */
  latest(): ContentTexts;
  /** Goes on from another version. Fields that differ from `sent` were typed since, and stay. */
  moveTo(next: Editing, sent: ContentTexts): void;
  forget(): Promise<void>;
}

/** The editor's form, which is stored on the device at every keystroke. */
export function useEditing(start: Editing): EditingForm {
  // Held from the start, so that a last render after a sign-out cannot store the text under another name.
  const [unsent] = useState(useUnsentTexts());
  const form = useForm(start.typed);
  const [basis, setBasis] = useState(start);
  const [isKept, setIsKept] = useState(true);
  const editing = useMemo(() => ({ ...basis, typed: form.draft }), [basis, form.draft]);
  const unsaved = changedFields(editing.opened, editing.typed).length > 0;

  const typed = useRef(start.typed);
  useEffect(() => {
    typed.current = editing.typed;
    (unsaved ? unsent.keep(editing) : unsent.drop(editing.id)).then(
      () => setIsKept(true),
      () => setIsKept(!unsaved),
    );
  }, [unsent, editing, unsaved]);

  return {
    form,
    editing,
    unsaved,
    isKept,
    latest: () => typed.current,
    moveTo(next, sent) {
      setBasis(next);
      form.set({ ...next.typed, ...changesBetween(sent, typed.current) });
    },
    // If it stays on the device, the editor can discard it from the list.
    forget: () => unsent.drop(start.id).catch(() => undefined),
  };
}
