import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { Order } from '@gareichi/core/api/orderSchemas';
import { toOptions } from '@gareichi/core/i18n/options';
import { SHIPPING_METHOD_LABELS } from '@gareichi/core/listings/listingOptions';
import { shipmentInputSchema } from '@gareichi/core/orders/orderInput';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoicePills, FormTextField } from '../../components/form/formFields';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useLanguage } from '../../hooks/useLanguage';
import { useZodForm } from '../../hooks/useZodForm';
import { FormSheetButton } from './FormSheetButton';
import { useStoreOrder } from './useOrder';

const shipmentFormSchema = shipmentInputSchema.extend({
  carrier: shipmentInputSchema.shape.carrier.unwrap(),
});

export function ShipAction({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('order');
  const language = useLanguage();
  const form = useZodForm(shipmentFormSchema, {
    defaultValues: { carrier: order.carrier ?? undefined, trackingNo: '' },
  });
  const shipOrder = useApiMutation(orderRoutes.shipOrder, { onSuccess: useStoreOrder() });
  const submitShipment = form.handleSubmit(body =>
    shipOrder.mutate({ params: { id: order.id }, body }),
  );

  return (
    <FormSheetButton
      label={t('actions.ship')}
      submitLabel={t('shipment.submit')}
      isSubmitting={shipOrder.isPending}
      error={shipOrder.error}
      onSubmit={() => void submitShipment()}
    >
      <FormChoicePills
        control={form.control}
        name="carrier"
        label={t('shipment.carrier')}
        options={toOptions(SHIPPING_METHOD_LABELS, language)}
      />
      <FormTextField
        control={form.control}
        name="trackingNo"
        label={t('shipment.trackingNo')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheetButton>
  );
}
