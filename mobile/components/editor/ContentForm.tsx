import type { ContentType } from '@driver-health/core/choices';
import { contentTexts, readContent } from '@driver-health/core/content/form';
import type { Content } from '@driver-health/core/records';
import type { ReactNode } from 'react';
import { secondsText } from '@/components/content/contentText';
import { TYPE_WORDS } from '@/components/content/typeWords';
import { Sheet } from '@/components/navigation/Sheet';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Banner } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { useForm } from '@/components/ui/useForm';
import { BodyField } from './BodyField';
import { ExerciseCategoryChoice, PictureChoice } from './ExerciseChoices';
import { useContentWrites } from './useContentWrites';

const STATUSES = [
  { value: 'draft', label: 'Draft' },
  { value: 'published', label: 'Published' },
] as const;

const CATEGORY_HINTS: Partial<Record<ContentType, string>> = {
  tip: 'Optional. Tips with the same category are listed together.',
  welfare: 'Optional. Offers with the same category are listed together.',
};

export function ContentForm({ type, item }: { type: ContentType; item?: Content }): ReactNode {
  const form = useForm(() => contentTexts(type, item));
  const { draft, set, tried } = form;
  const readings = readContent(type, draft);
  const { busy, failure, save, remove } = useContentWrites(type, item);
  const { one } = TYPE_WORDS[type];

  const seconds = readings.durationSec.value;
  const firstError = Object.values(readings).find((reading) => reading.error)?.error;
  // The field at fault may be scrolled out of view.
  const problem = tried && firstError ? `Not saved. ${firstError}` : failure;
  const publishing = draft.status === 'published' && item?.status !== 'published';
  const submit = async (): Promise<void> => {
    const values = form.submit(readings);
    if (values) await save({ ...values, status: draft.status });
  };

  return (
    <Sheet
      title={`${item ? 'Edit' : 'New'} ${one}`}
      unsaved={form.changed}
      action={
        item && (
          <IconButton
            icon="trash-outline"
            tone="error"
            label={`Delete ${one}`}
            disabled={busy}
            onPress={remove}
          />
        )
      }
      footer={
        <>
          {problem !== null && <Banner tone="error" text={problem} />}
          <Button
            label={publishing ? 'Publish' : draft.status === 'draft' ? 'Save draft' : 'Save'}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <Field label="Title" {...form.field('title', readings.title)} />
        {type === 'exercise' ? (
          <ExerciseCategoryChoice
            value={draft.category}
            error={tried ? readings.category.error : undefined}
            onChange={(category) => set({ category })}
          />
        ) : (
          <Field
            label="Category"
            hint={CATEGORY_HINTS[type] ?? 'Optional.'}
            {...form.field('category', readings.category)}
          />
        )}
        {(type === 'exercise' || type === 'stress') && (
          <Field
            label="Duration"
            numeric
            unit="seconds"
            hint={
              seconds
                ? `The timer runs for ${secondsText(seconds)}.`
                : type === 'stress'
                  ? 'Leave it empty for an article without guided breathing.'
                  : undefined
            }
            {...form.field('duration', readings.durationSec)}
          />
        )}
        {type === 'exercise' && (
          <PictureChoice
            value={draft.imageUrl}
            error={tried ? readings.imageUrl.error : undefined}
            onChange={(imageUrl) => set({ imageUrl })}
          />
        )}
      </Card>
      <BodyField {...form.field('body', readings.body)} />
      <Card>
        <Segmented
          label="Publish state"
          captioned
          options={STATUSES}
          value={draft.status}
          onChange={(status) => set({ status })}
          hint={
            draft.status === 'draft' ? 'Only editors see a draft.' : 'Every driver sees it once you save.'
          }
        />
      </Card>
    </Sheet>
  );
}
