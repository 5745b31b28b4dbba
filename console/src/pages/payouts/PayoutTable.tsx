import { payoutBatchRoutes, type StaffPayout } from '@gareichi/core/api/payoutBatchRoutes';
import { formatYen } from '@gareichi/core/money/formatYen';
import { PAYOUT_FAILURE_LABELS } from '@gareichi/core/payouts/payoutOptions';
import { Text } from '@mantine/core';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { DateTime } from '../../components/DateTime';
import { ReasonButton } from '../../components/feedback/ReasonButton';
import type { Column } from '../../components/table/DataTable';
import { PagedTable } from '../../components/table/PagedTable';
import type { PagedQuery } from '../../hooks/useApiQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { BankAccountSummary } from '../proceeds/BankAccountSummary';
import { PayoutStatusBadge } from '../proceeds/PayoutStatusBadge';
import { FailPayoutButton } from './FailPayoutButton';

function RequestCell({ payout }: { payout: StaffPayout }): ReactNode {
  return (
    <>
      <Text size="sm" fw={700}>
        {payout.member.nickname}
      </Text>
      <Text size="xs" c="dimmed">
        <DateTime value={payout.requestedAt} />
        <br />#{payout.referenceNo}
      </Text>
    </>
  );
}

function StatusCell({ payout }: { payout: StaffPayout }): ReactNode {
  const { t } = useTranslation('payouts');
  const language = useLanguage();
  return (
    <>
      <PayoutStatusBadge payout={payout} />
      <Text size="xs" c="dimmed">
        {payout.failureReason
          ? PAYOUT_FAILURE_LABELS[payout.failureReason][language]
          : payout.holdReason}
      </Text>
      {payout.member.suspended && (
        <Text size="xs" c="red">
          {t('suspended')}
        </Text>
      )}
    </>
  );
}

function ActionCell({ payout }: { payout: StaffPayout }): ReactNode {
  const { t } = useTranslation('payouts');
  if (payout.status === 'failed') {
    return null;
  }
  if (payout.status !== 'requested') {
    return <FailPayoutButton payout={payout} />;
  }

  const action = payout.isHeld ? 'release' : 'hold';
  const route = payout.isHeld ? payoutBatchRoutes.releasePayout : payoutBatchRoutes.holdPayout;
  return (
    <ReasonButton
      size="xs"
      label={t(`${action}.label`)}
      description={t(`${action}.description`)}
      successMessage={t(`${action}.done`)}
      onConfirm={reason => api.call(route, { params: { id: payout.id }, body: { reason } })}
    />
  );
}

interface PayoutTableProps {
  label: string;
  query: PagedQuery<StaffPayout>;
  emptyHint?: string;
}

export function PayoutTable({ label, query, emptyHint }: PayoutTableProps): ReactNode {
  const { t } = useTranslation(['payouts', 'bank', 'common']);
  const columns = useMemo(
    (): Column<StaffPayout>[] => [
      { header: t('columns.member'), render: payout => <RequestCell payout={payout} /> },
      {
        header: t('bank:title'),
        render: payout => <BankAccountSummary account={payout.bankAccount} />,
      },
      { header: t('columns.net'), align: 'right', render: payout => formatYen(payout.net) },
      {
        header: t('common:table.status'),
        wraps: true,
        render: payout => <StatusCell payout={payout} />,
      },
      {
        header: t('common:table.actions'),
        align: 'right',
        render: payout => <ActionCell payout={payout} />,
      },
    ],
    [t],
  );

  return (
    <PagedTable
      label={label}
      query={query}
      emptyState={{ title: t('queue.empty'), hint: emptyHint }}
      columns={columns}
    />
  );
}
