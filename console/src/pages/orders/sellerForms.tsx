import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { Order } from '@gareichi/core/api/orderSchemas';
import { toOptions } from '@gareichi/core/i18n/options';
import { LISTING_FIELD_LABELS } from '@gareichi/core/listings/listingFieldLabels';
import { SHIPPING_METHOD_LABELS } from '@gareichi/core/listings/listingOptions';
import {
  disputeInputSchema,
  messageInputSchema,
  ratingInputSchema,
  shipmentInputSchema,
} from '@gareichi/core/orders/orderInput';
import { RATING_LABELS } from '@gareichi/core/orders/orderOptions';
import { Button, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { showSuccessToast } from '../../components/feedback/toasts';
import { SelectField, TextAreaField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Section } from '../../components/Section';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useLanguage } from '../../hooks/useLanguage';
import { showFormError, useZodForm } from '../../hooks/useZodForm';

const shipmentFormSchema = shipmentInputSchema.required();

export function ShipmentForm({ order: { id, carrier } }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const language = useLanguage();
  const form = useZodForm(shipmentFormSchema, { carrier: carrier ?? undefined });
  const shipment = useApiMutation(orderRoutes.shipOrder, {
    onSuccess: () => showSuccessToast(t('shipping.done')),
    onError: error => showFormError(form, error),
  });

  return (
    <Form onSubmit={form.handleSubmit(body => shipment.mutate({ params: { id }, body }))}>
      <Section title={t('shipping.title')}>
        <SelectField
          control={form.control}
          name="carrier"
          label={LISTING_FIELD_LABELS.shippingMethod[language]}
          options={toOptions(SHIPPING_METHOD_LABELS, language)}
        />
        <TextField
          control={form.control}
          name="trackingNo"
          label={t('fields.trackingNo')}
          autoComplete="off"
        />
        <Button type="submit" w="fit-content" loading={shipment.isPending}>
          {t('shipping.submit')}
        </Button>
      </Section>
    </Form>
  );
}

export function RatingForm({ order: { id } }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders', { keyPrefix: 'rating' });
  const language = useLanguage();
  const form = useZodForm(ratingInputSchema, { comment: '' });
  const rating = useApiMutation(orderRoutes.rateOrder, {
    onSuccess: () => showSuccessToast(t('done')),
    onError: error => showFormError(form, error),
  });

  return (
    <Form onSubmit={form.handleSubmit(body => rating.mutate({ params: { id }, body }))}>
      <Section title={t('title')}>
        <SelectField
          control={form.control}
          name="value"
          label={t('value')}
          options={toOptions(RATING_LABELS, language)}
        />
        <TextAreaField control={form.control} name="comment" label={t('comment')} isOptional />
        <Button type="submit" w="fit-content" loading={rating.isPending}>
          {t('submit')}
        </Button>
      </Section>
    </Form>
  );
}

export function MessageForm({ order: { id } }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders', { keyPrefix: 'messages' });
  const form = useZodForm(messageInputSchema, { body: '' });
  const message = useApiMutation(orderRoutes.sendMessage, {
    onSuccess: () => form.reset(),
    onError: error => showFormError(form, error),
  });

  return (
    <Form onSubmit={form.handleSubmit(body => message.mutate({ params: { id }, body }))}>
      <Stack gap="xs">
        <TextAreaField
          control={form.control}
          name="body"
          label={t('label')}
          readOnly={message.isPending}
        />
        <Button type="submit" variant="light" ml="auto" loading={message.isPending}>
          {t('send')}
        </Button>
      </Stack>
    </Form>
  );
}

export function DisputeButton({ order: { id } }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders', { keyPrefix: 'dispute' });
  const [isOpen, { open, close }] = useDisclosure();
  const form = useZodForm(disputeInputSchema, { reason: '' });
  const dispute = useApiMutation(orderRoutes.disputeOrder, {
    onSuccess: close,
    onError: error => showFormError(form, error),
  });

  return (
    <>
      <Button variant="default" onClick={open}>
        {t('title')}
      </Button>
      {isOpen && (
        <ConfirmDialog
          title={t('title')}
          confirmLabel={t('title')}
          isPending={dispute.isPending}
          onConfirm={form.handleSubmit(body => dispute.mutate({ params: { id }, body }))}
          onClose={close}
        >
          <Text>{t('description')}</Text>
          <TextAreaField control={form.control} name="reason" label={t('reason')} data-autofocus />
        </ConfirmDialog>
      )}
    </>
  );
}
