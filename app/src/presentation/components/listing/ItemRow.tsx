import { formatYen } from '@gareichi/core/money/formatYen';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Photo } from '../common/Photo';
import { Column, Row } from '../layout/Stack';

export const ITEM_PHOTO_SIZE = 72;

interface ItemRowProps {
  name: string;
  price: number | undefined;
  /** Shown after the price, such as who pays for shipping. */
  priceNote?: string;
  photoUrl: string | undefined;
  thumbhash?: string;
  children?: ReactNode;
}

/** A thumbnail beside the name and price of a draft, a listing or an order's item. */
export function ItemRow({
  name,
  price,
  priceNote,
  photoUrl,
  thumbhash,
  children,
}: ItemRowProps): ReactElement {
  return (
    <Row gap="md">
      <Photo uri={photoUrl} thumbhash={thumbhash} label={null} size={ITEM_PHOTO_SIZE} />
      <Column grow gap="xs">
        <AppText numberOfLines={3}>{name}</AppText>
        {price !== undefined && (
          <Row gap="sm" align="baseline" wrap>
            <AppText variant="header">{formatYen(price)}</AppText>
            {priceNote !== undefined && (
              <AppText variant="caption" color="muted">
                {priceNote}
              </AppText>
            )}
          </Row>
        )}
        {children}
      </Column>
    </Row>
  );
}
