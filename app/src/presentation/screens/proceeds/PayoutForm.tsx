import type { Proceeds } from '@gareichi/core/api/proceedsRoutes';
import { formatJapanDate } from '@gareichi/core/calendar/formatDate';
import { formatInteger } from '@gareichi/core/money/formatYen';
import type { PayoutAmounts } from '@gareichi/core/payouts/payoutAmount';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/feedback/Notice';
import type { FieldHandle } from '../../components/form/FieldFrame';
import { TextField } from '../../components/form/TextField';
import { Column } from '../../components/layout/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { BankAccountSummary } from './BankAccountSummary';

interface PayoutFormProps {
  proceeds: Proceeds;
  amountText: string;
  onChangeAmountText: (text: string) => void;
  /** Set while `amountText` can be requested. */
  amounts: PayoutAmounts | undefined;
  error: string | undefined;
  amountFieldRef: Ref<FieldHandle>;
}

export function PayoutForm({
  proceeds,
  amountText,
  onChangeAmountText,
  amounts,
  error,
  amountFieldRef,
}: PayoutFormProps): ReactElement {
  const { t } = useTranslation(['proceeds', 'bank']);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { expectedTransferDate } = proceeds;

  function openBankAccount(): void {
    navigation.navigate('BankAccount');
  }

  function formatAmountText(): void {
    if (amounts) {
      onChangeAmountText(formatInteger(amounts.amount));
    }
  }

  return (
    <>
      <Column gap="sm">
        <TextField
          ref={amountFieldRef}
          label={t('request.amount')}
          prefix="¥"
          keyboardType="number-pad"
          value={amountText}
          onChangeText={onChangeAmountText}
          onBlur={formatAmountText}
          error={error}
          hint={amounts ? undefined : t('request.hint')}
          accessory={
            <Button
              label={t('request.all')}
              variant="text"
              size="small"
              onPress={() => onChangeAmountText(formatInteger(proceeds.balance))}
            />
          }
        />
        {amounts && (
          <Notice
            icon={Banknote}
            title={t('request.preview', { fee: amounts.fee, net: formatInteger(amounts.net) })}
            message={
              expectedTransferDate
                ? `${t('payout.expectedDate')} ${formatJapanDate(expectedTransferDate, language)}`
                : t('request.suspended')
            }
          />
        )}
      </Column>
      {proceeds.bankAccount ? (
        <Card
          title={t('bank:title')}
          action={{ label: t('bank:change'), onPress: openBankAccount }}
        >
          <BankAccountSummary account={proceeds.bankAccount} />
        </Card>
      ) : (
        <Notice
          icon={Landmark}
          message={t('request.noBankAccount')}
          action={{ label: t('bank:add'), onPress: openBankAccount }}
        />
      )}
    </>
  );
}
