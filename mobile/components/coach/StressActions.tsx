import type { Content } from '@driver-health/core/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { secondsText } from '@/components/content/contentText';
import { useMarking } from '@/components/content/useMarking';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { useContentMarks } from '@/context/ContentContext';
import { useSingleTap } from './useSingleTap';

export function StressActions({ unit: { id, durationSec } }: { unit: Content }): ReactNode {
  const done = Boolean(useContentMarks().get(id)?.completedAt);
  const setMark = useMarking(id);
  const once = useSingleTap();
  return (
    <Inline align="stretch">
      <Button
        kind={done ? 'tinted' : 'partner'}
        icon={done ? 'checkmark-circle' : undefined}
        label={done ? 'Done' : 'Mark as done'}
        spoken={done ? 'Done. Remove the tick' : undefined}
        flex={1}
        onPress={() => once(() => setMark('completedAt', !done))}
      />
      {durationSec !== null && (
        <Button
          label={`Breathe for ${secondsText(durationSec)}`}
          flex={1.3}
          onPress={() => router.navigate({ pathname: '/breathe', params: { id } })}
        />
      )}
    </Inline>
  );
}
