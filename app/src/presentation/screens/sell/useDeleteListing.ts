import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { draftActions } from '../../../domain/drafts/draftsSlice';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../redux/hooks';
import { useDeviceDrafts } from './draftHooks';

interface ListingDeletion {
  /** After a confirmation, deletes the listing and its unsent edits, and returns to the tabs. */
  deleteListing: (listingId: string) => Promise<void>;
  isPending: boolean;
}

export function useDeleteListing(): ListingDeletion {
  const { t } = useTranslation(['sell', 'common']);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const drafts = useDeviceDrafts();

  const deletion = useApiMutation(listingRoutes.deleteListing, {
    onSuccess(_response, { params }) {
      // The listing's detail screen may be beneath this one.
      navigation.popToTop();
      for (const draft of drafts.filter(({ listingId }) => listingId === params.id)) {
        dispatch(draftActions.draftDeleted({ draftId: draft.id }));
      }
      showToast({ message: t('drafts.listingDeleted') });
      void queryClient.invalidateQueries();
    },
    onError: useErrorToast(),
  });

  return {
    async deleteListing(id) {
      const isConfirmed = await requestConfirmation({
        title: t('drafts.deleteListingTitle'),
        message: t('drafts.irreversible'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        deletion.mutate({ params: { id } });
      }
    },
    isPending: deletion.isPending,
  };
}
