import { type ImportPreview, importRoutes } from '@gareichi/core/api/importRoutes';
import { TEMPLATE_FILE_NAME } from '@gareichi/core/imports/downloadNames';
import { MAX_IMPORT_ROW_COUNT } from '@gareichi/core/imports/importLimits';
import { PHOTO_MIME_TYPES } from '@gareichi/core/media/photoLimits';
import { Alert, Button, SimpleGrid } from '@mantine/core';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { Download, FileSpreadsheet, Images } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { createUploadInput, saveFile } from '../../api/files';
import { describeError, showFailureToast } from '../../components/feedback/toasts';
import { FileDropzone } from '../../components/form/FileDropzone';
import { Page } from '../../components/Page';
import { useApiMutation } from '../../hooks/useApiMutation';
import { IMPORT_MUTATION_KEY, ImportReview } from './ImportReview';
import { addPhotoFiles, type PhotoFiles } from './planImport';

async function previewFile(file: File): Promise<{ preview: ImportPreview; csvFile: File }> {
  const preview = await api.call(
    importRoutes.previewImport,
    createUploadInput(importRoutes.previewImport, file),
  );
  // A copy in memory stays readable after the trader saves the original again.
  return { preview, csvFile: new File([await file.arrayBuffer()], file.name) };
}

export function ImportPage(): ReactNode {
  const { t } = useTranslation('imports');
  const [photoFiles, setPhotoFiles] = useState<PhotoFiles>(new Map());
  const isImporting = useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;
  const reading = useMutation({ mutationFn: previewFile });
  const templateDownload = useApiMutation(importRoutes.getTemplate, {
    onSuccess: bytes => saveFile(bytes, TEMPLATE_FILE_NAME),
  });

  function selectCsvFile([file, ...otherFiles]: File[]): void {
    if (file && otherFiles.length === 0) {
      reading.mutate(file);
    } else {
      showFailureToast(t('csv.onlyOne'));
    }
  }

  function addPhotos(files: File[]): void {
    const result = addPhotoFiles(photoFiles, files);
    setPhotoFiles(result.photoFiles);
    if (result.ambiguousNames.length > 0) {
      showFailureToast(t('photos.sameName', { fileNames: result.ambiguousNames.join(', ') }));
    }
  }

  function removePhotos(files: File[]): void {
    setPhotoFiles(new Map([...photoFiles].filter(([, file]) => !files.includes(file))));
  }

  return (
    <Page
      title={t('title')}
      description={t('description', { maxRowCount: MAX_IMPORT_ROW_COUNT })}
      actions={
        <Button
          variant="light"
          leftSection={<Download size={16} aria-hidden />}
          loading={templateDownload.isPending}
          onClick={() => templateDownload.mutate({})}
        >
          {t('template')}
        </Button>
      }
    >
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <FileDropzone
          icon={FileSpreadsheet}
          label={t('csv.add')}
          hint={reading.variables?.name ?? t('csv.hint')}
          suggestedTypes={['.csv', '.tsv', '.txt']}
          isLoading={reading.isPending || isImporting}
          onDrop={selectCsvFile}
        />
        <FileDropzone
          icon={Images}
          label={t('photos.add')}
          hint={
            photoFiles.size > 0
              ? t('photos.selected', { photoCount: photoFiles.size })
              : t('photos.hint')
          }
          suggestedTypes={PHOTO_MIME_TYPES}
          isLoading={isImporting}
          onDrop={addPhotos}
        />
      </SimpleGrid>
      {reading.error && (
        <Alert color="red" title={t('csv.unreadable')}>
          {describeError(reading.error)}
        </Alert>
      )}
      {reading.data && (
        <ImportReview {...reading.data} photoFiles={photoFiles} onPhotosRefused={removePhotos} />
      )}
    </Page>
  );
}
