import { type StaffOrder, staffOrderRoutes } from '@gareichi/core/api/staffOrderRoutes';
import { formatYen } from '@gareichi/core/money/formatYen';
import { ORDER_ROLES } from '@gareichi/core/orders/orderOptions';
import { SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import type { Detail } from '../../components/DetailList';
import { QueryView } from '../../components/feedback/QueryView';
import { ReasonButton } from '../../components/feedback/ReasonButton';
import { Page } from '../../components/Page';
import { DataTable } from '../../components/table/DataTable';
import { TextLink } from '../../components/TextLink';
import { useApiInfiniteQuery, useApiQuery } from '../../hooks/useApiQuery';
import { useIdParams } from '../../hooks/useIdParams';
import { MemberLink } from '../members/MemberLink';
import { MessagesSection } from './MessagesSection';
import { OrderDetails, OrderTimeline } from './OrderDetails';
import { useRefundColumns } from './useRefundColumns';

const DECISIONS = [
  { action: 'resume', route: staffOrderRoutes.resumeOrder },
  { action: 'complete', route: staffOrderRoutes.completeOrder },
  { action: 'cancel', route: staffOrderRoutes.cancelOrder },
] as const;

function DecisionButtons({ order }: { order: StaffOrder }): ReactNode {
  const { t } = useTranslation('orders', { keyPrefix: 'decisions' });
  const amounts = { total: formatYen(order.total), sellerNet: formatYen(order.sellerNet) };

  return DECISIONS.filter(({ action }) => order.actions.includes(action)).map(
    ({ action, route }) => (
      <ReasonButton
        key={action}
        label={t(`${action}.label`)}
        description={t(`${action}.description`, amounts)}
        successMessage={t(`${action}.done`)}
        isDestructive={action === 'cancel'}
        onConfirm={reason => api.call(route, { params: { id: order.id }, body: { reason } })}
      />
    ),
  );
}

export function StaffOrderPage(): ReactNode {
  const { t } = useTranslation('orders');
  const params = useIdParams();
  const query = useApiQuery(staffOrderRoutes.getOrder, { params });
  const messagesQuery = useApiInfiniteQuery(staffOrderRoutes.listMessages, { params });
  const refundColumns = useRefundColumns();

  function listLinks(order: StaffOrder): Detail[] {
    return [
      {
        label: t('fields.item'),
        value: <TextLink to={`/staff/listings/${order.listingId}`}>{order.itemName}</TextLink>,
      },
      ...ORDER_ROLES.map(role => ({
        label: t(`fields.${role}`),
        value: <MemberLink userId={order[role].id}>{order[role].nickname}</MemberLink>,
      })),
    ];
  }

  return (
    <Page
      title={query.data?.itemName ?? t('title')}
      backTo="/staff/orders"
      actions={query.data && <DecisionButtons order={query.data} />}
    >
      <QueryView query={query}>
        {order => (
          <>
            {order.refunds.length > 0 && (
              <DataTable
                label={t('refunds.title')}
                columns={refundColumns}
                rows={order.refunds}
                getRowKey={refund => refund.id}
              />
            )}
            <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="lg">
              <Stack gap="lg">
                <OrderTimeline events={order.timeline} />
                <MessagesSection order={order} query={messagesQuery} />
              </Stack>
              <OrderDetails order={order} extraDetails={listLinks(order)} />
            </SimpleGrid>
          </>
        )}
      </QueryView>
    </Page>
  );
}
