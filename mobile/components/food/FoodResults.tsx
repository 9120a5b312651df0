import { LIMITS, limitMessage } from '@driver-health/core/limits';
import type { OwnFood } from '@driver-health/core/records';
import { useDeferredValue, type ReactNode } from 'react';
import { ListHeading } from '@/components/entries/PickList';
import type { Finders } from '@/components/entries/useFinders';
import { EmptyNote } from '@/components/ui/Notice';
import { OfferRow, type OfferHandlers } from './OfferRow';
import { foundOffer, localOffers, type Offer } from './offers';
import { useServerFoods } from './useServerFoods';

/** As many rows as fit above a keyboard are drawn with the keystroke; the rest follow without holding up the next. */
const FIRST_ROWS = 6;

interface FoodResultsProps extends OfferHandlers {
  query: string;
  finders: Finders;
  ownFoods: readonly OwnFood[];
  recents: readonly Offer[];
}

export function FoodResults(props: FoodResultsProps): ReactNode {
  const { query, finders, ownFoods, recents, onOpen, onAdd } = props;
  const settled = useDeferredValue(query, '') === query;
  if (query.length > LIMITS.foodQuery.max)
    return <EmptyNote icon="search" title={limitMessage(LIMITS.foodQuery)} />;

  const local = localOffers(query, ownFoods, recents, finders);
  return (
    <>
      <OfferRows offers={local} limit={settled ? undefined : FIRST_ROWS} onOpen={onOpen} onAdd={onAdd} />
      <FurtherResults {...props} local={local} />
    </>
  );
}

/** The server's rows only ever go beneath, so a late answer moves nothing under the thumb. */
function FurtherResults(props: FoodResultsProps & { local: readonly Offer[] }): ReactNode {
  const { query, finders, recents, local, onOpen, onAdd } = props;
  const further = useServerFoods(query)
    .filter(({ id }) => !local.some(({ food }) => food?.id === id))
    .map((food) => foundOffer(food, query, recents, finders));
  if (further.length > 0) {
    return (
      <>
        <ListHeading>More foods</ListHeading>
        <OfferRows offers={further} onOpen={onOpen} onAdd={onAdd} />
      </>
    );
  }
  return (
    local.length === 0 && (
      <EmptyNote
        icon="search"
        title="No food found"
        text="Create it as a custom food, or log its kcal only."
      />
    )
  );
}

function OfferRows({
  offers,
  limit,
  onOpen,
  onAdd,
}: OfferHandlers & { offers: readonly Offer[]; limit?: number }): ReactNode {
  return offers
    .slice(0, limit)
    .map((offer, index) => (
      <OfferRow key={index} offer={offer} divided={index > 0} onOpen={onOpen} onAdd={onAdd} />
    ));
}
