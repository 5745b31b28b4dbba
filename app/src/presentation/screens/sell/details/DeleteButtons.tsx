import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSellerInput, type Draft } from '../../../../domain/drafts/draft';
import { draftActions } from '../../../../domain/drafts/draftsSlice';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/layout/Stack';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useConfirm } from '../../../hooks/useConfirm';
import { useErrorToast, useToast } from '../../../hooks/useToast';
import { useAppDispatch } from '../../../redux/hooks';
import { useConfirmDraftDeletion } from '../draftHooks';

export function DeleteButtons({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation(['sell', 'common']);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const confirmDraftDeletion = useConfirmDraftDeletion();
  const showToast = useToast();
  const { listingId } = draft;

  const listingDeletion = useApiMutation(listingRoutes.deleteListing, {
    onSuccess() {
      // The listing's detail screen may be beneath this one.
      navigation.popToTop();
      dispatch(draftActions.draftDeleted({ draftId: draft.id }));
      showToast({ message: t('drafts.listingDeleted') });
      void queryClient.invalidateQueries();
    },
    onError: useErrorToast(),
  });

  async function deleteDraft(): Promise<void> {
    if (await confirmDraftDeletion(draft)) {
      navigation.goBack();
      dispatch(draftActions.draftDeleted({ draftId: draft.id }));
    }
  }

  async function deleteListing(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('drafts.deleteListingTitle'),
      message: t('drafts.irreversible'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      listingDeletion.mutate({ params: { id } });
    }
  }

  return (
    <Column gap="sm">
      {hasSellerInput(draft) && (
        <Button
          variant="text"
          size="small"
          label={t(listingId === null ? 'drafts.delete' : 'drafts.discardChanges')}
          onPress={() => void deleteDraft()}
        />
      )}
      {listingId !== null && (
        <Button
          variant="danger"
          size="small"
          icon={Trash}
          label={t('drafts.deleteListing')}
          isLoading={listingDeletion.isPending}
          onPress={() => void deleteListing(listingId)}
        />
      )}
    </Column>
  );
}
