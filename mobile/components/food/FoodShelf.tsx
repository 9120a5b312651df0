import type { OwnFood } from '@driver-health/core/records';
import { totalKcal } from '@driver-health/core/rules/dayTotals';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AddNowButton, ListHeading } from '@/components/entries/PickList';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyNote } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { kcalText } from '@/utils/format';
import { OfferRow, type OfferHandlers } from './OfferRow';
import { usualOffer, type Offer } from './offers';

export interface MealOffer {
  title: string;
  offers: Offer[];
}

interface FoodShelfProps extends OfferHandlers {
  recents: readonly Offer[];
  meals: readonly MealOffer[];
  ownFoods: readonly OwnFood[];
}

/** What Add Food shows before a search: recents, earlier meals and the driver's own foods. */
export function FoodShelf({ recents, meals, ownFoods, onOpen, onAdd }: FoodShelfProps): ReactNode {
  const router = useRouter();
  if (recents.length + ownFoods.length === 0) {
    return (
      <EmptyNote
        icon="restaurant-outline"
        title="Search for what you ate"
        text="Try “apple” or “2 slices toast”. What you log will wait here, one tap away."
      />
    );
  }
  const byName = [...ownFoods].sort((a, b) => a.name.localeCompare(b.name));
  return (
    <>
      <Shelf title="Recent" items={recents} shown={6}>
        {(offer, index) => (
          <OfferRow key={index} offer={offer} divided={index > 0} onOpen={onOpen} onAdd={onAdd} />
        )}
      </Shelf>
      <Shelf title="Earlier meals" items={meals} shown={2}>
        {({ title, offers }, index) => (
          <Row
            key={index}
            divided={index > 0}
            title={`${title} · ${kcalText(totalKcal(offers.map(({ helping }) => helping)))}`}
            detail={offers.map(({ helping }) => helping.foodName).join(' + ')}
            trailing={<AddNowButton label={`Repeat ${title}`} onPress={() => onAdd(offers)} />}
          />
        )}
      </Shelf>
      <Shelf title="Custom foods" items={byName} shown={4}>
        {(food, index) => (
          <OfferRow key={food.id} offer={usualOffer(food)} divided={index > 0} onOpen={onOpen} onAdd={onAdd}>
            <IconButton
              icon="pencil"
              tone="quiet"
              size={20}
              label={`Edit ${food.name}`}
              onPress={() => router.navigate({ pathname: '/own-food', params: { id: food.id } })}
            />
          </OfferRow>
        )}
      </Shelf>
    </>
  );
}

const MORE_ROWS = 20;

interface ShelfProps<T> {
  title: string;
  items: readonly T[];
  shown: number;
  children(item: T, index: number): ReactNode;
}

function Shelf<T>({ title, items, shown, children }: ShelfProps<T>): ReactNode {
  const [limit, setLimit] = useState(shown);
  if (items.length === 0) return null;
  return (
    <>
      <ListHeading>{title}</ListHeading>
      {items.slice(0, limit).map(children)}
      {items.length > limit && (
        <Button
          kind="link"
          label="Show more"
          spoken={`Show more: ${title}`}
          onPress={() => setLimit(limit + MORE_ROWS)}
        />
      )}
    </>
  );
}
