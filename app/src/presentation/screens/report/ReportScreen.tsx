import { reportInputSchema, reportRoutes } from '@gareichi/core/api/reportRoutes';
import { toOptions } from '@gareichi/core/i18n/options';
import {
  MAX_REPORT_DETAIL_LENGTH,
  REPORT_REASON_LABELS,
  type ReportReason,
} from '@gareichi/core/listings/reportOptions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { FormChoicePills, FormTextField } from '../../components/form/formFields';
import { Screen } from '../../components/layout/Screen';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormErrorHandler } from '../../hooks/useFormErrorHandler';
import { useLanguage } from '../../hooks/useLanguage';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import type { StackScreenProps } from '../../navigation/types';

const LISTING_ONLY_REASONS: ReportReason[] = ['stolen', 'counterfeit', 'prohibited'];

export function ReportScreen({ route }: StackScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation('report');
  const language = useLanguage();
  const showToast = useToast();
  const { targetType, targetId } = route.params;
  const form = useZodForm(reportInputSchema, {
    defaultValues: { targetType, targetId, detail: '' },
  });
  const closeScreen = useDiscardGuard(form.formState.dirtyFields.detail === true);
  const creation = useApiMutation(reportRoutes.createReport, {
    onSuccess() {
      closeScreen();
      showToast({ message: t('sent') });
    },
    onError: useFormErrorHandler(form),
  });
  const submitForm = form.handleSubmit(body => creation.mutate({ body }));
  const reasonOptions = toOptions(REPORT_REASON_LABELS, language).filter(
    ({ value }) => targetType === 'listing' || !LISTING_ONLY_REASONS.includes(value),
  );

  return (
    <Screen
      title={t(`titles.${targetType}`)}
      footer={
        <Button
          label={t('submit')}
          isLoading={creation.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Notice message={t('intro')} />
      <FormChoicePills
        control={form.control}
        name="reason"
        label={t('reason')}
        options={reasonOptions}
      />
      <FormTextField
        control={form.control}
        name="detail"
        label={t('detail')}
        isOptional
        multiline
        characterLimit={MAX_REPORT_DETAIL_LENGTH}
      />
    </Screen>
  );
}
