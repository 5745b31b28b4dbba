import { type Listing, listingRoutes } from '@gareichi/core/api/listingRoutes';
import type { Photo } from '@gareichi/core/api/mediaRoutes';
import { type ListingInput, listingInputSchema } from '@gareichi/core/listings/listingInput';
import { Button, Group, Stack } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { uploadPhoto } from '../../api/uploadPhoto';
import { showSuccessToast } from '../../components/feedback/toasts';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFileUploads } from '../../hooks/useFileUploads';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { DetailsSection, FitmentSection, SaleSection } from './ListingFieldSections';
import { PhotosSection } from './PhotosSection';

/** Edits `listing`, or creates one. It has no form element, so Enter in a field never publishes. */
export function ListingForm({ listing }: { listing?: Listing }): ReactNode {
  const { t } = useTranslation(['listings', 'common']);
  const [photos, setPhotos] = useState<Photo[]>(listing?.photos ?? []);
  const form = useZodForm(listingInputSchema, {
    name: '',
    ...listing,
    status: 'on_sale',
    photoIds: photos.map(photo => photo.id),
  });
  const {
    field: { ref: photosFieldRef, onChange: setPhotoIds },
    fieldState: { error: photosError },
  } = useController({ control: form.control, name: 'photoIds' });

  function updatePhotos(nextPhotos: Photo[]): void {
    setPhotos(nextPhotos);
    setPhotoIds(nextPhotos.map(photo => photo.id));
  }

  const uploads = useFileUploads(uploadPhoto, added => updatePhotos([...photos, ...added]));
  const saveOptions = {
    onSuccess: () => showSuccessToast(t('editor.saved')),
    onError: (error: Error) => showFormError(form, error),
  };
  const creation = useApiMutation(listingRoutes.createListing, saveOptions);
  const update = useApiMutation(listingRoutes.updateListing, saveOptions);
  const { isPending, isSuccess } = listing ? update : creation;

  function saveListing(status: ListingInput['status']): void {
    form.setValue('status', status);
    void form.handleSubmit(body =>
      listing ? update.mutate({ params: { id: listing.id }, body }) : creation.mutate({ body }),
    )();
  }

  if (isSuccess) {
    return <Navigate to="/trader/listings" replace />;
  }
  return (
    <Stack gap="lg" maw={760}>
      <div ref={photosFieldRef} tabIndex={-1}>
        <PhotosSection
          photos={photos}
          error={photosError?.message}
          isUploading={uploads.isPending}
          onAddFiles={files => uploads.mutate(files)}
          onChange={updatePhotos}
        />
      </div>
      <DetailsSection control={form.control} />
      <FitmentSection control={form.control} />
      <SaleSection control={form.control} />
      <Group gap="xs">
        <Button
          size="md"
          disabled={uploads.isPending}
          loading={isPending}
          onClick={() => saveListing('on_sale')}
        >
          {t(listing?.status === 'on_sale' ? 'common:actions.save' : 'editor.publish')}
        </Button>
        <Button
          size="md"
          variant="default"
          disabled={uploads.isPending || isPending}
          onClick={() => saveListing('draft')}
        >
          {t('editor.saveDraft')}
        </Button>
      </Group>
      {form.formState.isDirty && <DiscardGuard />}
    </Stack>
  );
}
