import type { MaskedBankAccount } from '@gareichi/core/api/bankRoutes';
import {
  formatAccountHolder,
  formatAccountNo,
  formatBankAndBranch,
} from '@gareichi/core/bank/formatBankAccount';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLanguage } from '../../hooks/useLanguage';

export function BankAccountSummary({ account }: { account: MaskedBankAccount }): ReactNode {
  const language = useLanguage();
  return (
    <div>
      <Text size="sm" fw={700}>
        {formatBankAndBranch(account, language)}
      </Text>
      <Text size="sm" c="dimmed">
        {formatAccountNo(account, language)} · {formatAccountHolder(account)}
      </Text>
    </div>
  );
}
