import { staffOrderRoutes, type StaffRefund } from '@gareichi/core/api/staffOrderRoutes';
import { formatYen } from '@gareichi/core/money/formatYen';
import { REFUND_REASON_LABELS, REFUND_STATUS_LABELS } from '@gareichi/core/orders/orderOptions';
import { Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { DateTime } from '../../components/DateTime';
import { ReasonButton } from '../../components/feedback/ReasonButton';
import { StatusBadge } from '../../components/StatusBadge';
import type { Column } from '../../components/table/DataTable';
import { TextLink } from '../../components/TextLink';
import { useLanguage } from '../../hooks/useLanguage';

export function useRefundColumns(): Column<StaffRefund>[] {
  const { t } = useTranslation(['orders', 'common']);
  const language = useLanguage();

  return [
    {
      header: t('refunds.reason'),
      render: refund => (
        <>
          <TextLink to={`/staff/orders/${refund.orderId}`}>
            {REFUND_REASON_LABELS[refund.reason][language]}
          </TextLink>
          <Text size="xs" c="dimmed">
            <DateTime value={refund.createdAt} />
          </Text>
        </>
      ),
    },
    {
      header: t('common:table.status'),
      render: refund => <StatusBadge status={refund.status} labels={REFUND_STATUS_LABELS} />,
    },
    { header: t('refunds.amount'), align: 'right', render: refund => formatYen(refund.amount) },
    {
      header: t('refunds.notes'),
      wraps: true,
      render: refund => (
        <>
          <Text size="xs" c="dimmed">
            {refund.paymentId}
          </Text>
          {refund.needsBankAccount ? t('refunds.needsBankAccount') : refund.lastError}
        </>
      ),
    },
    {
      header: t('common:table.actions'),
      align: 'right',
      render: ({ id, status, amount, needsBankAccount }) => (
        <Group gap="xs" justify="flex-end">
          {status === 'failed' && (
            <ReasonButton
              size="xs"
              label={t('refunds.retry')}
              description={t('refunds.retryDescription', { amount: formatYen(amount) })}
              successMessage={t('refunds.retried')}
              onConfirm={reason =>
                api.call(staffOrderRoutes.retryRefund, { params: { id }, body: { reason } })
              }
            />
          )}
          {needsBankAccount && (
            <ReasonButton
              size="xs"
              label={t('refunds.settle')}
              description={t('refunds.settleDescription', { amount: formatYen(amount) })}
              successMessage={t('refunds.settled')}
              onConfirm={reason =>
                api.call(staffOrderRoutes.settleRefund, { params: { id }, body: { reason } })
              }
            />
          )}
        </Group>
      ),
    },
  ];
}
