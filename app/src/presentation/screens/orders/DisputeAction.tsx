import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { Order } from '@gareichi/core/api/orderSchemas';
import { disputeInputSchema } from '@gareichi/core/orders/orderInput';
import { MAX_DISPUTE_REASON_LENGTH } from '@gareichi/core/orders/orderRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { FormTextField } from '../../components/form/formFields';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useZodForm } from '../../hooks/useZodForm';
import { FormSheetButton } from './FormSheetButton';
import { useStoreOrder } from './useOrder';

export function DisputeAction({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('order');
  const form = useZodForm(disputeInputSchema, { defaultValues: { reason: '' } });
  const disputeOrder = useApiMutation(orderRoutes.disputeOrder, { onSuccess: useStoreOrder() });
  const submitDispute = form.handleSubmit(body =>
    disputeOrder.mutate({ params: { id: order.id }, body }),
  );

  return (
    <FormSheetButton
      label={t('actions.dispute')}
      variant="text"
      submitLabel={t('dispute.submit')}
      isSubmitting={disputeOrder.isPending}
      error={disputeOrder.error}
      onSubmit={() => void submitDispute()}
    >
      <Notice message={t('dispute.explanation')} />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('dispute.reason')}
        hint={t('dispute.reasonHint')}
        characterLimit={MAX_DISPUTE_REASON_LENGTH}
        multiline
      />
    </FormSheetButton>
  );
}
