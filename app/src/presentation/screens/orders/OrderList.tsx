import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { OrderSummary } from '@gareichi/core/api/orderSchemas';
import { formatAge } from '@gareichi/core/calendar/formatDate';
import { formatYen } from '@gareichi/core/money/formatYen';
import type { OrderRole } from '@gareichi/core/orders/orderOptions';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { joinLabels } from '../../components/common/joinLabels';
import { Photo } from '../../components/common/Photo';
import { SpringPressable } from '../../components/common/SpringPressable';
import { StatusPill } from '../../components/common/StatusPill';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Column, Row } from '../../components/layout/Stack';
import { ITEM_PHOTO_SIZE } from '../../components/listing/ItemRow';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { createStyles } from '../../theme/createStyles';
import { describeOrderStatus } from './describeOrderStatus';

/** The member's purchases or sales. Each row opens its transaction room. */
export function OrderList({ role, header }: { role: OrderRole; header?: ReactNode }): ReactElement {
  const { t } = useTranslation('order');
  const query = useApiInfiniteQuery(
    orderRoutes.listOrders,
    { query: { role } },
    { staleTimeMs: 0 },
  );
  return (
    <PagedList
      query={query}
      header={header}
      hasDividers
      getItemKey={order => order.id}
      renderItem={order => <OrderRow order={order} role={role} />}
      empty={
        <EmptyState
          icon={ShoppingBag}
          title={t(`list.${role}.title`)}
          hint={t(`list.${role}.hint`)}
        />
      }
    />
  );
}

function OrderRow({ order, role }: { order: OrderSummary; role: OrderRole }): ReactElement {
  const language = useLanguage();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const amount = formatYen(role === 'buyer' ? order.total : order.price);
  const status = describeOrderStatus(order, language);
  const age = formatAge(new Date(order.createdAt), new Date(), language);

  return (
    <SpringPressable
      label={joinLabels(status.label, order.itemName, amount, age)}
      onPress={() => navigation.navigate('TransactionRoom', { orderId: order.id })}
      style={styles.row}
    >
      <Photo
        uri={order.coverPhoto?.thumbnailUrl}
        thumbhash={order.coverPhoto?.thumbhash}
        label={null}
        size={ITEM_PHOTO_SIZE}
      />
      <Column grow gap="xs">
        <StatusPill {...status} />
        <AppText variant="chip" numberOfLines={1}>
          {order.itemName}
        </AppText>
        <Row gap="sm" align="baseline" wrap>
          <AppText bold>{amount}</AppText>
          <AppText variant="caption" color="muted">
            {age}
          </AppText>
        </Row>
      </Column>
      <Icon icon={ChevronRight} color="muted" />
    </SpringPressable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
}));
