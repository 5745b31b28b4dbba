import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { OrderSummary } from '@gareichi/core/api/orderSchemas';
import { staffOrderRoutes } from '@gareichi/core/api/staffOrderRoutes';
import { formatYen } from '@gareichi/core/money/formatYen';
import { ORDER_STATUSES, type OrderRole } from '@gareichi/core/orders/orderOptions';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTime } from '../../components/DateTime';
import { ItemLabel } from '../../components/ItemLabel';
import { Page } from '../../components/Page';
import { OptionFilter } from '../../components/table/filters';
import { PagedTable } from '../../components/table/PagedTable';
import { type PagedQuery, useApiInfiniteQuery } from '../../hooks/useApiQuery';
import { useOptionParam, useSearchParam } from '../../hooks/useSearchParam';
import { ORDER_BADGE_LABELS, OrderStatusBadge } from './OrderStatusBadge';

const STAFF_STATUSES = ['disputed', ...ORDER_STATUSES] as const;

function OrdersTable({
  query,
  shownRoles,
}: {
  query: PagedQuery<OrderSummary>;
  shownRoles: OrderRole[];
}): ReactNode {
  const { t } = useTranslation(['orders', 'common']);

  function describeParties(order: OrderSummary): string {
    return shownRoles.map(role => `${t(`fields.${role}`)}: ${order[role].nickname}`).join(' / ');
  }

  return (
    <PagedTable
      label={t('title')}
      query={query}
      emptyState={{ title: t('emptyTitle'), hint: t('emptyHint') }}
      columns={[
        {
          header: t('fields.item'),
          wraps: true,
          render: order => (
            <ItemLabel
              name={order.itemName}
              photo={order.coverPhoto}
              caption={describeParties(order)}
              to={order.id}
            />
          ),
        },
        { header: t('common:table.status'), render: order => <OrderStatusBadge order={order} /> },
        { header: t('fields.price'), align: 'right', render: order => formatYen(order.price) },
        { header: t('fields.createdAt'), render: order => <DateTime value={order.createdAt} /> },
      ]}
    />
  );
}

export function TraderOrdersPage(): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const status = useOptionParam('status', ORDER_STATUSES);
  const query = useApiInfiniteQuery(orderRoutes.listOrders, { query: { role: 'seller', status } });

  return (
    <Page title={t('title')}>
      <Group>
        <OptionFilter
          name="status"
          label={t('common:table.status')}
          options={ORDER_STATUSES}
          optionLabels={ORDER_BADGE_LABELS}
        />
      </Group>
      <OrdersTable query={query} shownRoles={['buyer']} />
    </Page>
  );
}

export function StaffOrdersPage(): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const status = useOptionParam('status', STAFF_STATUSES);
  const [userId] = useSearchParam('userId');
  const query = useApiInfiniteQuery(staffOrderRoutes.listOrders, {
    query: { status, userId: userId || undefined },
  });

  return (
    <Page title={t('title')} description={userId && t('memberFilter')}>
      <Group>
        <OptionFilter
          name="status"
          label={t('common:table.status')}
          options={STAFF_STATUSES}
          optionLabels={ORDER_BADGE_LABELS}
        />
      </Group>
      <OrdersTable query={query} shownRoles={['buyer', 'seller']} />
    </Page>
  );
}
