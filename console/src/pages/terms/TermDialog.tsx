import { searchRoutes, type StaffTerm } from '@gareichi/core/api/searchRoutes';
import { ENTRY_KIND_LABELS } from '@gareichi/core/dictionary/dictionaryEntry';
import { toOptions } from '@gareichi/core/i18n/options';
import { LISTING_FIELD_LABELS } from '@gareichi/core/listings/listingFieldLabels';
import { CATEGORY_LABELS } from '@gareichi/core/listings/listingOptions';
import { SimpleGrid, Textarea } from '@mantine/core';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { showSuccessToast } from '../../components/feedback/toasts';
import { SelectField, TextField } from '../../components/form/fields';
import { ReasonField } from '../../components/form/ReasonField';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useLanguage } from '../../hooks/useLanguage';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { ModelFields } from './ModelFields';
import { hasCategory, type TermControl, termFormSchema } from './termForm';

function SynonymsField({ control }: { control: TermControl }): ReactNode {
  const { t } = useTranslation('terms', { keyPrefix: 'fields' });
  const { field, formState } = useController({ control, name: 'synonyms' });
  const errors = formState.errors.synonyms;

  return (
    <Textarea
      {...field}
      label={t('synonyms')}
      description={t('synonymsHint')}
      autosize
      minRows={3}
      value={field.value.join('\n')}
      error={errors?.message ?? errors?.find?.(Boolean)?.message}
      onChange={event => field.onChange(event.currentTarget.value.split('\n'))}
    />
  );
}

/** Edits `term`, or adds a new one. */
export function TermDialog({
  term,
  onClose,
}: {
  term?: StaffTerm;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['terms', 'common']);
  const language = useLanguage();
  const form = useZodForm(termFormSchema, term ?? { kind: 'part', synonyms: [] });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  const saveOptions = {
    onSuccess() {
      showSuccessToast(t('saved'));
      onClose();
    },
    onError: (error: Error) => showFormError(form, error),
  };
  const creation = useApiMutation(searchRoutes.createTerm, saveOptions);
  const update = useApiMutation(searchRoutes.updateTerm, saveOptions);

  return (
    <ConfirmDialog
      isWide
      title={t(term ? 'edit' : 'create')}
      confirmLabel={t('common:actions.save')}
      isPending={creation.isPending || update.isPending}
      onConfirm={form.handleSubmit(body =>
        term ? update.mutate({ params: { id: term.id }, body }) : creation.mutate({ body }),
      )}
      onClose={onClose}
    >
      <TextField control={control} name="canonical" label={t('fields.canonical')} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <SelectField
          control={control}
          name="kind"
          label={t('fields.kind')}
          options={toOptions(ENTRY_KIND_LABELS, language)}
        />
        {hasCategory(kind) ? (
          <SelectField
            control={control}
            name="categoryId"
            label={LISTING_FIELD_LABELS.categoryId[language]}
            isOptional
            options={toOptions(CATEGORY_LABELS, language)}
          />
        ) : (
          <TextField
            control={control}
            name="japaneseName"
            label={t('fields.japaneseName')}
            isOptional
          />
        )}
      </SimpleGrid>
      <SynonymsField control={control} />
      {hasCategory(kind) && (
        <TextField
          control={control}
          name="broaderTerm"
          label={t('fields.broaderTerm')}
          description={t('fields.broaderTermHint')}
          isOptional
        />
      )}
      {kind === 'model' && <ModelFields control={control} />}
      <ReasonField control={control} name="reason" />
    </ConfirmDialog>
  );
}
