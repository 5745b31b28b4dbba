import { authRoutes, emailCredentialsSchema } from '@gareichi/core/api/authRoutes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFormErrorHandler } from '../../hooks/useFormErrorHandler';
import { useZodForm } from '../../hooks/useZodForm';
import type { StackScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme/createStyles';
import { AuthLayout, type AuthHeading, type AuthMethod } from './AuthLayout';
import { EmailField, PasswordField } from './credentialFields';
import { PhoneSignIn } from './PhoneSignIn';
import { useCompleteSignIn } from './useCompleteSignIn';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const [method, setMethod] = useState<AuthMethod>('email');
  const form = useZodForm(emailCredentialsSchema, { defaultValues: { email: '', password: '' } });
  const logIn = useApiMutation(authRoutes.logIn, {
    onSuccess: useCompleteSignIn(),
    onError: useFormErrorHandler(form, { invalid_credentials: 'password' }),
  });
  const submitForm = form.handleSubmit(body => logIn.mutate({ body }));

  const heading: AuthHeading = {
    title: t('signIn.title'),
    prompt: t('signIn.prompt'),
    link: { label: t('signUp.link'), onPress: () => navigation.replace('SignUp') },
    method,
    onMethodChange: setMethod,
  };

  if (method === 'phone') {
    return <PhoneSignIn heading={heading} />;
  }
  return (
    <AuthLayout
      heading={heading}
      footer={
        <Button
          label={t('signIn.submit')}
          isLoading={logIn.isPending}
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
      <View>
        <PasswordField
          control={form.control}
          name="password"
          label={t('password.label')}
          autoComplete="current-password"
          onSubmitEditing={() => void submitForm()}
        />
        <View style={styles.resetLink}>
          <Button
            label={t('signIn.forgotPassword')}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
          />
        </View>
      </View>
    </AuthLayout>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  resetLink: { alignSelf: 'flex-end', marginRight: -spacing.gutter },
}));
