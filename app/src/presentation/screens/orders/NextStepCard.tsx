import type { Order } from '@gareichi/core/api/orderSchemas';
import { formatYen } from '@gareichi/core/money/formatYen';
import { ORDER_STATUSES, type OrderStatus } from '@gareichi/core/orders/orderOptions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { StatusPill } from '../../components/common/StatusPill';
import { Column, Row } from '../../components/layout/Stack';
import { useLanguage } from '../../hooks/useLanguage';
import { createStyles } from '../../theme/createStyles';
import { describeOrderStatus } from './describeOrderStatus';
import { NextDeadline } from './NextDeadline';

const STEP_STATUSES = ['awaiting_payment', 'paid', 'shipped', 'received'] as const;

function getGuidanceKey(order: Order) {
  if (order.disputedAt !== null) {
    return 'disputed';
  }
  if (order.wasPaymentRefused && order.status === 'awaiting_payment') {
    return 'refused';
  }
  return order.actions.includes('cancel')
    ? 'unshipped'
    : (`${order.role}.${order.status}` as const);
}

export function NextStepCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('order');
  const language = useLanguage();
  const guidanceKey = getGuidanceKey(order);
  return (
    <>
      {order.status !== 'cancelled' && <ProgressSteps status={order.status} />}
      <Card>
        <StatusPill {...describeOrderStatus(order, language)} />
        <Column gap="xs" aria-live="polite">
          <AppText role="heading" variant="section">
            {t(`guidance.${guidanceKey}.title`)}
          </AppText>
          <AppText variant="chip" color="muted">
            {t(`guidance.${guidanceKey}.body`, { net: formatYen(order.sellerNet) })}
          </AppText>
        </Column>
        <NextDeadline order={order} />
      </Card>
    </>
  );
}

/** Hidden from screen readers, because the card beneath says the same. */
function ProgressSteps({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation('order');
  const styles = useStyles();
  const currentIndex = ORDER_STATUSES.indexOf(status);
  return (
    <Row gap="xs" align="flex-start" aria-hidden>
      {STEP_STATUSES.map((step, index) => (
        <Column key={step} grow gap="xs">
          <View style={styles.track}>
            {index <= currentIndex && (
              <View style={[styles.fill, index === currentIndex && styles.halfFill]} />
            )}
          </View>
          <AppText
            variant="caption"
            align="center"
            bold={index === currentIndex}
            color={index === currentIndex ? 'action' : 'muted'}
          >
            {t(`steps.${step}`)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.hairline },
  fill: { flex: 1, borderRadius: radii.round, backgroundColor: colors.action },
  halfFill: { width: '50%' },
}));
