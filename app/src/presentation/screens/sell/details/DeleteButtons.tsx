import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSellerInput, type Draft } from '../../../../domain/drafts/draft';
import { draftActions } from '../../../../domain/drafts/draftsSlice';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/layout/Stack';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../redux/hooks';
import { useConfirmDraftDeletion } from '../draftHooks';
import { useDeleteListing } from '../useDeleteListing';

export function DeleteButtons({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('sell');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const confirmDraftDeletion = useConfirmDraftDeletion();
  const { deleteListing, isPending } = useDeleteListing();
  const { listingId } = draft;

  async function deleteDraft(): Promise<void> {
    if (await confirmDraftDeletion(draft)) {
      navigation.goBack();
      dispatch(draftActions.draftDeleted({ draftId: draft.id }));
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
          isLoading={isPending}
          onPress={() => void deleteListing(listingId)}
        />
      )}
    </Column>
  );
}
