import {
  PAYOUT_QUEUES,
  payoutBatchRoutes,
  type PayoutQueue,
  type PayoutQueueSummary,
} from '@gareichi/core/api/payoutBatchRoutes';
import { MINUTE_MS } from '@gareichi/core/calendar/durations';
import { formatJapanDate } from '@gareichi/core/calendar/formatDate';
import { Alert, Anchor, Badge, Button, Stack, Tabs, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { DateTime } from '../../components/DateTime';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { PagedTable } from '../../components/table/PagedTable';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiInfiniteQuery, useApiQuery } from '../../hooks/useApiQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { PayoutTable } from './PayoutTable';
import { useFormatTotals } from './useFormatTotals';

function NextBatchSection({ summary }: { summary: PayoutQueueSummary }): ReactNode {
  const { t } = useTranslation('payouts');
  const language = useLanguage();
  const navigate = useNavigate();
  const formatTotals = useFormatTotals();
  const [isConfirming, dialog] = useDisclosure();
  const runBatch = useApiMutation(payoutBatchRoutes.runBatch, {
    onSuccess: batch => navigate(`/staff/payouts/${batch.id}`),
  });
  const { due } = summary.queues;
  const isBankClosed = summary.batchDate !== summary.today;

  return (
    <Section
      title={t('run.title')}
      description={`${t('transferDate')}: ${formatJapanDate(summary.transferDate, language)}`}
      actions={
        <Button disabled={isBankClosed || due.payoutCount === 0} onClick={dialog.open}>
          {t('run.submit')}
        </Button>
      }
    >
      <Text fz="h1" fw={700}>
        {formatTotals(due)}
      </Text>
      {isBankClosed && (
        <Alert color="yellow">
          {t('run.bankClosed', { date: formatJapanDate(summary.batchDate, language) })}
        </Alert>
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('run.submit')}
          confirmLabel={t('run.submit')}
          isPending={runBatch.isPending}
          onConfirm={() => runBatch.mutate({})}
          onClose={dialog.close}
        >
          <Text>{t('run.confirm', { totals: formatTotals(due) })}</Text>
        </ConfirmDialog>
      )}
    </Section>
  );
}

function QueueTable({ queue }: { queue: PayoutQueue }): ReactNode {
  const { t } = useTranslation('payouts');
  const query = useApiInfiniteQuery(payoutBatchRoutes.listQueuedPayouts, { query: { queue } });
  const emptyHint = queue === 'due' ? t('queue.emptyHint') : undefined;
  return <PayoutTable label={t(`queues.${queue}`)} query={query} emptyHint={emptyHint} />;
}

function BatchTable(): ReactNode {
  const { t } = useTranslation(['payouts', 'common']);
  const language = useLanguage();
  const formatTotals = useFormatTotals();
  return (
    <PagedTable
      label={t('batches.title')}
      query={useApiInfiniteQuery(payoutBatchRoutes.listBatches)}
      emptyState={{ title: t('batches.empty') }}
      columns={[
        {
          header: t('transferDate'),
          render: batch => (
            <Anchor component={Link} to={`/staff/payouts/${batch.id}`} size="sm" fw={700}>
              {formatJapanDate(batch.transferDate, language)}
            </Anchor>
          ),
        },
        { header: t('columns.totals'), render: formatTotals },
        { header: t('columns.createdAt'), render: batch => <DateTime value={batch.createdAt} /> },
        {
          header: t('common:table.status'),
          render: ({ confirmedAt }) => (
            <Badge color={confirmedAt ? 'green' : 'yellow'}>
              {t(confirmedAt ? 'batches.confirmed' : 'batches.unconfirmed')}
            </Badge>
          ),
        },
      ]}
    />
  );
}

export function PayoutsPage(): ReactNode {
  const { t } = useTranslation('payouts');
  const query = useApiQuery(payoutBatchRoutes.getQueueSummary, {}, { refetchInterval: MINUTE_MS });

  return (
    <Page title={t('title')} description={t('description')}>
      <QueryView query={query}>
        {summary => (
          <>
            <NextBatchSection summary={summary} />
            <Tabs defaultValue="due" keepMounted={false}>
              <Tabs.List aria-label={t('queue.title')} mb="md">
                {PAYOUT_QUEUES.map(queue => (
                  <Tabs.Tab key={queue} value={queue}>
                    {t(`queues.${queue}`)} ({summary.queues[queue].payoutCount})
                  </Tabs.Tab>
                ))}
              </Tabs.List>
              {PAYOUT_QUEUES.map(queue => (
                <Tabs.Panel key={queue} value={queue}>
                  <QueueTable queue={queue} />
                </Tabs.Panel>
              ))}
            </Tabs>
            <Stack gap="sm">
              <Title order={2}>{t('batches.title')}</Title>
              <BatchTable />
            </Stack>
          </>
        )}
      </QueryView>
    </Page>
  );
}
