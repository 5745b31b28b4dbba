import { MIN_PASSWORD_LENGTH } from '@gareichi/core/accounts/accountFields';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { FormTextField, type FormBinding } from '../../components/form/formFields';
import type { TextFieldProps } from '../../components/form/TextField';

type EmailFieldProps = Pick<TextFieldProps, 'hint' | 'returnKeyType' | 'onSubmitEditing'> & {
  label?: string;
};

export function EmailField<Values extends FieldValues, Output>(
  props: FormBinding<Values, Output> & EmailFieldProps,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      {...props}
      label={props.label ?? t('email')}
      icon={Mail}
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
    />
  );
}

interface PasswordFieldProps {
  label: string;
  /** Tells a password manager whether to fill a stored password or to suggest one. */
  autoComplete: 'current-password' | 'new-password';
  onSubmitEditing: () => void;
}

export function PasswordField<Values extends FieldValues, Output>(
  props: FormBinding<Values, Output> & PasswordFieldProps,
): ReactElement {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  const isNewPassword = props.autoComplete === 'new-password';

  return (
    <FormTextField
      {...props}
      hint={isNewPassword ? t('password.hint', { minLength: MIN_PASSWORD_LENGTH }) : undefined}
      icon={Lock}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'password.hide' : 'password.show')}
          color="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
