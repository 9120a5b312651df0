import {
  EXERCISE_CATEGORIES,
  EXERCISE_GROUPS,
  isExerciseCategory,
} from '@driver-health/core/content/categories';
import type { Content } from '@driver-health/core/records';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { CategoryCards } from '@/components/content/CategoryCards';
import { ContentGap } from '@/components/content/ContentGap';
import { captionOf, secondsText } from '@/components/content/contentText';
import { ItemCard } from '@/components/content/ItemCard';
import { openReader } from '@/components/content/openReader';
import { Picture } from '@/components/content/Picture';
import { TYPE_WORDS } from '@/components/content/typeWords';
import { usePublished } from '@/components/content/usePublished';
import { Segmented } from '@/components/ui/Segmented';
import { useContentMarks } from '@/context/ContentContext';

const SHELVES = (['exercise', 'stress', 'tip'] as const).map((value) => ({
  value,
  label: TYPE_WORDS[value].short,
}));

type Items = { items: readonly Content[] };

export function CoachLists(): ReactNode {
  const [type, setType] = useState<(typeof SHELVES)[number]['value']>('exercise');
  const { status, items } = usePublished(type);
  return (
    <>
      <Segmented label="Coach" options={SHELVES} value={type} onChange={(chosen) => setType(chosen)} />
      {items.length === 0 && (
        <ContentGap
          status={status}
          icon="body-outline"
          title={`No ${TYPE_WORDS[type].one}s yet`}
          text="They appear here when the health team publishes them."
        />
      )}
      {type === 'exercise' && <Exercises items={items} />}
      {type === 'stress' && <StressUnits items={items} />}
      {type === 'tip' && <CategoryCards items={items} rest="More tips" />}
    </>
  );
}

function Exercises({ items }: Items): ReactNode {
  const groups = [
    ...EXERCISE_CATEGORIES.map((category) => ({
      heading: EXERCISE_GROUPS[category],
      items: items.filter((item) => item.category === category),
    })),
    // The API takes any category.
    { heading: 'More exercises', items: items.filter((item) => !isExerciseCategory(item.category)) },
  ];
  return groups.map((group) => (
    <ItemCard
      key={group.heading}
      {...group}
      rowOf={({ id, imageUrl, durationSec }) => ({
        leading: <Picture path={imageUrl} thumbnail={72} />,
        detail: durationSec === null ? undefined : secondsText(durationSec),
        onPress: () => router.navigate({ pathname: '/exercise', params: { id } }),
      })}
    />
  ));
}

function StressUnits({ items }: Items): ReactNode {
  const marks = useContentMarks();
  const isDone = ({ id }: Content): boolean => Boolean(marks.get(id)?.completedAt);
  return (
    <ItemCard
      heading={`${items.filter(isDone).length} of ${items.length} done`}
      items={items}
      rowOf={(unit) => ({
        icon: isDone(unit) ? 'checkmark-circle' : 'ellipse-outline',
        iconTone: isDone(unit) ? 'accent' : 'quiet',
        detail: captionOf(
          isDone(unit) && 'Done',
          unit.category,
          unit.durationSec !== null && `${secondsText(unit.durationSec)} of breathing`,
        ),
        onPress: () => openReader(unit.id),
      })}
    />
  );
}
