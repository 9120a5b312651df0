import type { ReactNode } from 'react';
import { Article } from '@/components/content/Article';
import { MissingItem } from '@/components/content/ContentGap';
import { captionOf, categoryText } from '@/components/content/contentText';
import { usePublished } from '@/components/content/usePublished';
import { Sheet } from '@/components/navigation/Sheet';
import { Banner } from '@/components/ui/Notice';
import { TimerPanel } from './TimerPanel';
import { useCountdown } from './useCountdown';

export function ExerciseRun({ id }: { id: string | undefined }): ReactNode {
  const { status, items } = usePublished('exercise');
  const exercise = items.find((item) => item.id === id);
  if (!exercise) return <MissingItem title="Exercise" status={status} />;
  const { durationSec } = exercise;
  return (
    <Sheet
      title="Exercise"
      footer={
        durationSec === null ? (
          <Banner text="Start only when the vehicle is parked." />
        ) : (
          <ExerciseTimer key={id} id={exercise.id} seconds={durationSec} />
        )
      }
    >
      <Article item={exercise} caption={captionOf(categoryText(exercise))} />
    </Sheet>
  );
}

function ExerciseTimer({ id, seconds }: { id: string; seconds: number }): ReactNode {
  return <TimerPanel timer={useCountdown(id, seconds)} />;
}
