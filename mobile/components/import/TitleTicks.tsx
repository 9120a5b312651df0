import type { TitleGroup } from '@driver-health/core/roster/titles';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { TickRow } from '@/components/ui/TickRow';
import { countText } from '@/utils/format';
import type { TitleChoices } from './useTitleChoices';

const FIRST_TITLES = 4;
const MORE_TITLES = 30;

export function TitleTicks({
  groups,
  choices,
}: {
  groups: readonly TitleGroup[];
  choices: TitleChoices;
}): ReactNode {
  const [shown, setShown] = useState(FIRST_TITLES);
  if (groups.length <= 1 && groups.every(choices.isWanted)) return null;
  return (
    <Card flush eyebrow="Which of these are duties?">
      {groups.slice(0, shown).map((group) => (
        <TickRow
          key={group.key}
          divided
          title={group.label}
          value={String(group.duties.length)}
          ticked={choices.isWanted(group)}
          onChange={(wanted) => choices.choose(group, wanted)}
        />
      ))}
      {groups.length > shown && (
        <Row
          divided
          icon="chevron-down"
          titleTone="accent"
          title={countText(groups.length - shown, 'more title')}
          onPress={() => setShown(shown + MORE_TITLES)}
        />
      )}
    </Card>
  );
}
