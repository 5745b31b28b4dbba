import { staffOrderRoutes } from '@gareichi/core/api/staffOrderRoutes';
import {
  REFUND_REASON_LABELS,
  REFUND_REASONS,
  REFUND_STATUS_LABELS,
  REFUND_STATUSES,
} from '@gareichi/core/orders/orderOptions';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { OptionFilter } from '../../components/table/filters';
import { PagedTable } from '../../components/table/PagedTable';
import { useApiInfiniteQuery } from '../../hooks/useApiQuery';
import { useOptionParam } from '../../hooks/useSearchParam';
import { useRefundColumns } from './useRefundColumns';

export function RefundsPage(): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const status = useOptionParam('status', REFUND_STATUSES);
  const reason = useOptionParam('reason', REFUND_REASONS);
  const query = useApiInfiniteQuery(staffOrderRoutes.listRefunds, { query: { status, reason } });
  const columns = useRefundColumns();

  return (
    <Page title={t('refunds.title')} description={t('refunds.description')}>
      <Group>
        <OptionFilter
          name="status"
          label={t('common:table.status')}
          options={REFUND_STATUSES}
          optionLabels={REFUND_STATUS_LABELS}
        />
        <OptionFilter
          name="reason"
          label={t('refunds.reason')}
          options={REFUND_REASONS}
          optionLabels={REFUND_REASON_LABELS}
        />
      </Group>
      <PagedTable
        label={t('refunds.title')}
        query={query}
        columns={columns}
        emptyState={{ title: t('refunds.emptyTitle'), hint: t('refunds.emptyHint') }}
      />
    </Page>
  );
}
