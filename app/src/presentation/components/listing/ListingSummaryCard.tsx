import { getPrefectureLabel } from '@gareichi/core/geography/prefectures';
import type { ListingFields } from '@gareichi/core/listings/listingInput';
import {
  CONDITION_LABELS,
  LISTING_STATUS_LABELS,
  SHIPPING_PAYER_LABELS,
  type ListingStatus,
} from '@gareichi/core/listings/listingOptions';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import type { Tone } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { StatusPill } from '../common/StatusPill';
import { Row } from '../layout/Stack';
import { PricePill } from './PricePill';

const STATUS_TONES: Record<ListingStatus, Tone> = {
  draft: 'neutral',
  on_sale: 'success',
  reserved: 'warning',
  sold: 'danger',
  removed: 'neutral',
};

export type DisplayedListing = ListingFields & { status: ListingStatus };

interface ListingSummaryCardProps {
  listing: DisplayedListing;
  /** Shown at the foot of the card, such as the like and comment buttons. */
  children?: ReactNode;
}

export function ListingSummaryCard({ listing, children }: ListingSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, price, status } = listing;
  const facts = [
    { icon: Sparkles, text: CONDITION_LABELS[listing.condition][language] },
    { icon: Truck, text: SHIPPING_PAYER_LABELS[listing.shippingPayer][language] },
    { icon: MapPin, text: getPrefectureLabel(listing.shipFrom, language) },
  ];

  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <PricePill price={price} size="large" />
        <StatusPill
          tone={STATUS_TONES[status]}
          label={status === 'sold' ? t('listing.sold') : LISTING_STATUS_LABELS[status][language]}
        />
      </Row>
      <AppText role="heading" variant="section" selectable>
        {name}
      </AppText>
      <Row gap="md" wrap>
        {facts.map(({ icon, text }) => (
          <Row key={text} gap="xs">
            <Icon icon={icon} size="small" color="muted" />
            <AppText variant="chip" color="muted" style={styles.fact}>
              {text}
            </AppText>
          </Row>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { flexShrink: 1 } });
