import { authRoutes, phoneCredentialsSchema } from '@gareichi/core/api/authRoutes';
import { Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { tokenStore } from '../../api/session';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Page } from '../../components/Page';
import { useApiMutation } from '../../hooks/useApiMutation';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { CodeField } from './authFields';
import { AuthLink } from './AuthLink';
import { ConsentNotice } from './ConsentNotice';

export function PhoneSignInPage(): ReactNode {
  const { t } = useTranslation('auth');
  const form = useZodForm(phoneCredentialsSchema, { phone: '', code: '' });
  const logIn = useApiMutation(authRoutes.logIn, {
    onSuccess: tokens => tokenStore.writeTokens(tokens),
    onError: error => showFormError(form, error, { invalid_code: 'code' }),
  });

  return (
    <Page title={t('signIn.phoneLink')} description={t('signIn.phoneDescription')}>
      <Form onSubmit={form.handleSubmit(body => logIn.mutate({ body }))}>
        <Stack>
          <TextField
            control={form.control}
            name="phone"
            label={t('phone')}
            type="tel"
            autoComplete="tel"
          />
          <CodeField
            control={form.control}
            name="code"
            sendCode={() =>
              api.call(authRoutes.sendPhoneCode, { body: { phone: form.getValues('phone') } })
            }
            onSendError={error => showFormError(form, error)}
          />
          <ConsentNotice />
          <Button type="submit" size="md" loading={logIn.isPending}>
            {t('signIn.submit')}
          </Button>
          <AuthLink to="/sign-in">{t('signIn.emailLink')}</AuthLink>
        </Stack>
      </Form>
    </Page>
  );
}
