import { type Payout, proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import { formatJapanDate } from '@gareichi/core/calendar/formatDate';
import { formatYen } from '@gareichi/core/money/formatYen';
import { Alert, Button, Modal, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailList } from '../../components/DetailList';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useLanguage } from '../../hooks/useLanguage';
import { BankAccountSummary } from './BankAccountSummary';

type PayoutTerms = Pick<Payout, 'amount' | 'fee' | 'net' | 'bankAccount' | 'transferDate'>;

function PayoutDetails({
  terms,
  referenceNo,
}: {
  terms: PayoutTerms;
  referenceNo?: string;
}): ReactNode {
  const { t } = useTranslation('proceeds');
  const language = useLanguage();
  const { transferDate } = terms;
  return (
    <DetailList
      details={[
        { label: t('request.amount'), value: formatYen(terms.amount) },
        { label: t('payout.fee'), value: formatYen(-terms.fee) },
        { label: t('payout.net'), value: <strong>{formatYen(terms.net)}</strong> },
        {
          label: t('payout.expectedDate'),
          value: transferDate ? formatJapanDate(transferDate, language) : t('payout.afterReview'),
        },
        { label: t('payout.referenceNo'), value: referenceNo ?? null },
      ]}
    />
  );
}

interface PayoutDialogProps {
  terms: PayoutTerms;
  onRequested: () => void;
  onClose: () => void;
}

/** Asks for confirmation, requests the payout and then shows its receipt. */
export function PayoutDialog({ terms, onRequested, onClose }: PayoutDialogProps): ReactNode {
  const { t } = useTranslation('proceeds');
  const request = useApiMutation(proceedsRoutes.requestPayout, { onSuccess: onRequested });
  const payout = request.data;

  if (payout) {
    return (
      <Modal opened title={t('receipt.title')} onClose={onClose} withCloseButton={false}>
        <Stack>
          <Alert color="green">{t('receipt.message')}</Alert>
          <BankAccountSummary account={payout.bankAccount} />
          <PayoutDetails terms={payout} referenceNo={payout.referenceNo} />
          <Button onClick={onClose}>{t('receipt.done')}</Button>
        </Stack>
      </Modal>
    );
  }
  return (
    <ConfirmDialog
      title={t('confirm.title')}
      confirmLabel={t('confirm.submit')}
      isPending={request.isPending}
      onConfirm={() => request.mutate({ body: { amount: terms.amount } })}
      onClose={onClose}
    >
      <BankAccountSummary account={terms.bankAccount} />
      <PayoutDetails terms={terms} />
    </ConfirmDialog>
  );
}
