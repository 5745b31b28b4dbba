import { MAX_NAME_LENGTH, MAX_PART_NUMBER_LENGTH } from '@gareichi/core/listings/listingRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Draft } from '../../../../domain/drafts/draft';
import { draftActions } from '../../../../domain/drafts/draftsSlice';
import { Divider } from '../../../components/common/Divider';
import { TextField } from '../../../components/form/TextField';
import { Column } from '../../../components/layout/Stack';
import { useAppDispatch } from '../../../redux/hooks';
import { StepScreen } from '../StepScreen';
import { CategoryField, ConditionField } from './choiceFields';
import { DeleteButtons } from './DeleteButtons';
import { DescriptionField } from './DescriptionField';
import { FitmentFields } from './FitmentFields';
import { NameSuggestions } from './NameSuggestions';
import { PriceField } from './PriceField';
import { ShippingFields } from './ShippingFields';
import { useDraftForm } from './useDraftForm';

export function DetailsStep({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation(['sell', 'listing']);
  const dispatch = useAppDispatch();
  const form = useDraftForm(draft);
  const { fields, setFields, bindField, bindTextField, validateFields } = form;

  function openPreview(): void {
    if (validateFields()) {
      dispatch(draftActions.stepOpened({ draftId: draft.id, step: 'preview' }));
    }
  }

  return (
    <StepScreen draft={draft} forwardAction={{ label: t('next'), onPress: openPreview }}>
      <Column gap="sm">
        <TextField
          {...bindTextField('name')}
          label={t('listing:fields.name')}
          placeholder={t('details.namePlaceholder')}
          hint={fields.name === '' ? t('details.nameHint') : undefined}
          characterLimit={MAX_NAME_LENGTH}
          autoFocus={fields.name === ''}
          returnKeyType="done"
        />
        <NameSuggestions form={form} />
      </Column>
      <CategoryField {...bindField('categoryId')} value={fields.categoryId} setFields={setFields} />
      <FitmentFields form={form} />
      <TextField
        {...bindTextField('partNumber')}
        isOptional
        label={t('listing:fields.partNumber')}
        placeholder={t('details.partNumberPlaceholder')}
        characterLimit={MAX_PART_NUMBER_LENGTH}
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ConditionField {...bindField('condition')} value={fields.condition} setFields={setFields} />
      <PriceField form={form} />
      <DescriptionField form={form} />
      <Divider />
      <ShippingFields form={form} />
      <DeleteButtons draft={draft} />
    </StepScreen>
  );
}
