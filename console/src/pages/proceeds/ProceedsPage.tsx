import { type Proceeds, proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import { formatYen } from '@gareichi/core/money/formatYen';
import { PROCEEDS_POLL_INTERVAL_MS } from '@gareichi/core/payouts/payoutWindow';
import { Button, SimpleGrid, Stack, Tabs, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { DetailList } from '../../components/DetailList';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { useApiQuery } from '../../hooks/useApiQuery';
import { BankAccountSummary } from './BankAccountSummary';
import { PayoutSection } from './PayoutSection';
import { HistoryTable, PendingSalesTable } from './ProceedsTables';
import { useServerNow } from './useServerNow';

function ProceedsOverview({
  proceeds,
  query,
}: {
  proceeds: Proceeds;
  query: UseQueryResult;
}): ReactNode {
  const { t } = useTranslation(['proceeds', 'bank']);
  const serverNow = useServerNow(proceeds.serverTime, query);
  const { bankAccount } = proceeds;

  return (
    <SimpleGrid cols={{ base: 1, md: 2 }}>
      <Stack>
        <Section title={t('balance')}>
          <Text fz={32} fw={700} lh={1}>
            {formatYen(proceeds.balance)}
          </Text>
          <DetailList
            details={[{ label: t('pending.title'), value: formatYen(proceeds.pending) }]}
          />
        </Section>
        <Section
          title={t('bank:title')}
          actions={
            <Button component={Link} to="/trader/proceeds/bank-account" variant="light">
              {t(bankAccount ? 'bank:change' : 'bank:add')}
            </Button>
          }
        >
          {bankAccount && <BankAccountSummary account={bankAccount} />}
        </Section>
      </Stack>
      <PayoutSection proceeds={proceeds} serverNow={serverNow} />
    </SimpleGrid>
  );
}

export function ProceedsPage(): ReactNode {
  const { t } = useTranslation('proceeds');
  const query = useApiQuery(
    proceedsRoutes.getProceeds,
    {},
    { refetchInterval: PROCEEDS_POLL_INTERVAL_MS },
  );

  return (
    <Page title={t('title')}>
      <QueryView query={query}>
        {proceeds => (
          <>
            <ProceedsOverview proceeds={proceeds} query={query} />
            <Tabs defaultValue="history" keepMounted={false}>
              <Tabs.List mb="md">
                <Tabs.Tab value="history">{t('history.title')}</Tabs.Tab>
                <Tabs.Tab value="pending">{t('pending.title')}</Tabs.Tab>
              </Tabs.List>
              <Tabs.Panel value="history">
                <HistoryTable />
              </Tabs.Panel>
              <Tabs.Panel value="pending">
                <PendingSalesTable />
              </Tabs.Panel>
            </Tabs>
          </>
        )}
      </QueryView>
    </Page>
  );
}
