import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createUuid } from '../../../domain/createUuid';
import { Screen } from '../../components/layout/Screen';
import { useUserId } from '../../hooks/useUserId';
import type { StackScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { DetailsStep } from './details/DetailsStep';
import { useDeviceDrafts } from './draftHooks';
import { BlankDraftLoader, ListingDraftLoader } from './DraftLoaders';
import { PhotosStep } from './photos/PhotosStep';
import { PreviewStep } from './publish/PreviewStep';
import { PublishedOutcome } from './publish/PublishedOutcome';
import { QueuedOutcome } from './publish/QueuedOutcome';

const STEP_COMPONENTS = { photos: PhotosStep, details: DetailsStep, preview: PreviewStep };

/** Shows the draft that the route names, at its step. It creates that draft if there is none. */
export function SellScreen({ route, navigation }: StackScreenProps<'Sell'>): ReactElement {
  const { t } = useTranslation('sell');
  const { draftId = '', editListingId, copyListingId } = route.params ?? {};
  const userId = useUserId();
  const draft = useAppSelector(state => state.drafts[draftId]);
  const publishTask = useAppSelector(state => state.draftActivity.publishTasks[draftId]);
  const result = publishTask?.status === 'published' ? publishTask : undefined;
  const unfinishedEditId = useDeviceDrafts().find(
    ({ listingId }) => listingId === editListingId,
  )?.id;

  // After an expired session, another member can sign in over this screen.
  const ownerId = draft?.ownerId ?? result?.listing.sellerId ?? userId;
  const needsDraftId = draftId === '' || ownerId !== userId;
  useEffect(() => {
    if (needsDraftId) {
      navigation.setParams({ draftId: unfinishedEditId ?? createUuid() });
    }
  }, [navigation, needsDraftId, unfinishedEditId]);

  if (needsDraftId || userId === null) {
    return <Screen title={t('title')} backButton="close" />;
  }
  if (result) {
    return <PublishedOutcome listing={result.listing} isUpdate={result.isUpdate} />;
  }
  if (draft) {
    const Step = STEP_COMPONENTS[draft.step];
    return draft.isQueued ? <QueuedOutcome draft={draft} /> : <Step draft={draft} />;
  }

  const listingId = editListingId ?? copyListingId;
  return listingId === undefined ? (
    <BlankDraftLoader id={draftId} ownerId={userId} />
  ) : (
    <ListingDraftLoader
      id={draftId}
      ownerId={userId}
      listingId={listingId}
      mode={editListingId === undefined ? 'copy' : 'edit'}
    />
  );
}
