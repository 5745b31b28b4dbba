import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createUuid } from '../../../../domain/createUuid';
import { createSameBikeDraft } from '../../../../domain/drafts/createDraft';
import { hasSpecificBike, type DraftFields } from '../../../../domain/drafts/draft';
import { draftActions } from '../../../../domain/drafts/draftsSlice';
import { Button } from '../../../components/common/Button';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../redux/hooks';

interface ListAnotherButtonProps {
  ownerId: string;
  /** The fields of the item that was just listed. */
  fields: DraftFields;
}

export function ListAnotherButton({ ownerId, fields }: ListAnotherButtonProps): ReactElement {
  const { t } = useTranslation('sell');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  function openNewDraft(): void {
    const draft = createSameBikeDraft({ id: createUuid(), ownerId }, fields);
    dispatch(draftActions.draftAdded(draft));
    navigation.replace('Sell', { draftId: draft.id });
  }

  return (
    <Button
      label={t(hasSpecificBike(fields) ? 'publish.listSameBike' : 'publish.listAnother')}
      onPress={openNewDraft}
    />
  );
}
