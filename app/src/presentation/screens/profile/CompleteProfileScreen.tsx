import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { Outcome } from '../../components/feedback/Outcome';
import { Screen } from '../../components/layout/Screen';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormErrorHandler } from '../../hooks/useFormErrorHandler';
import { useMe } from '../../hooks/useMe';
import { useZodForm } from '../../hooks/useZodForm';
import type { StackScreenProps } from '../../navigation/types';
import { NicknameField, nicknameFormSchema } from './NicknameField';

/** Follows sign-up. Closing it keeps the generated nickname. */
export function CompleteProfileScreen({
  navigation,
}: StackScreenProps<'CompleteProfile'>): ReactElement {
  const { t } = useTranslation('profile');
  const me = useMe().data;
  const form = useZodForm(nicknameFormSchema, { defaultValues: { nickname: '' } });
  const updateMe = useApiMutation(profileRoutes.updateMe, {
    invalidates: [profileRoutes.getMe],
    onSuccess: useDiscardGuard(form.formState.isDirty),
    onError: useFormErrorHandler(form),
  });
  const submitForm = form.handleSubmit(body => updateMe.mutate({ body }));
  const unconfirmedEmail = me?.isEmailVerified === false ? me.email : null;

  return (
    <Screen
      title={t('title')}
      backButton="close"
      footer={
        <Button
          label={t('completion.submit')}
          isLoading={updateMe.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Outcome
        tone="success"
        icon={Check}
        title={t('completion.title')}
        message={t('completion.message')}
      />
      <NicknameField control={form.control} onSubmitEditing={() => void submitForm()} />
      {unconfirmedEmail !== null && (
        <Notice
          icon={Mail}
          message={t('completion.codeSent', { email: unconfirmedEmail })}
          action={{
            label: t('completion.enterCode'),
            onPress: () => navigation.navigate('Email', { codeSentTo: unconfirmedEmail }),
          }}
        />
      )}
    </Screen>
  );
}
