// Memoized so that a keystroke in a text field does not render these pickers again.
import { toOptions } from '@gareichi/core/i18n/options';
import { CATEGORY_LABELS, CONDITION_LABELS } from '@gareichi/core/listings/listingOptions';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftFieldName, DraftFields } from '../../../../domain/drafts/draft';
import { ChoicePills } from '../../../components/form/ChoicePills';
import { DropdownField } from '../../../components/form/DropdownField';
import { useLanguage } from '../../../hooks/useLanguage';
import type { DraftForm, FieldBinding } from './useDraftForm';

interface DraftChoiceProps<Name extends DraftFieldName> extends FieldBinding {
  value: DraftFields[Name];
  setFields: DraftForm['setFields'];
}

export const CategoryField = memo(function CategoryField({
  setFields,
  ...fieldProps
}: DraftChoiceProps<'categoryId'>): ReactElement {
  const { t } = useTranslation('listing');
  const language = useLanguage();
  return (
    <DropdownField
      {...fieldProps}
      label={t('fields.categoryId')}
      options={toOptions(CATEGORY_LABELS, language)}
      onChange={categoryId => setFields({ categoryId })}
    />
  );
});

export const ConditionField = memo(function ConditionField({
  setFields,
  ...fieldProps
}: DraftChoiceProps<'condition'>): ReactElement {
  const { t } = useTranslation('listing');
  const language = useLanguage();
  return (
    <ChoicePills
      {...fieldProps}
      label={t('fields.condition')}
      options={toOptions(CONDITION_LABELS, language)}
      onChange={condition => setFields({ condition })}
    />
  );
});
