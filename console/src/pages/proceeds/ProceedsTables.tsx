import { type HistoryEntry, proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import { formatYen } from '@gareichi/core/money/formatYen';
import {
  describeHistoryEntry,
  describeSale,
  formatBalanceChange,
} from '@gareichi/core/payouts/describeHistory';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTime } from '../../components/DateTime';
import { PagedTable } from '../../components/table/PagedTable';
import { useApiInfiniteQuery } from '../../hooks/useApiQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';
import { PayoutStatusBadge } from './PayoutStatusBadge';

function DescriptionCell({ title, details }: { title: string; details: string[] }): ReactNode {
  return (
    <>
      <Text size="sm" fw={700}>
        {title}
      </Text>
      <Text size="xs" c="dimmed">
        {details.join(' · ')}
      </Text>
    </>
  );
}

function renderBalanceChange({ amount }: HistoryEntry): ReactNode {
  return (
    <Text size="sm" fw={700} c={amount > 0 ? 'green' : undefined}>
      {formatBalanceChange(amount)}
    </Text>
  );
}

export function HistoryTable(): ReactNode {
  const { t } = useTranslation(['proceeds', 'common']);
  const language = useLanguage();
  return (
    <PagedTable
      label={t('history.title')}
      query={useApiInfiniteQuery(proceedsRoutes.listHistory)}
      emptyState={{ title: t('history.empty'), hint: t('history.emptyHint') }}
      columns={[
        { header: t('columns.date'), render: entry => <DateTime value={entry.createdAt} /> },
        {
          header: t('columns.description'),
          wraps: true,
          render: entry => <DescriptionCell {...describeHistoryEntry(entry, language)} />,
        },
        {
          header: t('common:table.status'),
          render: entry => entry.kind === 'payout' && <PayoutStatusBadge payout={entry.payout} />,
        },
        { header: t('columns.amount'), align: 'right', render: renderBalanceChange },
      ]}
    />
  );
}

export function PendingSalesTable(): ReactNode {
  const { t } = useTranslation(['proceeds', 'common']);
  const language = useLanguage();
  return (
    <PagedTable
      label={t('pending.title')}
      query={useApiInfiniteQuery(proceedsRoutes.listPendingSales)}
      emptyState={{ title: t('pending.empty'), hint: t('pending.hint') }}
      columns={[
        {
          header: t('columns.description'),
          wraps: true,
          render: sale => (
            <DescriptionCell title={sale.itemName} details={[describeSale(sale, language)]} />
          ),
        },
        {
          header: t('common:table.status'),
          render: sale => <OrderStatusBadge order={sale} />,
        },
        { header: t('columns.amount'), align: 'right', render: sale => formatYen(sale.sellerNet) },
      ]}
    />
  );
}
