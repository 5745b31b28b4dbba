import { formatPhoneNumber } from '@gareichi/core/accounts/phoneNumbers';
import { authRoutes } from '@gareichi/core/api/authRoutes';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/form/formFields';
import { useFormErrorHandler } from '../../hooks/useFormErrorHandler';
import { useApi } from '../../hooks/useServices';
import { useZodForm } from '../../hooks/useZodForm';
import { AuthLayout, type AuthHeading } from './AuthLayout';
import { CodeEntry } from './CodeEntry';
import { TermsNotice } from './TermsNotice';
import { useCodeRequest } from './useCodeRequest';
import { useCompleteSignIn } from './useCompleteSignIn';

/** Serves both Sign-in and Sign-up, because a number's first sign-in creates its account. */
export function PhoneSignIn({ heading }: { heading: AuthHeading }): ReactElement {
  const { t } = useTranslation('auth');
  const api = useApi();
  const completeSignIn = useCompleteSignIn();
  const [phone, setPhone] = useState<string | null>(null);
  const form = useZodForm(authRoutes.sendPhoneCode.body, { defaultValues: { phone: '' } });
  const { requestCode, isPending } = useCodeRequest(form, {
    sendCode: body => api.call(authRoutes.sendPhoneCode, { body }),
    onSent: body => setPhone(body.phone),
    onError: useFormErrorHandler(form),
  });

  if (phone !== null) {
    return (
      <CodeEntry
        channel="sms"
        destination={formatPhoneNumber(phone)}
        onSubmit={code =>
          api.call(authRoutes.logIn, { body: { phone, code } }).then(completeSignIn)
        }
        onResend={() => api.call(authRoutes.sendPhoneCode, { body: { phone } })}
        onBack={() => setPhone(null)}
      />
    );
  }
  return (
    <AuthLayout
      heading={heading}
      footer={<Button label={t('code.send')} isLoading={isPending} onPress={requestCode} />}
    >
      <FormTextField
        control={form.control}
        name="phone"
        label={t('phone')}
        hint={t('phoneHint')}
        placeholder="090-1234-5678"
        icon={Smartphone}
        keyboardType="phone-pad"
        autoComplete="tel"
        onSubmitEditing={requestCode}
      />
      <TermsNotice />
    </AuthLayout>
  );
}
