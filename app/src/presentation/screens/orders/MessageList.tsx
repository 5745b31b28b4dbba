import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { Message, Order } from '@gareichi/core/api/orderSchemas';
import { formatJapanDate } from '@gareichi/core/calendar/formatDate';
import { toJapanDate, toJapanTimeOfDay } from '@gareichi/core/calendar/japanTime';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { joinLabels } from '../../components/common/joinLabels';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column, Row } from '../../components/layout/Stack';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { createStyles } from '../../theme/createStyles';
import { ORDER_POLLING } from './useOrder';

export function MessageList({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('order');
  const styles = useStyles();
  const query = useApiInfiniteQuery(
    orderRoutes.listMessages,
    { params: { id: order.id } },
    ORDER_POLLING,
  );

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  if (query.items.length === 0) {
    return (
      <ScrollBody isPadded={false}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={MessageCircle}
              title={t('messages.emptyTitle')}
              hint={t('messages.emptyHint')}
            />
          )}
        </QueryView>
      </ScrollBody>
    );
  }
  return (
    <FlatList
      inverted
      data={query.items}
      keyExtractor={message => message.id}
      renderItem={({ item, index }) => (
        <MessageRow order={order} message={item} previousMessage={query.items[index + 1]} />
      )}
      onEndReached={loadOlderMessages}
      contentContainerStyle={styles.list}
    />
  );
}

interface MessageRowProps {
  order: Order;
  message: Message;
  previousMessage: Message | undefined;
}

function MessageRow({ order, message, previousMessage }: MessageRowProps): ReactElement {
  const language = useLanguage();
  const styles = useStyles();
  const sender = message.senderId === order.buyerId ? order.buyer : order.seller;
  const isOwn = sender === order[order.role];
  const sentAt = new Date(message.createdAt);
  const date = toJapanDate(sentAt);
  const time = toJapanTimeOfDay(sentAt);
  const isFirstOfDay =
    !previousMessage || toJapanDate(new Date(previousMessage.createdAt)) !== date;

  return (
    <Column gap="md">
      {isFirstOfDay && (
        <AppText variant="caption" color="muted" align="center">
          {formatJapanDate(date, language)}
        </AppText>
      )}
      <Row
        accessible
        role="group"
        aria-label={joinLabels(sender.nickname, message.body, time)}
        gap="sm"
        align="flex-start"
        style={isOwn && styles.ownRow}
      >
        {!isOwn && <Avatar uri={sender.avatarUrl} size="small" />}
        <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.incomingBubble]}>
          <AppText selectable>{message.body}</AppText>
        </View>
        <AppText variant="caption" color="muted" style={styles.time}>
          {time}
        </AppText>
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  list: { gap: spacing.md, padding: spacing.gutter },
  ownRow: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    maxWidth: '78%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  ownBubble: { borderTopRightRadius: spacing.xs, backgroundColor: colors.tint },
  incomingBubble: { borderTopLeftRadius: spacing.xs, backgroundColor: colors.surface },
  time: { alignSelf: 'flex-end', flexShrink: 0 },
}));
