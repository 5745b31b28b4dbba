import { payoutBatchRoutes, type Reconciliation } from '@gareichi/core/api/payoutBatchRoutes';
import { formatYen } from '@gareichi/core/money/formatYen';
import { Alert, SimpleGrid, Stack, Text } from '@mantine/core';
import { CircleAlert, CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/Page';
import { DataTable } from '../../components/table/DataTable';
import { useApiQuery } from '../../hooks/useApiQuery';

const ALLOCATION_KEYS = [
  'escrow',
  'refundsOwed',
  'balances',
  'payoutsInFlight',
  'paidOut',
  'feesEarned',
] as const;
const FEE_KEYS = ['salesFees', 'paymentFees', 'payoutFees', 'forfeits'] as const;

interface AmountRow {
  label: string;
  amount: number;
}

/** Lists `rows` and their total. */
function SumTable({ title, rows }: { title: string; rows: AmountRow[] }): ReactNode {
  const { t } = useTranslation('payouts');
  const totalRow = {
    label: t('books.total'),
    amount: rows.reduce((total, row) => total + row.amount, 0),
  };

  function renderCell(row: AmountRow, text: string): ReactNode {
    return (
      <Text size="sm" fw={row === totalRow ? 700 : undefined}>
        {text}
      </Text>
    );
  }

  return (
    <DataTable
      label={title}
      rows={[...rows, totalRow]}
      getRowKey={row => row.label}
      columns={[
        { header: title, render: row => renderCell(row, row.label) },
        {
          header: t('books.amount'),
          align: 'right',
          render: row => renderCell(row, formatYen(row.amount)),
        },
      ]}
    />
  );
}

function ReconciliationPanel({ books }: { books: Reconciliation }): ReactNode {
  const { t } = useTranslation('payouts');
  const hasDiscrepancies = books.discrepancies.length > 0;
  const isBalanced = books.difference === 0 && !hasDiscrepancies;

  return (
    <>
      <Alert
        color={isBalanced ? 'green' : 'red'}
        icon={isBalanced ? <CircleCheck aria-hidden /> : <CircleAlert aria-hidden />}
        title={t(isBalanced ? 'books.balanced' : 'books.unbalanced')}
      >
        {t('books.difference', { amount: formatYen(books.difference) })}
      </Alert>
      {hasDiscrepancies && (
        <DataTable
          label={t('books.discrepancies')}
          rows={books.discrepancies}
          getRowKey={({ kind, id }) => `${kind}:${id}`}
          columns={[
            {
              header: t('books.discrepancies'),
              wraps: true,
              render: ({ kind }) => t(`books.kinds.${kind}`),
            },
            { header: t('books.recordId'), render: ({ id }) => id },
            { header: t('books.expected'), align: 'right', render: row => formatYen(row.expected) },
            { header: t('books.actual'), align: 'right', render: row => formatYen(row.actual) },
          ]}
        />
      )}
      <SimpleGrid cols={{ base: 1, md: 2 }} style={{ alignItems: 'start' }}>
        <Stack>
          <SumTable
            title={t('books.inflow')}
            rows={[
              { label: t('books.received'), amount: books.received },
              { label: t('books.refundsMade'), amount: -books.refundsMade },
            ]}
          />
          <SumTable
            title={t('books.fees')}
            rows={FEE_KEYS.map(key => ({ label: t(`books.${key}`), amount: books.fees[key] }))}
          />
        </Stack>
        <SumTable
          title={t('books.allocation')}
          rows={ALLOCATION_KEYS.map(key => ({ label: t(`books.${key}`), amount: books[key] }))}
        />
      </SimpleGrid>
      {books.deletedMemberBalances.length > 0 && (
        <DataTable
          label={t('books.deletedMemberBalances')}
          rows={books.deletedMemberBalances}
          getRowKey={row => row.userId}
          columns={[
            { header: t('books.deletedMemberBalances'), render: row => row.userId },
            { header: t('books.amount'), align: 'right', render: row => formatYen(row.balance) },
          ]}
        />
      )}
    </>
  );
}

export function ReconciliationPage(): ReactNode {
  const { t } = useTranslation('payouts');
  const query = useApiQuery(payoutBatchRoutes.getReconciliation);
  return (
    <Page title={t('books.title')} description={t('books.description')}>
      <QueryView query={query}>{books => <ReconciliationPanel books={books} />}</QueryView>
    </Page>
  );
}
