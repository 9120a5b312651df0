import { tipOfTheDay } from '@driver-health/core/content/lists';
import { excerptOf } from '@driver-health/core/content/markdown';
import type { PlainDate } from '@driver-health/core/time/dates';
import type { ReactNode } from 'react';
import { openReader } from '@/components/content/openReader';
import { useText } from '@/components/content/useText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fill, Inline } from '@/components/ui/Layout';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { useContentList } from '@/context/ContentContext';

export function DailyTipCard({ date }: { date: PlainDate }): ReactNode {
  const tip = tipOfTheDay(useContentList('tip').items, date);
  useText(tip);
  if (!tip) return null;
  const excerpt = excerptOf(tip.body, 280);
  return (
    <Touch aria-label={`Tip of the day: ${tip.title}. ${excerpt}`} onPress={() => openReader(tip.id)}>
      <Card>
        <Inline>
          <Icon name="bulb-outline" size={18} tone="accent" />
          <Fill>
            <Txt variant="eyebrow">Tip of the day</Txt>
          </Fill>
          <Icon name="chevron-forward" />
        </Inline>
        <Txt variant="heading">{tip.title}</Txt>
        <Txt tone="quiet">{excerpt}</Txt>
      </Card>
    </Touch>
  );
}
