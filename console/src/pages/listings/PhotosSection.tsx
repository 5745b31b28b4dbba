import type { Photo } from '@gareichi/core/api/mediaRoutes';
import { MAX_PHOTO_COUNT, PHOTO_LIMIT_TEXT } from '@gareichi/core/listings/listingRules';
import { PHOTO_MIME_TYPES } from '@gareichi/core/media/photoLimits';
import { ActionIcon, Group, Image, Input, Stack } from '@mantine/core';
import { ArrowLeft, ImagePlus, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showFailureToast } from '../../components/feedback/toasts';
import { FileDropzone } from '../../components/form/FileDropzone';
import { Section } from '../../components/Section';
import { useLanguage } from '../../hooks/useLanguage';

interface PhotosSectionProps {
  photos: Photo[];
  error: string | undefined;
  isUploading: boolean;
  onAddFiles: (files: File[]) => void;
  onChange: (photos: Photo[]) => void;
}

export function PhotosSection({
  photos,
  error,
  isUploading,
  onAddFiles,
  onChange,
}: PhotosSectionProps): ReactNode {
  const { t } = useTranslation('listings', { keyPrefix: 'photos' });
  const language = useLanguage();

  function addFiles(files: File[]): void {
    const remainingCount = MAX_PHOTO_COUNT - photos.length;
    if (files.length > remainingCount) {
      showFailureToast(PHOTO_LIMIT_TEXT[language]);
    }
    onAddFiles(files.slice(0, remainingCount));
  }

  return (
    <Section title={t('title')}>
      <FileDropzone
        icon={ImagePlus}
        label={t('add')}
        hint={t('hint', { maxCount: MAX_PHOTO_COUNT })}
        suggestedTypes={PHOTO_MIME_TYPES}
        isLoading={isUploading}
        onDrop={addFiles}
      />
      {photos.length > 0 && (
        <Group gap="sm">
          {photos.map((photo, index) => {
            const position = index + 1;
            const otherPhotos = photos.toSpliced(index, 1);
            return (
              <Stack key={photo.id} gap={4}>
                <Image
                  src={photo.thumbnailUrl}
                  alt={t('name', { position })}
                  w={104}
                  h={104}
                  radius="sm"
                />
                <Group justify="space-between" gap={0}>
                  <ActionIcon
                    variant="subtle"
                    radius="xl"
                    disabled={index === 0}
                    aria-label={t('moveEarlier', { position })}
                    onClick={() => onChange(otherPhotos.toSpliced(index - 1, 0, photo))}
                  >
                    <ArrowLeft size={16} aria-hidden />
                  </ActionIcon>
                  <ActionIcon
                    variant="subtle"
                    radius="xl"
                    color="red"
                    aria-label={t('remove', { position })}
                    onClick={() => onChange(otherPhotos)}
                  >
                    <X size={16} aria-hidden />
                  </ActionIcon>
                </Group>
              </Stack>
            );
          })}
        </Group>
      )}
      {error && <Input.Error role="alert">{error}</Input.Error>}
    </Section>
  );
}
