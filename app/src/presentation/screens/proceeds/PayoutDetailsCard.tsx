import type { Payout } from '@gareichi/core/api/proceedsRoutes';
import { formatJapanDate } from '@gareichi/core/calendar/formatDate';
import { formatYen } from '@gareichi/core/money/formatYen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { ValueRow } from '../../components/common/ValueRow';
import { useLanguage } from '../../hooks/useLanguage';
import { BankAccountSummary } from './BankAccountSummary';

interface PayoutDetailsCardProps {
  payout: Pick<Payout, 'amount' | 'fee' | 'net' | 'bankAccount' | 'transferDate'>;
  referenceNo?: string;
}

/** The card of both the confirmation and the receipt. */
export function PayoutDetailsCard({ payout, referenceNo }: PayoutDetailsCardProps): ReactElement {
  const { t } = useTranslation('proceeds');
  const language = useLanguage();
  const { transferDate } = payout;
  return (
    <Card variant="filled">
      <BankAccountSummary account={payout.bankAccount} />
      <Divider />
      <ValueRow label={t('request.amount')} value={formatYen(payout.amount)} />
      <ValueRow label={t('payout.fee')} value={formatYen(-payout.fee)} />
      <ValueRow label={t('payout.net')} value={formatYen(payout.net)} variant="total" />
      <Divider />
      <ValueRow
        label={t('payout.expectedDate')}
        value={transferDate ? formatJapanDate(transferDate, language) : t('payout.afterReview')}
      />
      {referenceNo !== undefined && (
        <ValueRow label={t('payout.referenceNo')} value={referenceNo} />
      )}
    </Card>
  );
}
