import { getPrefectureLabel } from '@gareichi/core/geography/prefectures';
import type { ListingFields } from '@gareichi/core/listings/listingInput';
import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  DAYS_TO_SHIP_LABELS,
  SHIPPING_METHOD_LABELS,
  SHIPPING_PAYER_LABELS,
} from '@gareichi/core/listings/listingOptions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFitmentLabels } from '../../hooks/useFitmentLabels';
import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface AttributeCardProps {
  title: string;
  /** An attribute without a value is left out. */
  attributes: [label: string, value: string | null][];
}

function AttributeCard({ title, attributes }: AttributeCardProps): ReactElement {
  return (
    <Card title={title}>
      <View style={styles.grid}>
        {attributes
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label} ${value}`}
              style={styles.cell}
            >
              <AppText variant="caption" color="muted">
                {label}
              </AppText>
              <AppText bold selectable>
                {value}
              </AppText>
            </View>
          ))}
      </View>
    </Card>
  );
}

/** Two cards: what the item is and fits, and how it ships. */
export function ListingAttributes({ listing }: { listing: ListingFields }): ReactElement {
  const { t } = useTranslation('listing');
  const language = useLanguage();
  const { formatMaker, formatYears } = useFitmentLabels();
  const { shippingMethod } = listing;

  return (
    <>
      <AttributeCard
        title={t('itemDetails')}
        attributes={[
          [t('fields.categoryId'), CATEGORY_LABELS[listing.categoryId][language]],
          [t('fields.condition'), CONDITION_LABELS[listing.condition][language]],
          [t('fields.bikeMaker'), formatMaker(listing.bikeMaker)],
          [t('fields.bikeModel'), listing.bikeModel],
          [t('fields.years'), formatYears(listing)],
          [t('fields.partNumber'), listing.partNumber],
        ]}
      />
      <AttributeCard
        title={t('shipping')}
        attributes={[
          [t('fields.shippingPayer'), SHIPPING_PAYER_LABELS[listing.shippingPayer][language]],
          [
            t('fields.shippingMethod'),
            shippingMethod && SHIPPING_METHOD_LABELS[shippingMethod][language],
          ],
          [t('fields.shipFrom'), getPrefectureLabel(listing.shipFrom, language)],
          [t('fields.daysToShip'), DAYS_TO_SHIP_LABELS[listing.daysToShip][language]],
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '50%', paddingRight: spacing.sm },
});
