import { MAX_NICKNAME_LENGTH, nicknameSchema } from '@gareichi/core/accounts/accountFields';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../components/form/formFields';

export const nicknameFormSchema = z.object({ nickname: nicknameSchema });

interface NicknameFieldProps {
  control: Control<z.input<typeof nicknameFormSchema>>;
  onSubmitEditing: () => void;
}

export function NicknameField(props: NicknameFieldProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <FormTextField
      {...props}
      name="nickname"
      label={t('nickname')}
      hint={t('nicknameHint')}
      characterLimit={MAX_NICKNAME_LENGTH}
      autoComplete="nickname"
      returnKeyType="done"
    />
  );
}
