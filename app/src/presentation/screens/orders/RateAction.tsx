import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { Order } from '@gareichi/core/api/orderSchemas';
import { toOptions } from '@gareichi/core/i18n/options';
import { ratingInputSchema, type RatingInput } from '@gareichi/core/orders/orderInput';
import { RATING_LABELS } from '@gareichi/core/orders/orderOptions';
import { MAX_RATING_COMMENT_LENGTH } from '@gareichi/core/orders/orderRules';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { FormChoicePills, FormTextField } from '../../components/form/formFields';
import { useLanguage } from '../../hooks/useLanguage';
import { useApi } from '../../hooks/useServices';
import { useZodForm } from '../../hooks/useZodForm';
import { FormSheetButton } from './FormSheetButton';
import { useStoreOrder } from './useOrder';

/** Rates the other party, first confirming receipt if the buyer has not done so. */
export function RateAction({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('order');
  const language = useLanguage();
  const api = useApi();
  const storeOrder = useStoreOrder();
  const form = useZodForm(ratingInputSchema, { defaultValues: { value: 'good', comment: '' } });
  const needsReceipt = order.actions.includes('receive');
  const rateLabel = order.role === 'buyer' ? t('actions.rateSeller') : t('actions.rateBuyer');

  const rateOrder = useMutation({
    async mutationFn(body: RatingInput) {
      const params = { id: order.id };
      if (needsReceipt) {
        storeOrder(await api.call(orderRoutes.receiveOrder, { params }));
      }
      storeOrder(await api.call(orderRoutes.rateOrder, { params, body }));
    },
  });
  const submitRating = form.handleSubmit(body => rateOrder.mutate(body));

  return (
    <FormSheetButton
      label={needsReceipt ? t('actions.receive') : rateLabel}
      submitLabel={t('rating.submit')}
      isSubmitting={rateOrder.isPending}
      error={rateOrder.error}
      onSubmit={() => void submitRating()}
    >
      {order.status !== 'completed' && (
        <Notice tone="warning" message={t('rating.releaseWarning')} />
      )}
      <FormChoicePills
        control={form.control}
        name="value"
        label={t('rating.value')}
        options={toOptions(RATING_LABELS, language)}
      />
      <FormTextField
        control={form.control}
        name="comment"
        label={t('rating.comment')}
        hint={t('rating.commentHint')}
        characterLimit={MAX_RATING_COMMENT_LENGTH}
        isOptional
        multiline
      />
    </FormSheetButton>
  );
}
