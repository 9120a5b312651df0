import { likelyMeal, type Routine } from '@driver-health/core/meals/routine';
import { inKeptPlaces, usualsAt, type Usual } from '@driver-health/core/meals/usuals';
import { totalKcal } from '@driver-health/core/rules/dayTotals';
import { helpingAgain } from '@driver-health/core/rules/foodLogs';
import type { Instant } from '@driver-health/core/time/instants';
import { useEffect, useState, type ReactNode } from 'react';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { Icon } from '@/components/ui/Icon';
import { Fill, Inline } from '@/components/ui/Layout';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { useRecords } from '@/context/DiaryContext';
import { creating } from '@/sync/steps';
import { kcalText } from '@/utils/format';
import { newLogs } from './newLogs';
import { useMyFoods } from './useRoutine';
import { addedText, amountText, namesText, shortAmountText, totalText } from './words';

const PLACES = 4;
/** After a tap the offers stand still, so that a second tap cannot log what would move into the place. */
const STILL_MS = 1200;

/** A hook of its own, so that a tap does not rank the foods again. */
function useUsuals(now: Instant, routine: Routine): Usual[] {
  const meals = useRecords('meals');
  return usualsAt(now, routine, meals, PLACES);
}

/** The likeliest foods or meals at this moment, each logged by one tap. */
export function UsualFoods({ now, routine }: { now: Instant; routine: Routine }): ReactNode {
  const mine = useMyFoods();
  const likely = useUsuals(now, routine);
  const { commit } = useEntryActions();
  const [shown, setShown] = useState<readonly Usual[]>([]);
  const [tapped, setTapped] = useState<readonly string[]>([]);
  useEffect(() => {
    if (tapped.length === 0) return undefined;
    const timer = setTimeout(() => setTapped([]), STILL_MS);
    return () => clearTimeout(timer);
  }, [tapped]);

  const offers = tapped.length > 0 ? shown : inKeptPlaces(likely, shown);
  if (offers.length === 0) return null;

  async function log({ key, helpings }: Usual): Promise<void> {
    if (tapped.includes(key)) return;
    const logs = newLogs(helpings, { meal: likelyMeal(now, routine), eatenAt: now }, mine);
    if (!(await commit(creating('food-logs', logs), { text: addedText(logs), stay: true }))) return;
    setShown(offers);
    setTapped((others) => [...others, key]);
  }

  return (
    <Inline wrap align="stretch" role="group" aria-label="Your usual">
      {offers.map((usual) => (
        <Offer
          key={usual.key}
          usual={{ ...usual, helpings: usual.helpings.map((helping) => helpingAgain(helping, mine)) }}
          added={tapped.includes(usual.key)}
          onLog={log}
        />
      ))}
    </Inline>
  );
}

function Offer(props: { usual: Usual; added: boolean; onLog(usual: Usual): unknown }): ReactNode {
  const { usual, added, onLog } = props;
  const styles = useStyles();
  const { helpings, name = namesText(helpings) } = usual;
  const single = helpings.length === 1 ? helpings[0] : undefined;
  const kcal = kcalText(totalKcal(helpings));
  // Cut short in one line, a meal's names would read like its first food, which is often on offer beside it.
  const sides = usual.name === undefined ? helpings.slice(1) : [];
  return (
    <Touch
      aria-label={`Log ${name}, ${single ? `${amountText(single)}, ${kcal}` : totalText(helpings)}`}
      onPress={() => onLog(usual)}
      style={styles.offer}
    >
      <Icon name={added ? 'checkmark-circle' : 'add-circle'} size={26} tone="accent" />
      <Fill>
        <Txt variant="label" numberOfLines={1} maxScale={1.3}>
          {sides.length > 0 ? namesText(helpings.slice(0, 1)) : name}
        </Txt>
        {sides.length > 0 && !added ? (
          <Inline gap="xs">
            <Txt variant="label" numberOfLines={1} maxScale={1.3} style={styles.sides}>
              {`+ ${namesText(sides)}`}
            </Txt>
            <Txt variant="caption" maxScale={1.3} style={styles.kcal}>
              {kcal}
            </Txt>
          </Inline>
        ) : (
          <Txt variant="caption" numberOfLines={1} maxScale={1.3}>
            {added ? 'Added' : `${kcal} · ${single ? shortAmountText(single) : `${helpings.length} foods`}`}
          </Txt>
        )}
      </Fill>
    </Touch>
  );
}

const useStyles = themedSheet((palette) => ({
  offer: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.control,
    backgroundColor: palette.wash,
  },
  sides: { flexShrink: 1 },
  kcal: { flexShrink: 0 },
}));
