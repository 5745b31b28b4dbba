import { type QueueCounts, staffRoutes } from '@gareichi/core/api/staffRoutes';
import { MINUTE_MS } from '@gareichi/core/calendar/durations';
import { getOptionIds } from '@gareichi/core/i18n/options';
import { formatInteger } from '@gareichi/core/money/formatYen';
import { Card, Group, SimpleGrid, Text } from '@mantine/core';
import { ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/Page';
import { useApiQuery } from '../../hooks/useApiQuery';

const QUEUE_PATHS: Record<keyof QueueCounts, string> = {
  disputes: '/staff/orders?status=disputed',
  reports: '/staff/reports?status=open',
  traderApplications: '/staff/applications?status=pending',
  requestedPayouts: '/staff/payouts',
  unconfirmedBatches: '/staff/payouts',
  failedRefunds: '/staff/refunds?status=failed',
  latePayments: '/staff/refunds?reason=late_payment',
};

function QueueCard({
  label,
  path,
  itemCount,
}: {
  label: string;
  path: string;
  itemCount: number;
}): ReactNode {
  const hasItems = itemCount > 0;
  return (
    <Card component={Link} to={path} bg={hasItems ? 'var(--mantine-color-blue-light)' : undefined}>
      <Text size="sm" fw={700} c="var(--color-label)">
        {label}
      </Text>
      <Group justify="space-between" c={hasItems ? 'blue' : 'dimmed'} mt="auto">
        <Text fz={32} fw={700}>
          {formatInteger(itemCount)}
        </Text>
        <ChevronRight size={20} aria-hidden />
      </Group>
    </Card>
  );
}

export function QueuesPage(): ReactNode {
  const { t } = useTranslation('queues');
  const query = useApiQuery(staffRoutes.getQueueCounts, {}, { refetchInterval: MINUTE_MS });

  return (
    <Page title={t('title')} description={t('description')}>
      <QueryView query={query}>
        {counts => (
          <SimpleGrid cols={{ base: 2, lg: 4 }}>
            {getOptionIds(QUEUE_PATHS).map(queue => (
              <QueueCard
                key={queue}
                label={t(queue)}
                path={QUEUE_PATHS[queue]}
                itemCount={counts[queue]}
              />
            ))}
          </SimpleGrid>
        )}
      </QueryView>
    </Page>
  );
}
