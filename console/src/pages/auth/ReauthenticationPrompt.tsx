import {
  authRoutes,
  emailCredentialsSchema,
  phoneCredentialsSchema,
} from '@gareichi/core/api/authRoutes';
import { hasReasonCode } from '@gareichi/core/client/apiError';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { api } from '../../api/client';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { PasswordField } from '../../components/form/fields';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useMe } from '../../hooks/useMe';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { CodeField } from './authFields';

type Proof = z.input<typeof authRoutes.reauthenticate.body>;

const passwordProofSchema = emailCredentialsSchema.pick({ password: true });
const codeProofSchema = phoneCredentialsSchema.pick({ code: true });

function ReauthenticationDialog({
  onSuccess,
  onClose,
}: {
  onSuccess: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('auth');
  const { phone } = useMe();
  const form = useZodForm<Proof, Proof>(phone ? codeProofSchema : passwordProofSchema, {});
  const reauthentication = useApiMutation(authRoutes.reauthenticate, {
    onSuccess,
    onError: error =>
      showFormError(form, error, { wrong_password: 'password', invalid_code: 'code' }),
  });

  return (
    <ConfirmDialog
      title={t('reauthentication.title')}
      confirmLabel={t('reauthentication.submit')}
      isPending={reauthentication.isPending}
      onConfirm={form.handleSubmit(body => reauthentication.mutate({ body }))}
      onClose={onClose}
    >
      {phone ? (
        <CodeField
          control={form.control}
          name="code"
          sendCode={() => api.call(authRoutes.sendPhoneCode, { body: { phone } })}
        />
      ) : (
        <PasswordField
          control={form.control}
          name="password"
          label={t('password')}
          autoComplete="current-password"
        />
      )}
    </ConfirmDialog>
  );
}

/** When `mutation` is refused for want of a recent sign-in, asks for one and then repeats it. */
export function ReauthenticationPrompt<Output, Input>({
  mutation,
}: {
  mutation: UseMutationResult<Output, Error, Input>;
}): ReactNode {
  return (
    mutation.isError &&
    hasReasonCode(mutation.error, 'reauthentication_required') && (
      <ReauthenticationDialog
        onSuccess={() => mutation.mutate(mutation.variables)}
        onClose={mutation.reset}
      />
    )
  );
}
