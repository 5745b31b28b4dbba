import { mediaRoutes, type Photo } from '@gareichi/core/api/mediaRoutes';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createPhotoForm } from '../../../domain/createPhotoForm';
import { useApi, useDevice } from '../../hooks/useServices';
import { useErrorToast, useToast } from '../../hooks/useToast';

interface AvatarUpload {
  chooseAvatar: () => void;
  isUploading: boolean;
}

/** Picks one photo from the library and uploads it. Saving it to the profile is the caller's job. */
export function useAvatarUpload(onUploaded: (photo: Photo) => void): AvatarUpload {
  const { t } = useTranslation('profile');
  const api = useApi();
  const { photoPicker, photoProcessor, photoFileStore, openSystemSettings } = useDevice();
  const showToast = useToast();

  async function pickAndUploadPhoto(): Promise<void> {
    const result = await photoPicker.pickPhotos(1);
    const pickedPhoto = result.status === 'picked' ? result.photos[0] : undefined;
    if (pickedPhoto) {
      const jpegUri = await photoProcessor.convertToJpeg(pickedPhoto.uri, 0);
      const form = await createPhotoForm(photoFileStore, jpegUri);
      onUploaded(await api.call(mediaRoutes.uploadPhoto, { form }));
    } else if (result.status !== 'cancelled') {
      showToast({
        message: t('libraryUnavailable'),
        action: { label: t('openSystemSettings'), onPress: () => void openSystemSettings() },
      });
    }
  }

  const upload = useMutation({ mutationFn: pickAndUploadPhoto, onError: useErrorToast() });
  return { chooseAvatar: () => upload.mutate(), isUploading: upload.isPending };
}
