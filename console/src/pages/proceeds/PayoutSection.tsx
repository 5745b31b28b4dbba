import type { Proceeds } from '@gareichi/core/api/proceedsRoutes';
import { formatJapanDateTime } from '@gareichi/core/calendar/formatDate';
import { formatInteger } from '@gareichi/core/money/formatYen';
import { type PayoutAmounts, previewPayout } from '@gareichi/core/payouts/payoutAmount';
import { getNextPayoutOpening, getPayoutBlocker } from '@gareichi/core/payouts/payoutWindow';
import { Alert, Button, Stack, TextInput } from '@mantine/core';
import { CalendarClock } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Form } from '../../components/form/Form';
import { Section } from '../../components/Section';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { PayoutDialog } from './PayoutDialog';

// The label of the disabled button is a sentence, so it wraps and keeps its contrast.
const BLOCKED_BUTTON_STYLES = {
  label: { whiteSpace: 'normal', color: 'var(--mantine-color-dimmed)' },
} as const;

export function PayoutSection({
  proceeds,
  serverNow,
}: {
  proceeds: Proceeds;
  serverNow: Date;
}): ReactNode {
  const { t } = useTranslation('proceeds');
  const language = useLanguage();
  const [amountText, setAmountText] = useState('');
  const [showsRequiredError, setShowsRequiredError] = useState(false);
  const [amountsToConfirm, setAmountsToConfirm] = useState<PayoutAmounts>();
  const { balance, bankAccount, expectedTransferDate: transferDate } = proceeds;
  const { amounts, error } = previewPayout(amountText, balance, language);
  const blocker = getPayoutBlocker(serverNow, useIsOnline());
  const nextOpening = getNextPayoutOpening(serverNow);

  function submitAmount(): void {
    setShowsRequiredError(amountText === '');
    setAmountsToConfirm(amounts);
  }

  return (
    <Section title={t('request.title')} description={t('request.hint')}>
      <Form onSubmit={submitAmount}>
        <Stack>
          {nextOpening && (
            <Alert color="yellow" icon={<CalendarClock aria-hidden />} title={t('weekend.title')}>
              {t('weekend.reopens', { time: formatJapanDateTime(nextOpening, language) })}
            </Alert>
          )}
          {!bankAccount && <Alert>{t('request.noBankAccount')}</Alert>}
          <TextInput
            label={t('request.amount')}
            inputMode="numeric"
            autoComplete="off"
            value={amountText}
            onChange={event => setAmountText(event.currentTarget.value)}
            error={amountText !== '' || showsRequiredError ? error : undefined}
            leftSection="¥"
            rightSectionWidth={64}
            rightSection={
              <Button
                variant="subtle"
                size="compact-sm"
                onClick={() => setAmountText(formatInteger(balance))}
              >
                {t('request.all')}
              </Button>
            }
          />
          {amounts && (
            <Alert
              role="status"
              title={t('request.preview', { fee: amounts.fee, net: formatInteger(amounts.net) })}
            />
          )}
          <Button
            type="submit"
            size="md"
            disabled={blocker !== null || !bankAccount}
            styles={blocker ? BLOCKED_BUTTON_STYLES : undefined}
          >
            {t(blocker ? `blocker.${blocker}` : 'request.submit')}
          </Button>
        </Stack>
      </Form>
      {amountsToConfirm && bankAccount && (
        <PayoutDialog
          terms={{ ...amountsToConfirm, bankAccount, transferDate }}
          onRequested={() => setAmountText('')}
          onClose={() => setAmountsToConfirm(undefined)}
        />
      )}
    </Section>
  );
}
