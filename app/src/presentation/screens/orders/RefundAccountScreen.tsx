import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormErrorHandler } from '../../hooks/useFormErrorHandler';
import type { StackScreenProps } from '../../navigation/types';
import { BankAccountForm, useBankAccountForm } from '../proceeds/BankAccountForm';

export function RefundAccountScreen({ route }: StackScreenProps<'RefundAccount'>): ReactElement {
  const { t } = useTranslation('order');
  const form = useBankAccountForm();
  const setRefundAccount = useApiMutation(orderRoutes.setRefundAccount, {
    invalidates: [orderRoutes.getOrder],
    onSuccess: useDiscardGuard(form.formState.isDirty),
    onError: useFormErrorHandler(form),
  });
  const submitAccount = form.handleSubmit(body =>
    setRefundAccount.mutate({ params: { id: route.params.orderId }, body }),
  );

  return (
    <Screen
      title={t('refund.accountTitle')}
      footer={
        <Button
          label={t('refund.submit')}
          isLoading={setRefundAccount.isPending}
          onPress={() => void submitAccount()}
        />
      }
    >
      <Notice message={t('refund.accountHint')} />
      <BankAccountForm form={form} />
    </Screen>
  );
}
