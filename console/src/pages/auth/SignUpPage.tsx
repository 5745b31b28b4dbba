import { MIN_PASSWORD_LENGTH } from '@gareichi/core/accounts/accountFields';
import { authRoutes } from '@gareichi/core/api/authRoutes';
import { Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tokenStore } from '../../api/session';
import { PasswordField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Page } from '../../components/Page';
import { useApiMutation } from '../../hooks/useApiMutation';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { AuthLink } from './AuthLink';

export function SignUpPage(): ReactNode {
  const { t } = useTranslation('auth');
  const form = useZodForm(authRoutes.signUp.body, { email: '', password: '' });
  const signUp = useApiMutation(authRoutes.signUp, {
    onSuccess: tokens => tokenStore.writeTokens(tokens),
    onError: error => showFormError(form, error),
  });

  return (
    <Page title={t('signUp.title')} description={t('signUp.description')}>
      <Form onSubmit={form.handleSubmit(body => signUp.mutate({ body }))}>
        <Stack>
          <TextField
            control={form.control}
            name="email"
            label={t('email')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="username"
          />
          <PasswordField
            control={form.control}
            name="password"
            label={t('password')}
            description={t('passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
          />
          <Button type="submit" size="md" loading={signUp.isPending}>
            {t('signUp.submit')}
          </Button>
          <AuthLink to="/sign-in">{t('signUp.signInLink')}</AuthLink>
        </Stack>
      </Form>
    </Page>
  );
}
