import { bankRoutes } from '@gareichi/core/api/bankRoutes';
import { ACCOUNT_TYPE_LABELS } from '@gareichi/core/bank/accountTypes';
import {
  bankAccountFormSchema,
  EMPTY_BANK_ACCOUNT_FORM,
  getFormLayout,
  previewHolderKana,
} from '@gareichi/core/bank/bankAccountForm';
import { toOptions } from '@gareichi/core/i18n/options';
import { Button, Card, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { showSuccessToast } from '../../components/feedback/toasts';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { SelectField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Page } from '../../components/Page';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useLanguage } from '../../hooks/useLanguage';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { ReauthenticationPrompt } from '../auth/ReauthenticationPrompt';
import { DirectorySelect } from './DirectorySelect';

const NUMBER_FIELD_NAMES = {
  standard: ['accountNo'],
  japan_post: ['passbookSymbol', 'passbookNumber'],
} as const;

export function BankAccountPage(): ReactNode {
  const { t } = useTranslation(['bank', 'common']);
  const language = useLanguage();
  const navigate = useNavigate();
  const form = useZodForm(bankAccountFormSchema, EMPTY_BANK_ACCOUNT_FORM);
  const { control } = form;
  const bank = useController({ control, name: 'bankCode' });
  const branch = useController({ control, name: 'branchCode' });
  const [layout, typedHolder] = useWatch({ control, name: ['layout', 'holderKana'] });
  const holderKana = previewHolderKana(typedHolder);
  const save = useApiMutation(bankRoutes.saveBankAccount, {
    onSuccess() {
      showSuccessToast(t('saved'));
      return navigate('/trader/proceeds');
    },
    onError: error => showFormError(form, error),
  });
  const submit = form.handleSubmit(body => save.mutate({ body }));

  function selectBank(bankCode: string): void {
    form.setValue('layout', getFormLayout(bankCode));
    form.setValue('branchCode', '');
    bank.field.onChange(bankCode);
  }

  return (
    <Page
      title={t('title')}
      description={`${t('ownAccountHint')} ${t('changeHint')}`}
      backTo="/trader/proceeds"
    >
      <Card maw={560}>
        <Form onSubmit={submit}>
          <Stack>
            <DirectorySelect error={bank.fieldState.error?.message} onSelect={selectBank} />
            {layout === 'standard' && bank.field.value !== '' && (
              <DirectorySelect
                key={bank.field.value}
                bankCode={bank.field.value}
                error={branch.fieldState.error?.message}
                onSelect={branch.field.onChange}
              />
            )}
            {layout === 'standard' && (
              <SelectField
                control={control}
                name="accountType"
                label={t('accountType')}
                options={toOptions(ACCOUNT_TYPE_LABELS, language)}
              />
            )}
            {NUMBER_FIELD_NAMES[layout].map(name => (
              <TextField
                key={name}
                control={control}
                name={name}
                label={t(name)}
                description={t(`${name}Hint`)}
                inputMode="numeric"
                autoComplete="off"
              />
            ))}
            <TextField
              control={control}
              name="holderKana"
              label={t('holder')}
              placeholder={t('holderExample')}
              description={holderKana ? t('holderPreview', { holderKana }) : t('holderHint')}
            />
            <Button type="submit" size="md" loading={save.isPending}>
              {t('common:actions.save')}
            </Button>
          </Stack>
        </Form>
      </Card>
      {form.formState.isDirty && (save.isIdle || save.isError) && <DiscardGuard />}
      <ReauthenticationPrompt mutation={save} />
    </Page>
  );
}
