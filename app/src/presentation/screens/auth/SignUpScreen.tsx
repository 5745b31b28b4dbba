import { authRoutes } from '@gareichi/core/api/authRoutes';
import { hasReasonCode } from '@gareichi/core/client/apiError';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '../../components/common/Button';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormErrorHandler } from '../../hooks/useFormErrorHandler';
import { useApi } from '../../hooks/useServices';
import { useZodForm } from '../../hooks/useZodForm';
import type { StackScreenProps } from '../../navigation/types';
import { AuthLayout, type AuthHeading, type AuthMethod } from './AuthLayout';
import { CodeEntry } from './CodeEntry';
import { EmailField, PasswordField } from './credentialFields';
import { PhoneSignIn } from './PhoneSignIn';
import { TermsNotice } from './TermsNotice';
import { useCompleteSignIn } from './useCompleteSignIn';

const credentialsSchema = authRoutes.signUp.body.omit({ code: true });
type Credentials = z.output<typeof credentialsSchema>;

export function SignUpScreen({ navigation }: StackScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('auth');
  const api = useApi();
  const requestConfirmation = useConfirm();
  const completeSignIn = useCompleteSignIn();
  const [method, setMethod] = useState<AuthMethod>('email');
  const [claim, setClaim] = useState<Credentials | null>(null);
  const form = useZodForm(credentialsSchema, { defaultValues: { email: '', password: '' } });
  const showError = useFormErrorHandler(form, { email_taken: 'email' });

  /** Another account holds the address unconfirmed, so signing up needs the mailed code first. */
  async function offerClaim({ email, password }: Credentials): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('claim.title'),
      message: t('claim.message'),
      confirmLabel: t('code.send'),
    });
    if (isConfirmed) {
      await api.call(authRoutes.sendEmailCode, { body: { email } });
      setClaim({ email, password });
    }
  }

  const signUp = useApiMutation(authRoutes.signUp, {
    onSuccess: completeSignIn,
    onError: (error, { body }) =>
      hasReasonCode(error, 'email_unconfirmed')
        ? offerClaim(body).catch(showError)
        : showError(error),
  });
  const submitForm = form.handleSubmit(body => signUp.mutate({ body }));

  const heading: AuthHeading = {
    title: t('signUp.title'),
    prompt: t('signUp.prompt'),
    link: { label: t('signIn.submit'), onPress: () => navigation.replace('SignIn') },
    method,
    onMethodChange: setMethod,
  };

  if (claim) {
    return (
      <CodeEntry
        channel="mail"
        destination={claim.email}
        onSubmit={code =>
          api.call(authRoutes.signUp, { body: { ...claim, code } }).then(completeSignIn)
        }
        onResend={() => api.call(authRoutes.sendEmailCode, { body: { email: claim.email } })}
        onBack={() => setClaim(null)}
      />
    );
  }
  if (method === 'phone') {
    return <PhoneSignIn heading={heading} />;
  }
  return (
    <AuthLayout
      heading={heading}
      footer={
        <Button
          label={t('signUp.submit')}
          isLoading={signUp.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password.label')}
        autoComplete="new-password"
        onSubmitEditing={() => void submitForm()}
      />
      <TermsNotice />
    </AuthLayout>
  );
}
