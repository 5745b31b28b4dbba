import { type ImportPreview, importRoutes } from '@gareichi/core/api/importRoutes';
import { FAILED_ROWS_FILE_NAME } from '@gareichi/core/imports/downloadNames';
import { Alert, Button, Group, Progress, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { createUploadInput, saveFile } from '../../api/files';
import { describeError } from '../../components/feedback/toasts';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { Section } from '../../components/Section';
import { useApiMutation } from '../../hooks/useApiMutation';
import { OutcomeCounts } from './OutcomeCounts';
import { isImportable, type PhotoFiles, planImport } from './planImport';
import { PreviewTable } from './PreviewTable';
import { type ImportProgress, runImport } from './runImport';

export const IMPORT_MUTATION_KEY = ['import'];

interface ImportReviewProps {
  csvFile: File;
  preview: ImportPreview;
  photoFiles: PhotoFiles;
  onPhotosRefused: (files: File[]) => void;
}

function ProgressBar({ uploadedCount, totalCount }: ImportProgress): ReactNode {
  const { t } = useTranslation('imports', { keyPrefix: 'progress' });
  // Saving the listings counts as one more step.
  const percent = (100 * uploadedCount) / (totalCount + 1);

  return (
    <Stack gap={4}>
      <Progress value={percent} aria-label={t('label')} />
      <Text size="sm" c="dimmed">
        {uploadedCount < totalCount ? t('uploading', { uploadedCount, totalCount }) : t('saving')}
      </Text>
    </Stack>
  );
}

export function ImportReview({
  csvFile,
  preview,
  photoFiles,
  onPhotosRefused,
}: ImportReviewProps): ReactNode {
  const { t } = useTranslation('imports');
  const [progress, setProgress] = useState<ImportProgress>({ uploadedCount: 0, totalCount: 0 });
  const rows = useMemo(() => planImport(preview, photoFiles), [preview, photoFiles]);
  const importableRows = rows.filter(isImportable);

  const run = useMutation({
    mutationKey: IMPORT_MUTATION_KEY,
    mutationFn: () => runImport(importableRows, setProgress),
    onSuccess: ({ refusedPhotos }) => onPhotosRefused(refusedPhotos.map(photo => photo.file)),
  });
  const failedRowsDownload = useApiMutation(importRoutes.getFailedRows, {
    onSuccess: bytes => saveFile(bytes, FAILED_ROWS_FILE_NAME),
  });

  const failedRowsButton = rows.some(row => row.outcome === 'failed') && (
    <Button
      variant="default"
      leftSection={<Download size={16} aria-hidden />}
      loading={failedRowsDownload.isPending}
      onClick={() =>
        failedRowsDownload.mutate(createUploadInput(importRoutes.getFailedRows, csvFile))
      }
    >
      {t('failedRows')}
    </Button>
  );

  if (run.data?.results) {
    return (
      <Section title={t('done.title')} description={t('done.description')}>
        <OutcomeCounts rows={[...run.data.results, ...rows.filter(row => !isImportable(row))]} />
        <Group gap="xs">
          <Button component={Link} to="/trader/listings">
            {t('done.viewListings')}
          </Button>
          {failedRowsButton}
        </Group>
      </Section>
    );
  }
  return (
    <>
      <Section title={t('preview.title')} description={t('preview.description')}>
        <OutcomeCounts rows={rows} />
        {preview.ignoredColumns && (
          <Alert color="yellow">
            {t('preview.ignoredColumns', { columns: preview.ignoredColumns.join(', ') })}
          </Alert>
        )}
        {run.error && <Alert color="red">{describeError(run.error)}</Alert>}
        {run.data && (
          <Alert color="red" title={t('photos.refused')}>
            {run.data.refusedPhotos.map(({ file, message }) => (
              <div key={file.name}>{`${file.name}: ${message}`}</div>
            ))}
          </Alert>
        )}
        {run.isPending && <ProgressBar {...progress} />}
        <Group gap="xs">
          <Button
            disabled={importableRows.length === 0}
            loading={run.isPending}
            onClick={() => run.mutate()}
          >
            {t('submit', { rowCount: importableRows.length })}
          </Button>
          {failedRowsButton}
        </Group>
      </Section>
      <PreviewTable rows={rows} />
      {run.isPending && <DiscardGuard />}
    </>
  );
}
