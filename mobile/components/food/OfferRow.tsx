import type { ReactNode } from 'react';
import { AddNowButton } from '@/components/entries/PickList';
import { Row } from '@/components/ui/Row';
import { kcalText } from '@/utils/format';
import type { Offer } from './offers';
import { amountText } from './words';

export interface OfferHandlers {
  onOpen(offer: Offer): void;
  onAdd(offers: readonly Offer[]): Promise<unknown>;
}

interface OfferRowProps extends OfferHandlers {
  offer: Offer;
  divided: boolean;
  /** A further control, before the add button. */
  children?: ReactNode;
}

export function OfferRow({ offer, divided, onOpen, onAdd, children }: OfferRowProps): ReactNode {
  const { food, helping } = offer;
  const amount = food && helping.grams !== null ? amountText(helping.grams, food.portions) : 'kcal only';
  return (
    <Row
      divided={divided}
      title={helping.foodName}
      detail={`${amount} · ${food?.estimate ? 'about ' : ''}${kcalText(helping.kcal)}`}
      onPress={() => onOpen(offer)}
      trailing={
        <>
          {children}
          <AddNowButton label={`Add ${helping.foodName}, ${amount}`} onPress={() => onAdd([offer])} />
        </>
      }
    />
  );
}
