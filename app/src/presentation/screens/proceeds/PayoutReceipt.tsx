import type { Payout } from '@gareichi/core/api/proceedsRoutes';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Outcome } from '../../components/feedback/Outcome';
import { Screen } from '../../components/layout/Screen';
import { PayoutDetailsCard } from './PayoutDetailsCard';

interface PayoutReceiptProps {
  payout: Payout;
  onClose: () => void;
}

export function PayoutReceipt({ payout, onClose }: PayoutReceiptProps): ReactElement {
  const { t } = useTranslation('proceeds');
  return (
    <Screen
      title={t('request.title')}
      backButton="close"
      onBack={onClose}
      footer={<Button label={t('receipt.done')} onPress={onClose} />}
    >
      <Outcome
        tone="success"
        icon={Check}
        title={t('receipt.title')}
        message={t('receipt.message')}
      >
        <PayoutDetailsCard payout={payout} referenceNo={payout.referenceNo} />
      </Outcome>
    </Screen>
  );
}
