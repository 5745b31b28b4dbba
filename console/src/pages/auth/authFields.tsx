import { MIN_PASSWORD_LENGTH } from '@gareichi/core/accounts/accountFields';
import { Button, Group } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showSuccessToast } from '../../components/feedback/toasts';
import { type FieldProps, PasswordField, TextField } from '../../components/form/fields';

type UnlabelledFieldProps<Values extends FieldValues, Output> = Omit<
  FieldProps<Values, Output>,
  'label'
>;

export function EmailField<Values extends FieldValues, Output>(
  props: UnlabelledFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <TextField
      {...props}
      label={t('email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="username"
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      {...props}
      description={t('passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
    />
  );
}

interface CodeSenderProps {
  sendCode: () => Promise<unknown>;
  /** Defaults to an error toast. */
  onSendError?: (error: Error) => void;
}

/** A one-time code, beside the button that sends it. */
export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  sendCode,
  onSendError = showErrorToast,
}: UnlabelledFieldProps<Values, Output> & CodeSenderProps): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'code' });
  const delivery = useMutation({
    mutationFn: sendCode,
    onSuccess: () => showSuccessToast(t('sent')),
    onError: onSendError,
  });

  return (
    <TextField
      control={control}
      name={name}
      label={t('label')}
      inputMode="numeric"
      autoComplete="one-time-code"
      styles={{ wrapper: { flex: 1 } }}
      inputContainer={input => (
        <Group gap="xs" align="flex-start" wrap="nowrap">
          {input}
          <Button
            variant="light"
            h={44}
            loading={delivery.isPending}
            onClick={() => delivery.mutate()}
          >
            {t('send')}
          </Button>
        </Group>
      )}
    />
  );
}
