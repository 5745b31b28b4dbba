import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Draft } from '../../../domain/drafts/draft';
import type { PhotoView } from '../../../domain/drafts/draftSelectors';
import { AppText } from '../../components/common/AppText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoViews } from './draftHooks';

function getUploadStatus(
  photos: PhotoView[],
  isOnline: boolean,
): 'failed' | 'done' | 'running' | 'waiting' {
  if (photos.some(photo => photo.status === 'failed')) {
    return 'failed';
  }
  if (photos.every(photo => photo.status === 'uploaded')) {
    return 'done';
  }
  return isOnline ? 'running' : 'waiting';
}

/** One line on how far the photos of `draft` have uploaded. */
export function UploadSummary({ draft }: { draft: Draft }): ReactElement | null {
  const { t } = useTranslation('sell');
  const photos = usePhotoViews(draft);
  const status = getUploadStatus(photos, useIsOnline());
  if (photos.length === 0) {
    return null;
  }
  const uploadedCount = photos.filter(photo => photo.status === 'uploaded').length;

  return (
    <AppText variant="caption" color={status === 'failed' ? 'danger' : 'muted'}>
      {t(`uploads.${status}`, { uploadedCount, total: photos.length })}
    </AppText>
  );
}
