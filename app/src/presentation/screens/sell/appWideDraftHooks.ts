import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import type { PublishEvent } from '../../../domain/drafts/draftPublisher';
import { draftActions } from '../../../domain/drafts/draftsSlice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirm } from '../../hooks/useConfirm';
import { useDraftService } from '../../hooks/useDraftService';
import { useToast } from '../../hooks/useToast';
import { useUserId } from '../../hooks/useUserId';
import type { RootState } from '../../redux/store';
import { useDescribePublishFailure } from './draftHooks';

/** Tells the seller, on any screen, how a publish that ran in the background ended. */
export function usePublishAnnouncements(): void {
  const { t } = useTranslation('sell');
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const draftService = useDraftService();
  const userId = useUserId();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const describeFailure = useDescribePublishFailure();

  const announceEvent = useEffectEvent(async (event: PublishEvent) => {
    const { draft } = event;
    void queryClient.invalidateQueries();
    const params = navigation.getState().routes.at(-1)?.params ?? {};
    const isDraftInView = 'draftId' in params && params.draftId === draft.id;
    if (isDraftInView || draft.ownerId !== userId) {
      return;
    }

    if (event.type === 'published') {
      const { id: listingId, name } = event.listing;
      showToast({
        message: t('publish.publishedToast', { name }),
        action: {
          label: t('publish.view'),
          onPress: () => navigation.push('ListingDetail', { listingId }),
        },
      });
      return;
    }
    const { title, message } = describeFailure(draft, event.failure);
    const shouldOpenDraft = await requestConfirmation({
      title,
      message: `${draft.fields.name}\n${message}`,
      confirmLabel: t('publish.openDraft'),
      cancelLabel: t('publish.later'),
    });
    if (shouldOpenDraft) {
      navigation.push('Sell', { draftId: draft.id });
    }
  });

  useEffect(
    () => draftService.addPublishListener(event => void announceEvent(event)),
    [draftService],
  );
}

/** Reopens the draft that was in use when the system ended the app behind the camera. */
export function useInterruptedDraftRedirect(): void {
  const navigation = useAppNavigation();
  const store = useStore<RootState>();

  const reopenDraft = useEffectEvent(() => {
    const { drafts, session } = store.getState();
    for (const draft of Object.values(drafts).filter(({ isPickerOpen }) => isPickerOpen)) {
      store.dispatch(draftActions.pickerToggled({ draftId: draft.id, isPickerOpen: false }));
      if (draft.ownerId === session.userId) {
        navigation.navigate('Sell', { draftId: draft.id });
      }
    }
  });

  useEffect(() => reopenDraft(), []);
}
