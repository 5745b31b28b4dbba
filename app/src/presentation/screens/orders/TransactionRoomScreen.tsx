import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { Order } from '@gareichi/core/api/orderSchemas';
import { REASONS } from '@gareichi/core/errors/reasonCodes';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tabs } from '../../components/common/Tabs';
import { Notice } from '../../components/feedback/Notice';
import { QueryFallbackScreen } from '../../components/layout/QueryFallbackScreen';
import { Screen } from '../../components/layout/Screen';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLanguage } from '../../hooks/useLanguage';
import type { StackScreenProps } from '../../navigation/types';
import { renderMainAction } from './mainAction';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { OrderDetails } from './OrderDetails';
import { useOrder, useStoreOrder } from './useOrder';

/** Asks the processor when the buyer returns from paying. If that fails, the webhook still arrives. */
function useCheckPaymentOnFocus(order: Order | undefined): void {
  const { mutate: checkPayment } = useApiMutation(orderRoutes.checkPayment, {
    onSuccess: useStoreOrder(),
  });
  const unpaidOrderId =
    order?.role === 'buyer' && order.status === 'awaiting_payment' ? order.id : null;

  useFocusEffect(
    useCallback(() => {
      if (unpaidOrderId !== null) {
        checkPayment({ params: { id: unpaidOrderId } });
      }
    }, [checkPayment, unpaidOrderId]),
  );
}

export function TransactionRoomScreen({
  navigation,
  route,
}: StackScreenProps<'TransactionRoom'>): ReactElement {
  const { t } = useTranslation('order');
  const language = useLanguage();
  const { orderId, tab = 'status' } = route.params;
  const query = useOrder(orderId);
  const order = query.data;
  const [draft, setDraft] = useState('');
  useDiscardGuard(draft.trim() !== '');
  useCheckPaymentOnFocus(order);

  if (order === undefined) {
    return <QueryFallbackScreen title={t('title')} query={query} />;
  }

  const tabs = (
    <Tabs
      options={[
        { value: 'status', label: t('tabs.status') },
        {
          value: 'messages',
          label:
            order.messageCount > 0
              ? t('tabs.messagesWithCount', { messageCount: order.messageCount })
              : t('tabs.messages'),
        },
      ]}
      value={tab}
      onChange={nextTab => navigation.setParams({ tab: nextTab })}
    />
  );

  if (tab === 'status') {
    return (
      <Screen
        title={t('title')}
        header={tabs}
        footer={renderMainAction(order)}
        onRefresh={query.refetch}
      >
        <OrderDetails order={order} />
      </Screen>
    );
  }
  return (
    <Screen
      title={order.itemName}
      header={tabs}
      body="fixed"
      footer={
        order.actions.includes('message') ? (
          <MessageComposer orderId={orderId} draft={draft} setDraft={setDraft} />
        ) : (
          <Notice tone="neutral" message={REASONS.messages_closed[language]} />
        )
      }
    >
      <MessageList order={order} />
    </Screen>
  );
}
