import { formatPostalAddress } from '@gareichi/core/accounts/addressInput';
import { formatPhoneNumber } from '@gareichi/core/accounts/phoneNumbers';
import type { Order, OrderSummary } from '@gareichi/core/api/orderSchemas';
import { LISTING_FIELD_LABELS } from '@gareichi/core/listings/listingFieldLabels';
import {
  SHIPPING_METHOD_LABELS,
  SHIPPING_PAYER_LABELS,
} from '@gareichi/core/listings/listingOptions';
import { formatYen } from '@gareichi/core/money/formatYen';
import { ORDER_EVENT_LABELS } from '@gareichi/core/orders/orderOptions';
import { getTrackingUrl } from '@gareichi/core/orders/tracking';
import { Anchor, Stack, Text, Timeline } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTime } from '../../components/DateTime';
import { type Detail, DetailList } from '../../components/DetailList';
import { Section } from '../../components/Section';
import { useLanguage } from '../../hooks/useLanguage';
import { OrderStatusBadge } from './OrderStatusBadge';

export function OrderDetails({
  order,
  extraDetails,
}: {
  order: OrderSummary;
  extraDetails: Detail[];
}): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const language = useLanguage();
  const { carrier, trackingNo, addressSnapshot: address } = order;
  const trackingUrl = carrier && trackingNo && getTrackingUrl(carrier, trackingNo);

  return (
    <Stack gap="lg">
      {address && (
        <Section title={t('address')}>
          <div>
            <Text fw={700}>{address.name}</Text>
            <Text>{formatPostalAddress(address)}</Text>
            <Text>{formatPhoneNumber(address.phone)}</Text>
          </div>
        </Section>
      )}
      <Section title={t('summary')}>
        <DetailList
          details={[
            { label: t('common:table.status'), value: <OrderStatusBadge order={order} /> },
            {
              label: t('fields.deadline'),
              value: order.nextDeadline && <DateTime value={order.nextDeadline} />,
            },
            ...extraDetails,
            { label: t('fields.price'), value: formatYen(order.price) },
            { label: t('fields.total'), value: formatYen(order.total) },
            { label: t('fields.salesFee'), value: formatYen(order.salesFee) },
            { label: t('fields.sellerNet'), value: formatYen(order.sellerNet) },
            {
              label: LISTING_FIELD_LABELS.shippingPayer[language],
              value: SHIPPING_PAYER_LABELS[order.shippingPayer][language],
            },
            {
              label: LISTING_FIELD_LABELS.shippingMethod[language],
              value: carrier && SHIPPING_METHOD_LABELS[carrier][language],
            },
            {
              label: t('fields.trackingNo'),
              value: trackingUrl ? (
                <Anchor href={trackingUrl} target="_blank" size="sm">
                  {trackingNo}
                </Anchor>
              ) : (
                trackingNo
              ),
            },
            { label: t('fields.id'), value: order.id },
          ]}
        />
      </Section>
    </Stack>
  );
}

export function OrderTimeline({
  events,
}: {
  events: (Order['timeline'][number] & { note?: string | null })[];
}): ReactNode {
  const { t } = useTranslation('orders');
  const language = useLanguage();

  return (
    <Section title={t('timeline')}>
      <Timeline active={events.length} bulletSize={14} lineWidth={2}>
        {events.map((event, index) => (
          <Timeline.Item key={index} title={ORDER_EVENT_LABELS[event.type][language]}>
            <Text size="xs" c="dimmed">
              <DateTime value={event.createdAt} />
            </Text>
            {event.note && (
              <Text size="sm" className="user-text">
                {event.note}
              </Text>
            )}
          </Timeline.Item>
        ))}
      </Timeline>
    </Section>
  );
}
