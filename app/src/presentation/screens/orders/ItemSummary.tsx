import type { ListingSummary } from '@gareichi/core/api/listingRoutes';
import { SHIPPING_PAYER_LABELS } from '@gareichi/core/listings/listingOptions';
import { formatYen } from '@gareichi/core/money/formatYen';
import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Photo } from '../../components/common/Photo';
import { Column, Row } from '../../components/layout/Stack';
import { useLanguage } from '../../hooks/useLanguage';

export const ITEM_PHOTO_SIZE = 72;

interface ItemSummaryProps {
  name: string;
  item: Pick<ListingSummary, 'price' | 'shippingPayer' | 'coverPhoto'>;
}

export function ItemSummary({ name, item }: ItemSummaryProps): ReactElement {
  const language = useLanguage();
  return (
    <Row gap="md">
      <Photo
        uri={item.coverPhoto?.thumbnailUrl}
        thumbhash={item.coverPhoto?.thumbhash}
        label={null}
        size={ITEM_PHOTO_SIZE}
      />
      <Column grow>
        <AppText numberOfLines={3}>{name}</AppText>
        <Row gap="sm" align="baseline" wrap>
          <AppText variant="header">{formatYen(item.price)}</AppText>
          <AppText variant="caption" color="muted">
            {SHIPPING_PAYER_LABELS[item.shippingPayer][language]}
          </AppText>
        </Row>
      </Column>
    </Row>
  );
}
