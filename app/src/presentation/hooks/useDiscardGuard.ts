import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from './useAppNavigation';
import { useCloseScreen } from './useCloseScreen';
import { useConfirm } from './useConfirm';

/**
 * Asks before the screen closes while `hasChanges`. Returns a function that closes the screen
 * without asking, to call after a successful save.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const closeScreen = useCloseScreen();
  const requestConfirmation = useConfirm();
  const isSavedRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    return (
      isSavedRef.current ||
      requestConfirmation({
        title: t('discard.title'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      })
    );
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmDiscard().then(isConfirmed => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });

  return () => {
    isSavedRef.current = true;
    closeScreen();
  };
}
