import { LIMITS, limitMessage } from '@driver-health/core/limits';
import type { OwnFood } from '@driver-health/core/records';
import { useDeferredValue, type ReactNode } from 'react';
import { ListHeading } from '@/components/entries/PickList';
import type { Finders } from '@/components/entries/useFinders';
import { EmptyNote } from '@/components/ui/Notice';
import { OfferRow, type OfferHandlers } from './OfferRow';
import { foundOffer, type Offer } from './offers';
import { useServerFoods } from './useServerFoods';

/** As many rows as fit above a keyboard are drawn with the keystroke; the rest follow a frame later. */
const FIRST_ROWS = 6;

interface FoodResultsProps extends OfferHandlers {
  query: string;
  finders: Finders;
  ownFoods: readonly OwnFood[];
  recents: readonly Offer[];
}

export function FoodResults({ query, finders, ownFoods, recents, ...handlers }: FoodResultsProps): ReactNode {
  const serverFoods = useServerFoods(query);
  const settled = useDeferredValue(query, '') === query;
  const mine = { own: ownFoods, recent: recents.flatMap(({ food }) => food ?? []) };
  if (query.length > LIMITS.foodQuery.max)
    return <EmptyNote icon="search" title={limitMessage(LIMITS.foodQuery)} />;

  const localFoods = finders.findFoods(query, mine);
  const local = [
    ...recents.filter(
      ({ food, helping }) => !food && helping.foodName.toLowerCase().includes(query.toLowerCase()),
    ),
    ...localFoods.map((food) => foundOffer(food, query, recents, finders)),
  ];
  // The server's rows only ever go beneath, so a late answer moves nothing under the thumb.
  const further = serverFoods
    .filter(({ id }) => !localFoods.some((food) => food.id === id))
    .map((food) => foundOffer(food, query, recents, finders));
  const rows = (offers: Offer[]): ReactNode =>
    offers.map((offer, index) => <OfferRow key={index} offer={offer} divided={index > 0} {...handlers} />);

  return (
    <>
      {local.length === 0 && further.length === 0 && (
        <EmptyNote
          icon="search"
          title="No food found"
          text="Create it as a custom food, or log its kcal only."
        />
      )}
      {rows(settled ? local : local.slice(0, FIRST_ROWS))}
      {further.length > 0 && <ListHeading>More foods</ListHeading>}
      {rows(further)}
    </>
  );
}
