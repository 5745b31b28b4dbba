import { authRoutes, emailCredentialsSchema } from '@gareichi/core/api/authRoutes';
import { configRoutes } from '@gareichi/core/api/configRoutes';
import { Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tokenStore } from '../../api/session';
import { PasswordField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Page } from '../../components/Page';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { EmailField } from './authFields';
import { AuthLink } from './AuthLink';

export function SignInPage(): ReactNode {
  const { t } = useTranslation('auth');
  const config = useApiQuery(configRoutes.getConfig).data;
  const form = useZodForm(emailCredentialsSchema, { email: '', password: '' });
  const logIn = useApiMutation(authRoutes.logIn, {
    onSuccess: tokens => tokenStore.writeTokens(tokens),
    onError: error => showFormError(form, error, { invalid_credentials: 'password' }),
  });

  return (
    <Page title={t('signIn.title')} description={t('signIn.description')}>
      <Form onSubmit={form.handleSubmit(body => logIn.mutate({ body }))}>
        <Stack>
          <EmailField control={form.control} name="email" />
          <PasswordField
            control={form.control}
            name="password"
            label={t('password')}
            autoComplete="current-password"
          />
          <Button type="submit" size="md" loading={logIn.isPending}>
            {t('signIn.submit')}
          </Button>
        </Stack>
      </Form>
      <Stack gap={0}>
        <AuthLink to="/sign-up">{t('signIn.signUpLink')}</AuthLink>
        {config?.isPhoneSignInAvailable && (
          <AuthLink to="/sign-in/phone">{t('signIn.phoneLink')}</AuthLink>
        )}
        <AuthLink to="/password-reset">{t('signIn.resetLink')}</AuthLink>
      </Stack>
    </Page>
  );
}
