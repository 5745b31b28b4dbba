import type { MaskedBankAccount } from '@gareichi/core/api/bankRoutes';
import {
  formatAccountHolder,
  formatAccountNo,
  formatBankAndBranch,
} from '@gareichi/core/bank/formatBankAccount';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Column, Row } from '../../components/layout/Stack';
import { useLanguage } from '../../hooks/useLanguage';

export function BankAccountSummary({ account }: { account: MaskedBankAccount }): ReactElement {
  const language = useLanguage();
  return (
    <Row gap="md" accessible>
      <Icon icon={Landmark} size="large" color="label" />
      <Column grow>
        <AppText bold>{formatBankAndBranch(account, language)}</AppText>
        <AppText variant="chip" color="muted">
          {formatAccountNo(account, language)}
        </AppText>
        <AppText variant="chip" color="muted">
          {formatAccountHolder(account)}
        </AppText>
      </Column>
    </Row>
  );
}
