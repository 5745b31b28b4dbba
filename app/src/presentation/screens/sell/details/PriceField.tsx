import { sellRoutes } from '@gareichi/core/api/sellRoutes';
import type { CategoryId } from '@gareichi/core/listings/listingOptions';
import { MAX_PRICE, MIN_PRICE } from '@gareichi/core/listings/listingRules';
import { formatInteger, formatYen } from '@gareichi/core/money/formatYen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDraftPrice } from '../../../../domain/drafts/draft';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { TextField } from '../../../components/form/TextField';
import { Column, Row } from '../../../components/layout/Stack';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { ProceedsRows } from '../ProceedsRows';
import type { DraftForm } from './useDraftForm';

export function PriceField({ form }: { form: DraftForm }): ReactElement {
  const { t } = useTranslation('listing');
  const { fields, setFields, bindTextField } = form;
  const binding = bindTextField('price');
  const price = getDraftPrice(fields);

  function setPrice(newPrice: number): void {
    const text = formatInteger(newPrice);
    if (text !== fields.price) {
      setFields({ price: text });
    }
  }

  function handleBlur(): void {
    binding.onBlur();
    if (price !== undefined) {
      setPrice(price);
    }
  }

  return (
    <Column gap="sm">
      <TextField
        {...binding}
        label={t('fields.price')}
        prefix="¥"
        placeholder={`${formatInteger(MIN_PRICE)} – ${formatInteger(MAX_PRICE)}`}
        inputMode="numeric"
        onBlur={handleBlur}
      />
      <ProceedsRows price={price} />
      {fields.categoryId !== null && (
        <PriceGuideCard
          categoryId={fields.categoryId}
          bikeModel={fields.bikeModel}
          onSelectPrice={setPrice}
        />
      )}
    </Column>
  );
}

interface PriceGuideCardProps {
  categoryId: CategoryId;
  bikeModel: string;
  onSelectPrice: (price: number) => void;
}

/** Optional help, so it renders nothing while loading, offline or without enough sales. */
function PriceGuideCard({ onSelectPrice, ...query }: PriceGuideCardProps): ReactElement | null {
  const { t } = useTranslation('sell');
  const guide = useApiQuery(sellRoutes.getPriceGuide, { query }).data?.guide;
  if (!guide) {
    return null;
  }
  return (
    <Card variant="filled">
      <Row gap="sm" justify="space-between" wrap>
        <Column>
          <AppText variant="caption" bold color="label">
            {t(`details.guideTitle.${guide.basis}`)}
          </AppText>
          <AppText bold>{`${formatYen(guide.minPrice)} – ${formatYen(guide.maxPrice)}`}</AppText>
          <AppText variant="caption" color="muted">
            {t('details.guideSummary', {
              medianPrice: formatYen(guide.medianPrice),
              saleCount: guide.saleCount,
            })}
          </AppText>
        </Column>
        <Button
          variant="secondary"
          size="small"
          label={t('details.useMedian')}
          onPress={() => onSelectPrice(guide.medianPrice)}
        />
      </Row>
    </Card>
  );
}
