import type { Order, Refund } from '@gareichi/core/api/orderSchemas';
import {
  SHIPPING_METHOD_LABELS,
  SHIPPING_PAYER_LABELS,
} from '@gareichi/core/listings/listingOptions';
import { formatYen } from '@gareichi/core/money/formatYen';
import { REFUND_STATUS_LABELS, type RefundStatus } from '@gareichi/core/orders/orderOptions';
import { PAY_AT_LABELS, PAYMENT_METHOD_LABELS } from '@gareichi/core/orders/paymentOptions';
import { getTrackingUrl } from '@gareichi/core/orders/tracking';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { use, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewInstance } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { Icon } from '../../components/common/Icon';
import { joinLabels } from '../../components/common/joinLabels';
import { SpringPressable } from '../../components/common/SpringPressable';
import { ValueRow } from '../../components/common/ValueRow';
import { Notice } from '../../components/feedback/Notice';
import { ScrollToViewContext } from '../../components/layout/ScrollBody';
import { Column, Row } from '../../components/layout/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { AddressLines } from '../addresses/AddressLines';
import { BuyerAmounts } from './BuyerAmounts';
import { DisputeAction } from './DisputeAction';
import { ItemSummary } from './ItemSummary';
import { NextStepCard } from './NextStepCard';
import { OrderTimeline } from './OrderTimeline';
import { PaymentCodeCard } from './PaymentCodeCard';

const REFUND_TONES: Record<RefundStatus, Tone> = {
  pending: 'info',
  done: 'success',
  failed: 'warning',
};

export function OrderDetails({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('order');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const scrollToView = use(ScrollToViewContext);
  const containerRef = useRef<ViewInstance>(null);

  // Brings the next step into view whenever it changes.
  useEffect(() => {
    if (containerRef.current) {
      scrollToView?.(containerRef.current);
    }
  }, [scrollToView, order.status, order.disputedAt]);

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <SpringPressable
        label={joinLabels(
          order.itemName,
          formatYen(order.price),
          SHIPPING_PAYER_LABELS[order.shippingPayer][language],
        )}
        onPress={() => navigation.navigate('ListingDetail', { listingId: order.listingId })}
      >
        <ItemSummary name={order.itemName} item={order} />
      </SpringPressable>
      <NextStepCard order={order} />
      {order.refunds.map(refund => (
        <RefundNotice key={refund.id} refund={refund} />
      ))}
      <PaymentCodeCard order={order} />
      <ShipmentCard order={order} />
      {order.addressSnapshot && (
        <Card title={t('shipTo')}>
          <AddressLines address={order.addressSnapshot} />
        </Card>
      )}
      <SummaryCard order={order} />
      <OrderTimeline timeline={order.timeline} />
      {order.actions.includes('dispute') && <DisputeAction order={order} />}
      <AppText variant="caption" color="muted" align="center" selectable>
        {t('amounts.orderId', { orderId: order.id })}
      </AppText>
    </View>
  );
}

function RefundNotice({ refund }: { refund: Refund }): ReactElement {
  const { t } = useTranslation('order');
  const language = useLanguage();
  const messageKey = refund.needsBankAccount ? 'needsAccount' : refund.status;
  return (
    <Notice
      tone={REFUND_TONES[refund.status]}
      title={REFUND_STATUS_LABELS[refund.status][language]}
      message={t(`refund.${messageKey}`, { amount: formatYen(refund.amount) })}
    />
  );
}

function ShipmentCard({ order: { carrier, trackingNo } }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('order');
  const language = useLanguage();
  const navigation = useAppNavigation();
  if (carrier === null || trackingNo === null) {
    return null;
  }
  const url = getTrackingUrl(carrier, trackingNo);
  const title = t('shipment.title');
  return (
    <Card
      title={title}
      action={
        url === null
          ? undefined
          : {
              label: t('shipment.track'),
              onPress: () => navigation.navigate('InAppBrowser', { url, title }),
            }
      }
    >
      <ValueRow label={t('shipment.carrier')} value={SHIPPING_METHOD_LABELS[carrier][language]} />
      <ValueRow label={t('shipment.trackingNo')} value={trackingNo} />
    </Card>
  );
}

function SummaryCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('order');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const counterpartyRole = order.role === 'buyer' ? 'seller' : 'buyer';
  const counterparty = order[counterpartyRole];
  const methodLabel = order.payAt ? PAY_AT_LABELS[order.payAt] : PAYMENT_METHOD_LABELS.card;

  return (
    <Card title={t('amounts.title')}>
      {order.role === 'buyer' ? (
        <>
          <ValueRow label={t('amounts.method')} value={methodLabel[language]} />
          <BuyerAmounts price={order.price} paymentFee={order.paymentFee} total={order.total} />
        </>
      ) : (
        <ValueRow label={t('amounts.price')} value={formatYen(order.price)} />
      )}
      {order.role === 'seller' && order.status !== 'cancelled' && (
        <>
          <ValueRow label={t('amounts.salesFee')} value={formatYen(-order.salesFee)} />
          <Divider />
          <ValueRow variant="total" label={t('amounts.net')} value={formatYen(order.sellerNet)} />
        </>
      )}
      <Divider />
      <SpringPressable
        label={joinLabels(t(`roles.${counterpartyRole}`), counterparty.nickname)}
        onPress={() => navigation.navigate('Seller', { userId: counterparty.id })}
      >
        <Row gap="md">
          <Avatar uri={counterparty.avatarUrl} />
          <Column grow>
            <AppText variant="caption" color="muted">
              {t(`roles.${counterpartyRole}`)}
            </AppText>
            <AppText bold>{counterparty.nickname}</AppText>
          </Column>
          <Icon icon={ChevronRight} color="muted" />
        </Row>
      </SpringPressable>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ container: { gap: spacing.gutter } }));
