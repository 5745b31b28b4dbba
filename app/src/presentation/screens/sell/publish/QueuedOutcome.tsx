import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDraftPrice, type Draft } from '../../../../domain/drafts/draft';
import { draftActions } from '../../../../domain/drafts/draftsSlice';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/feedback/Notice';
import { Outcome } from '../../../components/feedback/Outcome';
import { Screen } from '../../../components/layout/Screen';
import { ItemRow } from '../../../components/listing/ItemRow';
import { useDraftService } from '../../../hooks/useDraftService';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { usePhotoViews } from '../draftHooks';
import { ProgressBar } from '../ProgressBar';
import { UploadSummary } from '../UploadSummary';
import { ListAnotherButton } from './ListAnotherButton';

/** Shown from the press of Publish until the server answers. */
export function QueuedOutcome({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('sell');
  const dispatch = useAppDispatch();
  const draftService = useDraftService();
  const isOnline = useIsOnline();
  const photos = usePhotoViews(draft);
  const taskStatus = useAppSelector(state => state.draftActivity.publishTasks[draft.id]?.status);
  const hasSaveFailed = useAppSelector(state => state.draftActivity.hasSaveFailed);
  const isStalled = taskStatus === 'stalled' || photos.some(photo => photo.status === 'failed');
  const isWaiting = !isOnline || isStalled;
  const progress = photos.reduce((sum, photo) => sum + photo.progress, 0) / photos.length;

  return (
    <Screen
      title={t('title')}
      backButton="close"
      footer={
        <DoubleTapGuard>
          <Button
            variant="text"
            size="small"
            label={t('publish.cancel')}
            disabled={taskStatus === 'running'}
            onPress={() => dispatch(draftActions.publishCancelled({ draftId: draft.id }))}
          />
          <ListAnotherButton ownerId={draft.ownerId} fields={draft.fields} />
        </DoubleTapGuard>
      }
    >
      <Outcome
        tone={isWaiting ? 'warning' : 'info'}
        icon={isWaiting ? CloudOff : CloudUpload}
        title={t(isWaiting ? 'publish.queuedTitle' : 'publish.sendingTitle')}
        message={t(isWaiting ? 'publish.queuedHint' : 'publish.sendingHint')}
      >
        <Card>
          <ItemRow
            name={draft.fields.name}
            price={getDraftPrice(draft.fields)}
            photoUrl={photos[0]?.url}
          />
          <ProgressBar fraction={progress} />
          <UploadSummary draft={draft} />
        </Card>
      </Outcome>
      {hasSaveFailed && <Notice tone="danger" message={t('saveFailed')} />}
      {isOnline && isStalled && (
        <Button
          variant="secondary"
          label={t('publish.retryNow')}
          onPress={() => draftService.retryQueuedDrafts()}
        />
      )}
    </Screen>
  );
}
