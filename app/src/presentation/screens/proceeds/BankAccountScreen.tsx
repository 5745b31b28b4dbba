import { bankRoutes } from '@gareichi/core/api/bankRoutes';
import { proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import type { BankAccountInput } from '@gareichi/core/bank/bankAccountInput';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/layout/Screen';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormErrorHandler } from '../../hooks/useFormErrorHandler';
import { useToast } from '../../hooks/useToast';
import { ReauthenticationSheet } from '../auth/ReauthenticationSheet';
import { useReauthentication } from '../auth/useReauthentication';
import { BankAccountForm, useBankAccountForm } from './BankAccountForm';
import { BankAccountSummary } from './BankAccountSummary';

export function BankAccountScreen(): ReactElement {
  const { t } = useTranslation(['bank', 'common']);
  const showToast = useToast();
  const savedAccount = useApiQuery(proceedsRoutes.getProceeds).data?.bankAccount;
  const form = useBankAccountForm();
  const showFormError = useFormErrorHandler(form);
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const { runWithReauthentication, sheetProps } = useReauthentication();
  const save = useApiMutation(bankRoutes.saveBankAccount, {
    invalidates: [proceedsRoutes.getProceeds],
    onSuccess() {
      showToast({ message: t('saved') });
      closeScreen();
    },
  });

  async function saveAccount(body: BankAccountInput): Promise<void> {
    await runWithReauthentication(() => save.mutateAsync({ body })).catch(showFormError);
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={save.isPending}
          onPress={() => void form.handleSubmit(saveAccount)()}
        />
      }
    >
      {savedAccount && (
        <Card variant="filled" title={t('savedAccount')}>
          <BankAccountSummary account={savedAccount} />
          <AppText variant="caption" color="muted">
            {t('changeHint')}
          </AppText>
        </Card>
      )}
      <AppText color="muted">{t('ownAccountHint')}</AppText>
      <BankAccountForm form={form} />
      <ReauthenticationSheet {...sheetProps} />
    </Screen>
  );
}
