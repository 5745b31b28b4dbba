import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { SECOND_MS } from '@gareichi/core/calendar/durations';
import { Alert, SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/Page';
import { useApiInfiniteQuery, useApiQuery } from '../../hooks/useApiQuery';
import { useIdParams } from '../../hooks/useIdParams';
import { MessagesSection } from './MessagesSection';
import { OrderDetails, OrderTimeline } from './OrderDetails';
import { DisputeButton, MessageForm, RatingForm, ShipmentForm } from './sellerForms';

const POLLING_OPTIONS = { refetchInterval: 15 * SECOND_MS };

export function TraderOrderPage(): ReactNode {
  const { t } = useTranslation('orders');
  const params = useIdParams();
  const query = useApiQuery(orderRoutes.getOrder, { params }, POLLING_OPTIONS);
  const messagesQuery = useApiInfiniteQuery(orderRoutes.listMessages, { params }, POLLING_OPTIONS);

  return (
    <Page
      title={query.data?.itemName ?? t('title')}
      backTo="/trader/orders"
      actions={query.data?.actions.includes('dispute') && <DisputeButton order={query.data} />}
    >
      {query.data?.disputedAt && <Alert color="yellow">{t('disputeNotice')}</Alert>}
      <QueryView query={query}>
        {order => (
          <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="lg">
            <OrderDetails
              order={order}
              extraDetails={[{ label: t('fields.buyer'), value: order.buyer.nickname }]}
            />
            <Stack gap="lg">
              {order.actions.includes('ship') && <ShipmentForm order={order} />}
              {order.actions.includes('rate') && <RatingForm order={order} />}
              <MessagesSection
                order={order}
                query={messagesQuery}
                composer={order.actions.includes('message') && <MessageForm order={order} />}
              />
              <OrderTimeline events={order.timeline} />
            </Stack>
          </SimpleGrid>
        )}
      </QueryView>
    </Page>
  );
}
