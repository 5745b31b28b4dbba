import { authRoutes, emailCredentialsSchema } from '@gareichi/core/api/authRoutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { describeError } from '../../components/feedback/toasts';
import { PasswordField } from '../../components/form/fields';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useZodForm } from '../../hooks/useZodForm';

const passwordFormSchema = emailCredentialsSchema.pick({ password: true });

interface PasswordDialogProps {
  onAuthenticated: () => void;
  onClose: () => void;
}

/** Asks for the password again, after the server answered `reauthentication_required`. */
export function PasswordDialog({ onAuthenticated, onClose }: PasswordDialogProps): ReactNode {
  const { t } = useTranslation('auth');
  const form = useZodForm(passwordFormSchema, { password: '' });
  const reauthenticate = useApiMutation(authRoutes.reauthenticate, {
    onSuccess: onAuthenticated,
    onError: error => form.setError('password', { message: describeError(error) }),
  });

  return (
    <ConfirmDialog
      title={t('reauthentication.title')}
      confirmLabel={t('reauthentication.submit')}
      isPending={reauthenticate.isPending}
      onConfirm={form.handleSubmit(body => reauthenticate.mutate({ body }))}
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        autoComplete="current-password"
        data-autofocus
      />
    </ConfirmDialog>
  );
}
