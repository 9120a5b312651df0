import type { ContentType } from '@driver-health/core/choices';
import { isPublishing, type Editing } from '@driver-health/core/content/editing';
import { readContent } from '@driver-health/core/content/form';
import type { Content } from '@driver-health/core/records';
import type { ReactNode } from 'react';
import { Article } from '@/components/content/Article';
import { captionOf, categoryText, secondsText } from '@/components/content/contentText';
import { TYPE_WORDS } from '@/components/content/typeWords';
import { Sheet } from '@/components/navigation/Sheet';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Banner } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { BodyField } from './BodyField';
import { ExerciseCategoryChoice, PictureChoice } from './ExerciseChoices';
import { useContentWrites } from './useContentWrites';
import { useEditing } from './useEditing';

const STATUSES = [
  { value: 'draft', label: 'Draft' },
  { value: 'published', label: 'Published' },
] as const;

const CATEGORY_HINTS: Partial<Record<ContentType, string>> = {
  tip: 'Optional. Tips with the same category are listed together.',
  welfare: 'Optional. Offers with the same category are listed together.',
};

/** `listed` is the item as the server has it now, which a colleague may change while the form is open. */
export function ContentForm({ start, listed }: { start: Editing; listed?: Content }): ReactNode {
  const work = useEditing(start);
  const { form, editing } = work;
  const { type, version } = editing;
  const { draft, set, tried } = form;
  const readings = readContent(type, draft);
  const { busy, failure, save, remove } = useContentWrites(work, listed);
  const { one } = TYPE_WORDS[type];

  const seconds = readings.durationSec.value;
  const firstError = Object.values(readings).find((reading) => reading.error)?.error;
  // The field at fault may be scrolled out of view.
  const problem = tried && firstError ? `Not saved. ${firstError}` : failure;
  const theirs = !busy && listed?.updatedAt !== version ? listed : undefined;

  return (
    <Sheet
      title={`${version ? 'Edit' : 'New'} ${one}`}
      unsaved={work.unsaved && !busy}
      onDiscard={work.forget}
      action={
        listed && (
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
          {!work.isKept && (
            <Banner
              tone="caution"
              text="This device is too full to keep your text. Save before you close the app."
            />
          )}
          <Button
            label={isPublishing(editing) ? 'Publish' : draft.status === 'draft' ? 'Save draft' : 'Save'}
            busy={busy}
            onPress={save}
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
      {theirs && (
        <Card eyebrow="Saved meanwhile">
          <Article
            item={theirs}
            caption={captionOf(
              STATUSES.find(({ value }) => value === theirs.status)?.label,
              categoryText(theirs),
            )}
          />
        </Card>
      )}
    </Sheet>
  );
}
