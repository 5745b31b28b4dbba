import { bannerInputSchema } from '@gareichi/core/ads/bannerInput';
import { bannerRoutes, type StaffBanner } from '@gareichi/core/api/bannerRoutes';
import { PHOTO_MIME_TYPES } from '@gareichi/core/media/photoLimits';
import { Button, Group, Image, SimpleGrid, Switch } from '@mantine/core';
import { ImagePlus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { uploadPhoto } from '../../api/uploadPhoto';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { showSuccessToast } from '../../components/feedback/toasts';
import { TextField } from '../../components/form/fields';
import { FileDropzone } from '../../components/form/FileDropzone';
import { ReasonField } from '../../components/form/ReasonField';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFileUploads } from '../../hooks/useFileUploads';
import { showFormError, useZodForm } from '../../hooks/useZodForm';

const NEW_BANNER = { title: { ja: '', en: '' }, body: { ja: '', en: '' }, isActive: true };

/** Edits `banner`, or adds a new one. */
export function BannerDialog({
  banner,
  onClose,
}: {
  banner?: StaffBanner;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['banners', 'common']);
  const form = useZodForm(bannerInputSchema, banner ?? NEW_BANNER);
  const { control } = form;
  const [photo, setPhoto] = useState(banner?.photo);
  const uploads = useFileUploads(uploadPhoto, ([uploadedPhoto]) => setPhoto(uploadedPhoto));

  const saveOptions = {
    onSuccess() {
      showSuccessToast(t('saved'));
      onClose();
    },
    onError: (error: Error) => showFormError(form, error),
  };
  const creation = useApiMutation(bannerRoutes.createBanner, saveOptions);
  const update = useApiMutation(bannerRoutes.updateBanner, saveOptions);

  const saveBanner = form.handleSubmit(values => {
    const body = { ...values, photoId: photo?.id };
    return banner ? update.mutate({ params: { id: banner.id }, body }) : creation.mutate({ body });
  });

  return (
    <ConfirmDialog
      isWide
      title={t(banner ? 'edit' : 'create')}
      confirmLabel={t('common:actions.save')}
      isPending={uploads.isPending || creation.isPending || update.isPending}
      onConfirm={saveBanner}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextField control={control} name="title.ja" label={t('fields.title.ja')} />
        <TextField control={control} name="title.en" label={t('fields.title.en')} />
        <TextField control={control} name="body.ja" label={t('fields.body.ja')} isOptional />
        <TextField control={control} name="body.en" label={t('fields.body.en')} isOptional />
      </SimpleGrid>
      <TextField control={control} name="linkUrl" label={t('fields.linkUrl')} inputMode="url" />
      {photo ? (
        <Group>
          <Image src={photo.thumbnailUrl} alt={t('photo.label')} w={72} h={72} radius="sm" />
          <Button variant="default" onClick={() => setPhoto(null)}>
            {t('photo.remove')}
          </Button>
        </Group>
      ) : (
        <FileDropzone
          icon={ImagePlus}
          label={t('photo.add')}
          hint={t('photo.hint')}
          suggestedTypes={PHOTO_MIME_TYPES}
          isLoading={uploads.isPending}
          onDrop={files => uploads.mutate(files.slice(0, 1))}
        />
      )}
      <Controller
        control={control}
        name="isActive"
        render={({ field }) => (
          <Switch label={t('fields.isActive')} checked={field.value} onChange={field.onChange} />
        )}
      />
      <ReasonField control={control} name="reason" />
    </ConfirmDialog>
  );
}
