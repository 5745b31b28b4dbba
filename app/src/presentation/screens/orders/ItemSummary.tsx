import type { ListingSummary } from '@gareichi/core/api/listingRoutes';
import { SHIPPING_PAYER_LABELS } from '@gareichi/core/listings/listingOptions';
import type { ReactElement } from 'react';
import { ItemRow } from '../../components/listing/ItemRow';
import { useLanguage } from '../../hooks/useLanguage';

interface ItemSummaryProps {
  name: string;
  item: Pick<ListingSummary, 'price' | 'shippingPayer' | 'coverPhoto'>;
}

export function ItemSummary({ name, item }: ItemSummaryProps): ReactElement {
  const language = useLanguage();
  return (
    <ItemRow
      name={name}
      price={item.price}
      priceNote={SHIPPING_PAYER_LABELS[item.shippingPayer][language]}
      photoUrl={item.coverPhoto?.thumbnailUrl}
      thumbhash={item.coverPhoto?.thumbhash}
    />
  );
}
