import { authRoutes } from '@gareichi/core/api/authRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import type { CurrentUser } from '@gareichi/core/api/userSchemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { QueryFallbackScreen } from '../../components/layout/QueryFallbackScreen';
import { Screen } from '../../components/layout/Screen';
import { useApiCache } from '../../hooks/useApiCache';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useFormErrorHandler } from '../../hooks/useFormErrorHandler';
import { useMe } from '../../hooks/useMe';
import { useApi } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import type { StackScreenProps } from '../../navigation/types';
import { CodeEntry } from '../auth/CodeEntry';
import { EmailField } from '../auth/credentialFields';
import { ReauthenticationSheet } from '../auth/ReauthenticationSheet';
import { useCodeRequest } from '../auth/useCodeRequest';
import { useReauthentication } from '../auth/useReauthentication';

/** Confirms, corrects, adds or changes the member's email. Each ends with a mailed code. */
export function EmailScreen({ route }: StackScreenProps<'Email'>): ReactElement {
  const { t } = useTranslation('settings');
  const me = useMe();

  if (me.data === undefined) {
    return <QueryFallbackScreen title={t('email.title')} query={me} />;
  }
  return <EmailForm me={me.data} initialCodeSentTo={route.params?.codeSentTo} />;
}

interface EmailFormProps {
  me: CurrentUser;
  initialCodeSentTo: string | undefined;
}

function EmailForm({ me, initialCodeSentTo }: EmailFormProps): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const api = useApi();
  const [codeSentTo, setCodeSentTo] = useState(initialCodeSentTo);
  const currentEmail = me.email ?? '';
  const form = useZodForm(authRoutes.sendEmailCode.body, {
    defaultValues: { email: me.isEmailVerified ? '' : currentEmail },
  });
  const { requestCode, isPending } = useCodeRequest(form, {
    sendCode: body => api.call(authRoutes.sendEmailCode, { body }),
    onSent: body => setCodeSentTo(body.email),
    onError: useFormErrorHandler(form, { email_taken: 'email' }),
  });

  if (codeSentTo !== undefined) {
    return <ConfirmationStep email={codeSentTo} onBack={() => setCodeSentTo(undefined)} />;
  }
  return (
    <Screen
      title={t('email.title')}
      footer={<Button label={t('auth:code.send')} isLoading={isPending} onPress={requestCode} />}
    >
      {me.isEmailVerified ? (
        <Notice tone="success" title={t('email.confirmed')} message={currentEmail} />
      ) : (
        <AppText>
          {t(me.email === null ? 'email.missingExplanation' : 'email.unconfirmedExplanation')}
        </AppText>
      )}
      <EmailField
        control={form.control}
        name="email"
        label={me.isEmailVerified ? t('email.newAddress') : undefined}
        returnKeyType="send"
        onSubmitEditing={requestCode}
      />
    </Screen>
  );
}

function ConfirmationStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const api = useApi();
  const cache = useApiCache();
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const { runWithReauthentication, sheetProps } = useReauthentication();

  async function confirmEmail(code: string): Promise<void> {
    const user = await api.call(profileRoutes.confirmEmail, { body: { email, code } });
    cache.setData(profileRoutes.getMe, {}, user);
    showToast({ message: t('email.saved') });
    closeScreen();
  }

  return (
    <>
      <CodeEntry
        channel="mail"
        destination={email}
        onSubmit={code => runWithReauthentication(() => confirmEmail(code))}
        onResend={() => api.call(authRoutes.sendEmailCode, { body: { email } })}
        onBack={onBack}
      />
      <ReauthenticationSheet {...sheetProps} />
    </>
  );
}
