import type { ProfileChange } from '@driver-health/core/schemas/profile';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { BodyFields } from './BodyFields';
import { TargetFields } from './TargetFields';
import { ProfileFigures } from './TargetPreview';
import { useProfileDraft } from './useProfileDraft';
import { useProfileSave } from './useProfileSave';

interface ProfileFormProps {
  /** Values that the server refused, which the form opens with. */
  toFix?: ProfileChange;
  /** Leaves out the fields about the body, unless the weight is missing. */
  goalOnly?: boolean;
  onSaved?(): void;
  /** Puts the fields and the footer on a screen. */
  children(parts: { fields: ReactNode; footer: ReactNode; unsaved: boolean }): ReactNode;
}

/** The one profile form, for onboarding, for Settings and for setting a goal. */
export function ProfileForm({ toFix, goalOnly, onSaved, children }: ProfileFormProps): ReactNode {
  const draft = useProfileDraft(toFix);
  const { form, readings } = draft;
  const [withBody] = useState(!goalOnly || form.draft.weight === '');
  const saveProfile = useProfileSave(draft.today);
  const incomplete = form.tried && Object.values(readings).some(({ error }) => error !== undefined);

  async function save(): Promise<void> {
    const values = form.submit(readings);
    if (values && (await saveProfile(values))) onSaved?.();
  }

  const fields = (
    <>
      {withBody && <BodyFields {...draft} />}
      <TargetFields {...draft} />
    </>
  );
  const footer = (
    <>
      {incomplete && (
        <Txt variant="label" tone="error" centered>
          Check the fields marked in red.
        </Txt>
      )}
      <Inline>
        <ProfileFigures {...draft} />
        <Button flex={1} label="Save" onPress={save} />
      </Inline>
    </>
  );
  return children({ fields, footer, unsaved: form.changed });
}
