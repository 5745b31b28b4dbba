import { authRoutes } from '@gareichi/core/api/authRoutes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/layout/Screen';
import { useFormErrorHandler } from '../../hooks/useFormErrorHandler';
import { useApi } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import type { StackScreenProps } from '../../navigation/types';
import { CodeEntry } from './CodeEntry';
import { EmailField, PasswordField } from './credentialFields';
import { useCodeRequest } from './useCodeRequest';
import { useCompleteSignIn } from './useCompleteSignIn';

const newPasswordFormSchema = authRoutes.resetPassword.body.pick({ newPassword: true });

export function PasswordResetScreen({ route }: StackScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation('auth');
  const api = useApi();
  const [email, setEmail] = useState<string | null>(null);
  const form = useZodForm(authRoutes.sendPasswordResetCode.body, {
    defaultValues: { email: route.params?.email ?? '' },
  });
  const { requestCode, isPending } = useCodeRequest(form, {
    sendCode: body => api.call(authRoutes.sendPasswordResetCode, { body }),
    onSent: body => setEmail(body.email),
    onError: useFormErrorHandler(form),
  });

  if (email !== null) {
    return <NewPasswordStep email={email} onBack={() => setEmail(null)} />;
  }
  return (
    <Screen
      title={t('reset.title')}
      footer={<Button label={t('code.send')} isLoading={isPending} onPress={requestCode} />}
    >
      <AppText>{t('reset.explanation')}</AppText>
      <EmailField
        control={form.control}
        name="email"
        hint={t('reset.emailHint')}
        returnKeyType="send"
        onSubmitEditing={requestCode}
      />
    </Screen>
  );
}

function NewPasswordStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const api = useApi();
  const showToast = useToast();
  const completeSignIn = useCompleteSignIn();
  const form = useZodForm(newPasswordFormSchema, { defaultValues: { newPassword: '' } });

  async function resetPassword(code: string, newPassword: string): Promise<void> {
    const result = await api.call(authRoutes.resetPassword, { body: { email, code, newPassword } });
    await completeSignIn(result);
    showToast({ message: t('reset.done') });
  }

  return (
    <CodeEntry
      channel="mail"
      destination={email}
      explanation={t('reset.sent')}
      submitLabel={t('reset.submit')}
      onSubmit={code => form.handleSubmit(({ newPassword }) => resetPassword(code, newPassword))()}
      onResend={() => api.call(authRoutes.sendPasswordResetCode, { body: { email } })}
      onBack={onBack}
      renderExtraField={submitCode => (
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('password.new')}
          autoComplete="new-password"
          onSubmitEditing={submitCode}
        />
      )}
    />
  );
}
