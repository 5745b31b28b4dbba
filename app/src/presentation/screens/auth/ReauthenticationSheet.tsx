import { formatPhoneNumber } from '@gareichi/core/accounts/phoneNumbers';
import { authRoutes, emailCredentialsSchema } from '@gareichi/core/api/authRoutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { QueryView } from '../../components/feedback/QueryView';
import { Sheet } from '../../components/layout/Sheet';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFormErrorHandler } from '../../hooks/useFormErrorHandler';
import { useMe } from '../../hooks/useMe';
import { useApi } from '../../hooks/useServices';
import { useErrorToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { CodeField } from './CodeField';
import { PasswordField } from './credentialFields';
import { ResendCodeButton } from './ResendCodeButton';
import { useCodeSubmission } from './useCodeSubmission';

const passwordFormSchema = emailCredentialsSchema.pick({ password: true });

interface ReauthenticationProps {
  /** Closes the sheet and repeats the rejected call. */
  onAuthenticated: () => void;
}

export interface ReauthenticationSheetProps extends ReauthenticationProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Asks for the password or an SMS code again. `useReauthentication` supplies its props. */
export function ReauthenticationSheet({
  isOpen,
  onClose,
  onAuthenticated,
}: ReauthenticationSheetProps): ReactElement {
  const { t } = useTranslation('auth');
  const me = useMe();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('reauthentication.title')}>
      <QueryView query={me}>
        {({ phone, hasPassword }) =>
          phone === null || hasPassword ? (
            <PasswordForm onAuthenticated={onAuthenticated} />
          ) : (
            <PhoneCodeForm phone={phone} onAuthenticated={onAuthenticated} />
          )
        }
      </QueryView>
    </Sheet>
  );
}

function PasswordForm({ onAuthenticated }: ReauthenticationProps): ReactElement {
  const { t } = useTranslation('auth');
  const form = useZodForm(passwordFormSchema, { defaultValues: { password: '' } });
  const reauthenticate = useApiMutation(authRoutes.reauthenticate, {
    onSuccess: () => onAuthenticated(),
    onError: useFormErrorHandler(form, { wrong_password: 'password' }),
  });
  const submitForm = form.handleSubmit(body => reauthenticate.mutate({ body }));

  return (
    <>
      <AppText>{t('reauthentication.passwordExplanation')}</AppText>
      <PasswordField
        control={form.control}
        name="password"
        label={t('password.label')}
        autoComplete="current-password"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={t('reauthentication.submit')}
        isLoading={reauthenticate.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}

function PhoneCodeForm({
  phone,
  onAuthenticated,
}: ReauthenticationProps & { phone: string }): ReactElement {
  const { t } = useTranslation('auth');
  const api = useApi();
  const sendCode = useApiMutation(authRoutes.sendPhoneCode, { onError: useErrorToast() });
  const { field, isPending, submitCode } = useCodeSubmission(
    code => api.call(authRoutes.reauthenticate, { body: { code } }).then(() => onAuthenticated()),
    { submitsWhenComplete: true },
  );

  return (
    <>
      <AppText>
        {t('reauthentication.phoneExplanation', { phone: formatPhoneNumber(phone) })}
      </AppText>
      {sendCode.isSuccess ? (
        <>
          <CodeField {...field} />
          <ResendCodeButton
            onResend={() => api.call(authRoutes.sendPhoneCode, { body: { phone } })}
          />
          <Button label={t('reauthentication.submit')} isLoading={isPending} onPress={submitCode} />
        </>
      ) : (
        <Button
          label={t('code.send')}
          isLoading={sendCode.isPending}
          onPress={() => sendCode.mutate({ body: { phone } })}
        />
      )}
    </>
  );
}
