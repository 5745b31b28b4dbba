import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { Order } from '@gareichi/core/api/orderSchemas';
import { formatYen } from '@gareichi/core/money/formatYen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useErrorToast } from '../../hooks/useToast';
import { RateAction } from './RateAction';
import { ShipAction } from './ShipAction';
import { useOpenPaymentPage } from './useOpenPaymentPage';
import { useStoreOrder } from './useOrder';

/** Returns the footer's button for this role and state, or `null` if the member has only to wait. */
export function renderMainAction(order: Order): ReactElement | null {
  const { actions } = order;
  if (actions.includes('pay')) {
    return <PayAction order={order} />;
  }
  if (actions.includes('ship')) {
    return <ShipAction order={order} />;
  }
  if (actions.includes('receive') || actions.includes('rate')) {
    return <RateAction order={order} />;
  }
  if (actions.includes('cancel')) {
    return <CancelAction order={order} />;
  }
  if (order.refunds.some(refund => refund.needsBankAccount)) {
    return <RefundAccountAction order={order} />;
  }
  return null;
}

function PayAction({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('order');
  const isOnline = useIsOnline();
  const payOrder = useApiMutation(orderRoutes.payOrder, {
    invalidates: [orderRoutes.getOrder],
    onSuccess: useOpenPaymentPage(),
    onError: useErrorToast(),
  });
  return (
    <Button
      label={t('actions.pay')}
      disabled={!isOnline}
      isLoading={payOrder.isPending}
      onPress={() => payOrder.mutate({ params: { id: order.id } })}
    />
  );
}

function CancelAction({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('order');
  const requestConfirmation = useConfirm();
  const cancelOrder = useApiMutation(orderRoutes.cancelOrder, {
    onSuccess: useStoreOrder(),
    onError: useErrorToast(),
  });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cancellation.title'),
      message: t('cancellation.message', { total: formatYen(order.total) }),
      confirmLabel: t('cancellation.confirm'),
      cancelLabel: t('cancellation.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelOrder.mutate({ params: { id: order.id } });
    }
  }

  return (
    <Button
      variant="secondary"
      label={t('actions.cancel')}
      isLoading={cancelOrder.isPending}
      onPress={() => void confirmCancellation()}
    />
  );
}

function RefundAccountAction({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('order');
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('actions.refundAccount')}
      onPress={() => navigation.navigate('RefundAccount', { orderId: order.id })}
    />
  );
}
