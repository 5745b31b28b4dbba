import { MAX_PHOTO_COUNT, PHOTO_LIMIT_TEXT } from '@gareichi/core/listings/listingRules';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import type { Draft, DraftPhoto } from '../../../../domain/drafts/draft';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToast } from '../../../hooks/useToast';
import type { RootState } from '../../../redux/store';
import { useEditDraft } from '../draftHooks';

/** Returns a function that deletes the photo at `index` and offers to undo that. */
export function useDeletePhoto(draft: Draft): (index: number) => void {
  const { t } = useTranslation(['sell', 'common']);
  const language = useLanguage();
  const store = useStore<RootState>();
  const editDraft = useEditDraft(draft.id);
  const showToast = useToast();

  function restorePhoto(photo: DraftPhoto, index: number): void {
    if (store.getState().drafts[draft.id]?.photos.length === MAX_PHOTO_COUNT) {
      showToast({ message: PHOTO_LIMIT_TEXT[language] });
    } else {
      editDraft({ type: 'addPhoto', photo, index });
    }
  }

  return index => {
    const photo = draft.photos[index];
    if (photo) {
      editDraft({ type: 'removePhoto', photoId: photo.id });
      showToast({
        message: t('photos.deleted'),
        action: { label: t('common:actions.undo'), onPress: () => restorePhoto(photo, index) },
      });
    }
  };
}
