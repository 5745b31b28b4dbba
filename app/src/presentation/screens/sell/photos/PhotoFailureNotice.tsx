import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { activityActions } from '../../../../domain/drafts/draftActivitySlice';
import type { PhotoView } from '../../../../domain/drafts/draftSelectors';
import { Notice } from '../../../components/feedback/Notice';
import { useAppDispatch } from '../../../redux/hooks';

interface PhotoFailureNoticeProps {
  photo: PhotoView;
  index: number;
}

/** Says why `photo` was not uploaded and offers to retry it. Renders nothing without a failure. */
export function PhotoFailureNotice({ photo, index }: PhotoFailureNoticeProps): ReactElement | null {
  const { t } = useTranslation('sell');
  const dispatch = useAppDispatch();
  const { failure } = photo;
  if (failure === null) {
    return null;
  }
  const position = index + 1;

  return (
    <Notice
      tone="danger"
      title={t('photos.failedTitle', { position })}
      message={
        failure.cause === 'refused' ? failure.message : t(`photos.failures.${failure.cause}`)
      }
      action={{
        label: t('photos.retryPhoto', { position }),
        onPress: () => dispatch(activityActions.photoTaskCleared({ photoId: photo.id })),
      }}
    />
  );
}
