import type { Photo } from '@gareichi/core/api/mediaRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import type { CurrentUser } from '@gareichi/core/api/userSchemas';
import { useQueryClient } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { QueryFallbackScreen } from '../../components/layout/QueryFallbackScreen';
import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stack';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormErrorHandler } from '../../hooks/useFormErrorHandler';
import { useMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { NicknameField, nicknameFormSchema } from './NicknameField';
import { useAvatarUpload } from './useAvatarUpload';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const me = useMe();

  if (me.data === undefined) {
    return <QueryFallbackScreen title={t('title')} query={me} />;
  }
  return <ProfileForm me={me.data} />;
}

function ProfileForm({ me }: { me: CurrentUser }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const queryClient = useQueryClient();
  const showToast = useToast();
  // `undefined` keeps the saved avatar, and `null` removes it.
  const [newAvatar, setNewAvatar] = useState<Photo | null>();
  const { chooseAvatar, isUploading } = useAvatarUpload(setNewAvatar);
  const form = useZodForm(nicknameFormSchema, {
    values: { nickname: me.nickname },
    resetOptions: { keepDirtyValues: true },
  });
  const closeScreen = useDiscardGuard(form.formState.isDirty || newAvatar !== undefined);
  const updateMe = useApiMutation(profileRoutes.updateMe, {
    onSuccess() {
      // Listings, comments and orders all embed the nickname and the avatar.
      void queryClient.invalidateQueries();
      showToast({ message: t('saved') });
      closeScreen();
    },
    onError: useFormErrorHandler(form),
  });
  const submitForm = form.handleSubmit(({ nickname }) =>
    updateMe.mutate({
      body: { nickname, avatarMediaId: newAvatar === null ? null : newAvatar?.id },
    }),
  );
  const avatarUrl = newAvatar === undefined ? me.avatarUrl : (newAvatar?.thumbnailUrl ?? null);

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('common:actions.save')}
          disabled={isUploading}
          isLoading={updateMe.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <Column align="center" gap="md">
        <Avatar uri={avatarUrl} size="large" />
        <Row wrap justify="center" gap="sm">
          <Button
            label={t('choosePhoto')}
            icon={ImagePlus}
            variant="secondary"
            size="small"
            isLoading={isUploading}
            onPress={chooseAvatar}
          />
          {avatarUrl !== null && (
            <Button
              label={t('removePhoto')}
              variant="text"
              size="small"
              onPress={() => setNewAvatar(null)}
            />
          )}
        </Row>
      </Column>
      <NicknameField control={form.control} onSubmitEditing={() => void submitForm()} />
    </Screen>
  );
}
