import { authRoutes } from '@gareichi/core/api/authRoutes';
import { Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { tokenStore } from '../../api/session';
import { Form } from '../../components/form/Form';
import { Page } from '../../components/Page';
import { useApiMutation } from '../../hooks/useApiMutation';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { CodeField, EmailField, NewPasswordField } from './authFields';
import { AuthLink } from './AuthLink';

export function PasswordResetPage(): ReactNode {
  const { t } = useTranslation('auth');
  const form = useZodForm(authRoutes.resetPassword.body, { email: '', code: '', newPassword: '' });
  const reset = useApiMutation(authRoutes.resetPassword, {
    onSuccess: tokens => tokenStore.writeTokens(tokens),
    onError: error => showFormError(form, error, { invalid_code: 'code' }),
  });

  return (
    <Page title={t('reset.title')} description={t('reset.description')}>
      <Form onSubmit={form.handleSubmit(body => reset.mutate({ body }))}>
        <Stack>
          <EmailField control={form.control} name="email" />
          <CodeField
            control={form.control}
            name="code"
            sendCode={() =>
              api.call(authRoutes.sendPasswordResetCode, {
                body: { email: form.getValues('email') },
              })
            }
            onSendError={error => showFormError(form, error)}
          />
          <NewPasswordField control={form.control} name="newPassword" label={t('newPassword')} />
          <Button type="submit" size="md" loading={reset.isPending}>
            {t('reset.submit')}
          </Button>
          <AuthLink to="/sign-in">{t('signIn.emailLink')}</AuthLink>
        </Stack>
      </Form>
    </Page>
  );
}
