import { authRoutes } from '@gareichi/core/api/authRoutes';
import { hasReasonCode } from '@gareichi/core/client/apiError';
import { Alert, Button, Stack } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { tokenStore } from '../../api/session';
import { Form } from '../../components/form/Form';
import { Page } from '../../components/Page';
import { useApiMutation } from '../../hooks/useApiMutation';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { CodeField, EmailField, NewPasswordField } from './authFields';
import { AuthLink } from './AuthLink';
import { ConsentNotice } from './ConsentNotice';

export function SignUpPage(): ReactNode {
  const { t } = useTranslation('auth');
  const form = useZodForm(
    authRoutes.signUp.body,
    { email: '', password: '' },
    { shouldUnregister: true },
  );
  const email = useWatch({ control: form.control, name: 'email' });
  // An address that another account holds unconfirmed. A code proves who owns it.
  const [contestedEmail, setContestedEmail] = useState<string | null>(null);

  const signUp = useApiMutation(authRoutes.signUp, {
    onSuccess: tokens => tokenStore.writeTokens(tokens),
    onError(error) {
      if (hasReasonCode(error, 'email_unconfirmed')) {
        setContestedEmail(email);
      }
      showFormError(form, error, {
        email_taken: 'email',
        email_unconfirmed: 'email',
        invalid_code: 'code',
      });
    },
  });

  return (
    <Page title={t('signUp.title')} description={t('signUp.description')}>
      <Form onSubmit={form.handleSubmit(body => signUp.mutate({ body }))}>
        <Stack>
          <EmailField control={form.control} name="email" />
          {email === contestedEmail && (
            <>
              <Alert>{t('signUp.proveOwnership')}</Alert>
              <CodeField
                control={form.control}
                name="code"
                sendCode={() => api.call(authRoutes.sendEmailCode, { body: { email } })}
              />
            </>
          )}
          <NewPasswordField control={form.control} name="password" label={t('password')} />
          <ConsentNotice />
          <Button type="submit" size="md" loading={signUp.isPending}>
            {t('signUp.submit')}
          </Button>
          <AuthLink to="/sign-in">{t('signUp.signInLink')}</AuthLink>
        </Stack>
      </Form>
    </Page>
  );
}
