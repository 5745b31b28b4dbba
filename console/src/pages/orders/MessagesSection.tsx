import type { Message, OrderSummary } from '@gareichi/core/api/orderSchemas';
import { Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTime } from '../../components/DateTime';
import { QueryView } from '../../components/feedback/QueryView';
import { Section } from '../../components/Section';
import { LoadMoreButton } from '../../components/table/LoadMoreButton';
import type { PagedQuery } from '../../hooks/useApiQuery';

function MessageCard({ message, order }: { message: Message; order: OrderSummary }): ReactNode {
  const { t } = useTranslation('orders');
  const role = message.senderId === order.buyerId ? 'buyer' : 'seller';

  return (
    <Paper
      px="md"
      py="sm"
      bg={role === 'seller' ? 'var(--mantine-color-blue-light)' : 'var(--color-surface)'}
    >
      <Text size="xs" c="dimmed">
        {t(`fields.${role}`)}: {order[role].nickname} · <DateTime value={message.createdAt} />
      </Text>
      <Text size="sm" className="user-text">
        {message.body}
      </Text>
    </Paper>
  );
}

interface MessagesSectionProps {
  order: OrderSummary;
  query: PagedQuery<Message>;
  composer?: ReactNode;
}

/** Lists an order's messages, newest first. */
export function MessagesSection({ order, query, composer }: MessagesSectionProps): ReactNode {
  const { t } = useTranslation('orders');

  return (
    <Section title={t('messages.title')}>
      {composer}
      <QueryView query={query}>
        {({ pages }) => {
          const messages = pages.flatMap(page => page.items);
          return messages.length === 0 ? (
            <Text size="sm" c="dimmed">
              {t('messages.empty')}
            </Text>
          ) : (
            messages.map(message => (
              <MessageCard key={message.id} message={message} order={order} />
            ))
          );
        }}
      </QueryView>
      <LoadMoreButton query={query} />
    </Section>
  );
}
