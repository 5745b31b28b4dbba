import { authRoutes } from '@gareichi/core/api/authRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { Button, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { showSuccessToast } from '../../components/feedback/toasts';
import { Form } from '../../components/form/Form';
import { Section } from '../../components/Section';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useMe } from '../../hooks/useMe';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { CodeField, EmailField } from '../auth/authFields';
import { ReauthenticationPrompt } from '../auth/ReauthenticationPrompt';

/** Confirms the user's email, or a corrected one. Renders nothing once one is confirmed. */
export function EmailConfirmation(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'email' });
  const user = useMe();
  const form = useZodForm(profileRoutes.confirmEmail.body, { email: user.email ?? '', code: '' });
  const confirmation = useApiMutation(profileRoutes.confirmEmail, {
    onSuccess: () => showSuccessToast(t('confirmed')),
    onError: error => showFormError(form, error, { invalid_code: 'code', email_taken: 'email' }),
  });

  if (user.isEmailVerified) {
    return null;
  }
  return (
    <Form onSubmit={form.handleSubmit(body => confirmation.mutate({ body }))}>
      <Section title={t('title')} description={t('description')}>
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <EmailField control={form.control} name="email" />
          <CodeField
            control={form.control}
            name="code"
            sendCode={() =>
              api.call(authRoutes.sendEmailCode, { body: { email: form.getValues('email') } })
            }
            onSendError={error => showFormError(form, error)}
          />
        </SimpleGrid>
        <Button type="submit" w="fit-content" loading={confirmation.isPending}>
          {t('submit')}
        </Button>
      </Section>
      <ReauthenticationPrompt mutation={confirmation} />
    </Form>
  );
}
