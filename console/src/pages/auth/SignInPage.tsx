import { emailSchema } from '@gareichi/core/accounts/accountFields';
import { authRoutes } from '@gareichi/core/api/authRoutes';
import { Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { tokenStore } from '../../api/session';
import { PasswordField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Page } from '../../components/Page';
import { useApiMutation } from '../../hooks/useApiMutation';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { AuthLink } from './AuthLink';

const signInFormSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export function SignInPage(): ReactNode {
  const { t } = useTranslation('auth');
  const form = useZodForm(signInFormSchema, { email: '', password: '' });
  const logIn = useApiMutation(authRoutes.logIn, {
    onSuccess: tokens => tokenStore.writeTokens(tokens),
    onError: error => showFormError(form, error),
  });

  return (
    <Page title={t('signIn.title')} description={t('signIn.description')}>
      <Form onSubmit={form.handleSubmit(body => logIn.mutate({ body }))}>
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
            autoComplete="current-password"
          />
          <Button type="submit" size="md" loading={logIn.isPending}>
            {t('signIn.submit')}
          </Button>
          <AuthLink to="/sign-up">{t('signIn.signUpLink')}</AuthLink>
        </Stack>
      </Form>
    </Page>
  );
}
