import { nicknameSchema } from '@gareichi/core/accounts/accountFields';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { z } from 'zod';
import { showSuccessToast } from '../../components/feedback/toasts';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useMe } from '../../hooks/useMe';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { EmailConfirmation } from './EmailConfirmation';

const profileFormSchema = z.object({ nickname: nicknameSchema });

function ProfileForm(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const form = useZodForm(profileFormSchema, { nickname: useMe().nickname });
  const update = useApiMutation(profileRoutes.updateMe, {
    onSuccess: () => showSuccessToast(t('profile.saved')),
    onError: error => showFormError(form, error),
  });

  return (
    <Form onSubmit={form.handleSubmit(body => update.mutate({ body }))}>
      <Section title={t('profile.title')}>
        <TextField
          control={form.control}
          name="nickname"
          label={t('profile.nickname')}
          description={t('profile.nicknameHint')}
        />
        <Button type="submit" variant="light" w="fit-content" loading={update.isPending}>
          {t('common:actions.save')}
        </Button>
      </Section>
    </Form>
  );
}

export function AccountPage(): ReactNode {
  const { t } = useTranslation('account');

  return (
    <Page title={t('title')}>
      <Stack gap="lg" maw={760}>
        <EmailConfirmation />
        <ProfileForm />
        <Button component={Link} to="delete" variant="subtle" color="red" w="fit-content">
          {t('deletion.title')}
        </Button>
      </Stack>
    </Page>
  );
}
