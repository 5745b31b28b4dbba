import type { SearchQuery } from '@gareichi/core/api/searchRoutes';
import { toOptions } from '@gareichi/core/i18n/options';
import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  SHIPPING_PAYER_LABELS,
} from '@gareichi/core/listings/listingOptions';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  filterFormSchema,
  toFilterValues,
  type FilterValues,
} from '../../../domain/search/filterForm';
import { Button } from '../../components/common/Button';
import { FormChoicePills, FormTextField } from '../../components/form/formFields';
import { PickerField } from '../../components/form/PickerField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { Sheet } from '../../components/layout/Sheet';
import { Column, Row } from '../../components/layout/Stack';
import { useFitmentLabels } from '../../hooks/useFitmentLabels';
import { useLanguage } from '../../hooks/useLanguage';
import { useZodForm } from '../../hooks/useZodForm';
import { BikePicker, type Bike } from '../sell/details/BikePicker';

type FilterControl = Control<FilterValues, unknown, SearchQuery>;

interface FilterSheetProps {
  isOpen: boolean;
  query: SearchQuery;
  onApply: (query: SearchQuery) => void;
  onClose: () => void;
}

export function FilterSheet({ isOpen, query, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['search', 'listing']);
  const language = useLanguage();
  const { control, handleSubmit, reset } = useZodForm(filterFormSchema, {
    values: toFilterValues(query),
  });
  const anyOption = { value: '', label: t('filters.any') };

  const applyFilters = handleSubmit(filters => {
    onClose();
    onApply({ ...filters, q: query.q, sort: query.sort });
  });

  function discardChanges(): void {
    onClose();
    reset(toFilterValues(query));
  }

  const footer = (
    <Row gap="sm">
      <Button
        variant="secondary"
        label={t('filters.reset')}
        onPress={() => reset(toFilterValues({}))}
      />
      <Button grow label={t('filters.apply')} onPress={() => void applyFilters()} />
    </Row>
  );

  return (
    <Sheet
      size="tall"
      title={t('filters.title')}
      isOpen={isOpen}
      onClose={discardChanges}
      footer={footer}
    >
      <BikeFilter control={control} />
      <Row gap="md" align="flex-start">
        {(['yearFrom', 'yearTo'] as const).map(name => (
          <Column key={name} grow>
            <FormTextField
              control={control}
              name={name}
              label={t(`filters.${name}`)}
              placeholder={t('filters.unlimited')}
              inputMode="numeric"
            />
          </Column>
        ))}
      </Row>
      <Row gap="md" align="flex-start">
        {(['priceMin', 'priceMax'] as const).map(name => (
          <Column key={name} grow>
            <FormTextField
              control={control}
              name={name}
              label={t(`filters.${name}`)}
              prefix="¥"
              placeholder={t('filters.unlimited')}
              inputMode="numeric"
            />
          </Column>
        ))}
      </Row>
      <Column>
        <SwitchFilter
          control={control}
          name="shippingIncluded"
          label={SHIPPING_PAYER_LABELS.seller[language]}
        />
        <SwitchFilter control={control} name="onSaleOnly" label={t('filters.onSaleOnly')} />
      </Column>
      <FormChoicePills
        control={control}
        name="category"
        label={t('listing:fields.categoryId')}
        options={[anyOption, ...toOptions(CATEGORY_LABELS, language)]}
      />
      <FormChoicePills
        control={control}
        name="condition"
        label={t('listing:fields.condition')}
        options={[anyOption, ...toOptions(CONDITION_LABELS, language)]}
      />
    </Sheet>
  );
}

interface SwitchFilterProps {
  control: FilterControl;
  name: 'shippingIncluded' | 'onSaleOnly';
  label: string;
}

function SwitchFilter({ control, name, label }: SwitchFilterProps): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow label={label} value={value} onChange={onChange} />;
}

function BikeFilter({ control }: { control: FilterControl }): ReactElement {
  const { t } = useTranslation('search');
  const { formatBike } = useFitmentLabels();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const maker = useController({ control, name: 'bikeMaker' });
  const model = useController({ control, name: 'bikeModel' });
  const bike = { bikeMaker: maker.field.value, bikeModel: model.field.value };

  function selectBike({ bikeMaker, bikeModel }: Bike): void {
    setIsPickerOpen(false);
    maker.field.onChange(bikeMaker);
    model.field.onChange(bikeModel);
  }

  return (
    <>
      <PickerField
        label={t('filters.bike')}
        placeholder={t('filters.any')}
        value={formatBike(bike)}
        error={(maker.fieldState.error ?? model.fieldState.error)?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet
        size="list"
        title={t('filters.bike')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      >
        <BikePicker selectedBike={bike} onSelect={selectBike} />
      </Sheet>
    </>
  );
}
