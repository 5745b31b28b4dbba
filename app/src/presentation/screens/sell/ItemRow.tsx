import { formatYen } from '@gareichi/core/money/formatYen';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { Photo } from '../../components/common/Photo';
import { Column, Row } from '../../components/layout/Stack';

const THUMBNAIL_SIZE = 72;

interface ItemRowProps {
  name: string;
  price: number | undefined;
  photoUrl: string | undefined;
  children?: ReactNode;
}

/** A thumbnail beside the name and price of a draft or a listing. */
export function ItemRow({ name, price, photoUrl, children }: ItemRowProps): ReactElement {
  return (
    <Row gap="md">
      <Photo uri={photoUrl} label={null} size={THUMBNAIL_SIZE} />
      <Column grow gap="xs">
        <AppText numberOfLines={2}>{name}</AppText>
        {price !== undefined && <AppText bold>{formatYen(price)}</AppText>}
        {children}
      </Column>
    </Row>
  );
}
