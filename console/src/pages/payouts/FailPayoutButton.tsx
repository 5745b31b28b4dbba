import {
  payoutBatchRoutes,
  payoutFailureSchema,
  type StaffPayout,
} from '@gareichi/core/api/payoutBatchRoutes';
import { toOptions } from '@gareichi/core/i18n/options';
import { formatYen } from '@gareichi/core/money/formatYen';
import { PAYOUT_FAILURE_LABELS } from '@gareichi/core/payouts/payoutOptions';
import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { showSuccessToast } from '../../components/feedback/toasts';
import { SelectField, TextAreaField } from '../../components/form/fields';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useLanguage } from '../../hooks/useLanguage';
import { showFormError, useZodForm } from '../../hooks/useZodForm';

function FailPayoutDialog({
  payout,
  onClose,
}: {
  payout: StaffPayout;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('payouts');
  const language = useLanguage();
  const form = useZodForm(payoutFailureSchema, { note: '' });
  const failPayout = useApiMutation(payoutBatchRoutes.failPayout, {
    onSuccess() {
      showSuccessToast(t('fail.done'));
      onClose();
    },
    onError: error => showFormError(form, error),
  });

  return (
    <ConfirmDialog
      title={t('fail.label')}
      confirmLabel={t('fail.label')}
      isDestructive
      isPending={failPayout.isPending}
      onConfirm={form.handleSubmit(body => failPayout.mutate({ params: { id: payout.id }, body }))}
      onClose={onClose}
    >
      <Text>
        {t('fail.description', {
          holder: payout.bankAccount.holderKana,
          amount: formatYen(payout.amount),
        })}
      </Text>
      <SelectField
        control={form.control}
        name="failureReason"
        label={t('fail.reason')}
        description={t('fail.reasonHint')}
        options={toOptions(PAYOUT_FAILURE_LABELS, language)}
      />
      <TextAreaField control={form.control} name="note" label={t('fail.note')} isOptional />
    </ConfirmDialog>
  );
}

export function FailPayoutButton({ payout }: { payout: StaffPayout }): ReactNode {
  const { t } = useTranslation('payouts');
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="light" color="red" size="xs" onClick={open}>
        {t('fail.label')}
      </Button>
      {isOpen && <FailPayoutDialog payout={payout} onClose={close} />}
    </>
  );
}
