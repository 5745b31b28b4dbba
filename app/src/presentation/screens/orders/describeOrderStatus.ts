import type { OrderSummary } from '@gareichi/core/api/orderSchemas';
import type { Language, LocalizedText } from '@gareichi/core/i18n/language';
import { ORDER_STATUS_LABELS, type OrderStatus } from '@gareichi/core/orders/orderOptions';
import type { Tone } from '../../theme/colors';

const DISPUTED_LABEL: LocalizedText = { ja: '事務局確認中', en: 'On hold' };

const STATUS_TONES: Record<OrderStatus, Tone> = {
  awaiting_payment: 'warning',
  paid: 'info',
  shipped: 'info',
  received: 'info',
  completed: 'success',
  cancelled: 'neutral',
};

/** Returns the props of an order's `StatusPill`. A dispute takes precedence over `status`. */
export function describeOrderStatus(
  { status, disputedAt }: Pick<OrderSummary, 'status' | 'disputedAt'>,
  language: Language,
): { label: string; tone: Tone } {
  return disputedAt === null
    ? { label: ORDER_STATUS_LABELS[status][language], tone: STATUS_TONES[status] }
    : { label: DISPUTED_LABEL[language], tone: 'danger' };
}
