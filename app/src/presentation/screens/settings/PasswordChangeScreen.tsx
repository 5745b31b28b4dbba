import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useFormErrorHandler } from '../../hooks/useFormErrorHandler';
import { useMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import type { StackScreenProps } from '../../navigation/types';
import { PasswordField } from '../auth/credentialFields';

export function PasswordChangeScreen({
  navigation,
}: StackScreenProps<'PasswordChange'>): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const me = useMe().data;
  const form = useZodForm(profileRoutes.changePassword.body, {
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const changePassword = useApiMutation(profileRoutes.changePassword, {
    onSuccess() {
      showToast({ message: t('password.saved') });
      closeScreen();
    },
    onError: useFormErrorHandler(form, { wrong_password: 'currentPassword' }),
  });
  const submitForm = form.handleSubmit(body => changePassword.mutate({ body }));
  const confirmedEmail = me?.isEmailVerified ? me.email : null;

  return (
    <Screen
      title={t('password.title')}
      footer={
        <Button
          label={t('password.submit')}
          isLoading={changePassword.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('auth:password.current')}
        autoComplete="current-password"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('auth:password.new')}
        autoComplete="new-password"
        onSubmitEditing={() => void submitForm()}
      />
      <Notice tone="neutral" message={t('password.explanation')} />
      {confirmedEmail !== null && (
        <Button
          label={t('auth:signIn.forgotPassword')}
          variant="text"
          size="small"
          onPress={() => navigation.replace('PasswordReset', { email: confirmedEmail })}
        />
      )}
    </Screen>
  );
}
