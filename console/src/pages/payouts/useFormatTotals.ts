import type { PayoutTotals } from '@gareichi/core/api/payoutBatchRoutes';
import { formatYen } from '@gareichi/core/money/formatYen';
import { useTranslation } from 'react-i18next';

/** Returns a function that formats totals as `3 payouts, ¥31,752`. */
export function useFormatTotals(): (totals: PayoutTotals) => string {
  const { t } = useTranslation('payouts');
  return ({ payoutCount, totalNet }) =>
    t('totals', { count: payoutCount, total: formatYen(totalNet) });
}
