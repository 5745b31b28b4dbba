import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Draft, PublishFailure } from '../../../domain/drafts/draft';
import {
  selectOwnDrafts,
  selectPhotoViews,
  type PhotoView,
} from '../../../domain/drafts/draftSelectors';
import { draftActions } from '../../../domain/drafts/draftsSlice';
import type { DraftEdit } from '../../../domain/drafts/editDraft';
import { useConfirm } from '../../hooks/useConfirm';
import { useUserId } from '../../hooks/useUserId';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';

/** The signed-in member's drafts on this device, newest first. */
export function useDeviceDrafts(): Draft[] {
  const userId = useUserId();
  return useAppSelector(state => selectOwnDrafts(state, userId));
}

export function usePhotoViews(draft: Draft): PhotoView[] {
  return useAppSelector(state => selectPhotoViews(state, draft));
}

export function useEditDraft(draftId: string): (edit: DraftEdit) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    edit => dispatch(draftActions.draftEdited({ draftId, edit })),
    [dispatch, draftId],
  );
}

/** Returns a function that asks whether to delete `draft`, and resolves to the answer. */
export function useConfirmDraftDeletion(): (draft: Draft) => Promise<boolean> {
  const { t } = useTranslation(['sell', 'common']);
  const requestConfirmation = useConfirm();
  return ({ listingId }) =>
    requestConfirmation({
      title: t(listingId === null ? 'drafts.deleteTitle' : 'common:discard.title'),
      message: t('drafts.irreversible'),
      confirmLabel: t(listingId === null ? 'common:actions.delete' : 'common:discard.confirm'),
      isDestructive: true,
    });
}

type DescribeFailure = (
  draft: Draft,
  failure: PublishFailure,
) => { title: string; message: string };

export function useDescribePublishFailure(): DescribeFailure {
  const { t } = useTranslation('sell');
  return (draft, failure) => ({
    title: t(draft.isListingLive ? 'publish.updateFailedTitle' : 'publish.failedTitle'),
    message: failure.cause === 'refused' ? failure.message : t(`publish.failures.${failure.cause}`),
  });
}
