import { type Payout, type Proceeds, proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import type { PayoutAmounts } from '@gareichi/core/payouts/payoutAmount';
import { getPayoutBlocker } from '@gareichi/core/payouts/payoutWindow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { Sheet } from '../../components/layout/Sheet';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { PayoutDetailsCard } from './PayoutDetailsCard';
import { WeekendNotice } from './WeekendNotice';

interface PayoutConfirmSheetProps {
  isOpen: boolean;
  amounts: PayoutAmounts;
  proceeds: Proceeds;
  serverNow: Date;
  onRequested: (payout: Payout) => void;
  onClose: () => void;
}

export function PayoutConfirmSheet({
  isOpen,
  amounts,
  proceeds,
  serverNow,
  onRequested,
  onClose,
}: PayoutConfirmSheetProps): ReactElement {
  const { t } = useTranslation('proceeds');
  const getErrorMessage = useErrorMessage();
  const blocker = getPayoutBlocker(serverNow, useIsOnline());
  const request = useApiMutation(proceedsRoutes.requestPayout, {
    invalidates: [proceedsRoutes.getProceeds, proceedsRoutes.listHistory],
    onSuccess: onRequested,
  });
  const { bankAccount, expectedTransferDate: transferDate } = proceeds;

  function closeSheet(): void {
    request.reset();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('confirm.title')}
      footer={
        <Button
          label={t(blocker ? `blocker.${blocker}` : 'confirm.submit')}
          disabled={blocker !== null}
          isLoading={request.isPending}
          onPress={() => request.mutate({ body: { amount: amounts.amount } })}
        />
      }
    >
      {request.isError && <Notice tone="danger" message={getErrorMessage(request.error)} />}
      <WeekendNotice serverNow={serverNow} />
      {bankAccount && <PayoutDetailsCard payout={{ ...amounts, bankAccount, transferDate }} />}
    </Sheet>
  );
}
