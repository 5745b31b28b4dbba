import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { toOptions } from '@gareichi/core/i18n/options';
import {
  LISTING_FIELD_LABELS,
  UNIVERSAL_FITMENT_LABEL,
} from '@gareichi/core/listings/listingFieldLabels';
import {
  type ListingFields,
  type ListingInput,
  type listingInputSchema,
  priceInputSchema,
} from '@gareichi/core/listings/listingInput';
import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  DAYS_TO_SHIP_LABELS,
  SHIPPING_METHOD_LABELS,
  SHIPPING_PAYER_LABELS,
  UNIVERSAL_FITMENT,
} from '@gareichi/core/listings/listingOptions';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@gareichi/core/listings/listingRules';
import { calculateSaleProceeds } from '@gareichi/core/money/fees';
import { formatYen } from '@gareichi/core/money/formatYen';
import { countGraphemes } from '@gareichi/core/text/graphemes';
import { SimpleGrid } from '@mantine/core';
import { type ReactNode, useId } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { SelectField, TextAreaField, TextField } from '../../components/form/fields';
import { PrefectureField } from '../../components/form/PrefectureField';
import { Section } from '../../components/Section';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { useMakerOptions } from '../../hooks/useMakerOptions';

interface SectionProps {
  control: Control<z.input<typeof listingInputSchema>, unknown, ListingInput>;
}

const TWO_COLUMNS = { base: 1, xs: 2 };

function useFieldBinder({ control }: SectionProps) {
  const language = useLanguage();
  return (name: keyof ListingFields) => ({
    control,
    name,
    label: LISTING_FIELD_LABELS[name][language],
  });
}

export function DetailsSection({ control }: SectionProps): ReactNode {
  const { t } = useTranslation('listings', { keyPrefix: 'editor' });
  const language = useLanguage();
  const bindField = useFieldBinder({ control });
  const [name, description = ''] = useWatch({ control, name: ['name', 'description'] });

  return (
    <Section title={t('details')}>
      <TextField
        {...bindField('name')}
        description={t('counter', { length: countGraphemes(name), maxLength: MAX_NAME_LENGTH })}
      />
      <SimpleGrid cols={TWO_COLUMNS}>
        <SelectField {...bindField('categoryId')} options={toOptions(CATEGORY_LABELS, language)} />
        <SelectField {...bindField('condition')} options={toOptions(CONDITION_LABELS, language)} />
      </SimpleGrid>
      <TextAreaField
        {...bindField('description')}
        isOptional
        description={t('counter', {
          length: countGraphemes(description),
          maxLength: MAX_DESCRIPTION_LENGTH,
        })}
      />
    </Section>
  );
}

export function FitmentSection({ control }: SectionProps): ReactNode {
  const { t } = useTranslation('listings', { keyPrefix: 'editor' });
  const language = useLanguage();
  const bindField = useFieldBinder({ control });
  const modelListId = useId();
  const bikeMaker = useWatch({ control, name: 'bikeMaker' });
  const models = useApiQuery(searchRoutes.getDictionary).data?.models ?? [];

  const makerOptions = [
    { value: UNIVERSAL_FITMENT, label: UNIVERSAL_FITMENT_LABEL[language] },
    ...useMakerOptions(),
  ];
  // An imported listing can name a maker in its own words.
  if (bikeMaker && !makerOptions.some(option => option.value === bikeMaker)) {
    makerOptions.unshift({ value: bikeMaker, label: bikeMaker });
  }

  return (
    <Section title={t('fitment')}>
      <SimpleGrid cols={TWO_COLUMNS}>
        <SelectField {...bindField('bikeMaker')} isOptional options={makerOptions} />
        <TextField {...bindField('bikeModel')} isOptional list={modelListId} />
        <TextField {...bindField('yearFrom')} isOptional inputMode="numeric" />
        <TextField {...bindField('yearTo')} isOptional inputMode="numeric" />
        <TextField {...bindField('partNumber')} isOptional />
      </SimpleGrid>
      <datalist id={modelListId}>
        {models
          .filter(model => model.maker === bikeMaker)
          .map(model => (
            <option key={model.name} value={model.name} />
          ))}
      </datalist>
    </Section>
  );
}

export function SaleSection({ control }: SectionProps): ReactNode {
  const { t } = useTranslation('listings', { keyPrefix: 'editor' });
  const language = useLanguage();
  const bindField = useFieldBinder({ control });
  const price = priceInputSchema.safeParse(useWatch({ control, name: 'price' })).data;
  const proceeds = price === undefined ? undefined : calculateSaleProceeds(price);

  return (
    <Section title={t('sale')}>
      <TextField
        {...bindField('price')}
        inputMode="numeric"
        leftSection="¥"
        description={
          proceeds &&
          t('proceeds', {
            salesFee: formatYen(proceeds.salesFee),
            sellerNet: formatYen(proceeds.sellerNet),
          })
        }
      />
      <SimpleGrid cols={TWO_COLUMNS}>
        <SelectField
          {...bindField('shippingPayer')}
          options={toOptions(SHIPPING_PAYER_LABELS, language)}
        />
        <SelectField
          {...bindField('shippingMethod')}
          isOptional
          options={toOptions(SHIPPING_METHOD_LABELS, language)}
        />
        <PrefectureField {...bindField('shipFrom')} />
        <SelectField
          {...bindField('daysToShip')}
          options={toOptions(DAYS_TO_SHIP_LABELS, language)}
        />
      </SimpleGrid>
    </Section>
  );
}
