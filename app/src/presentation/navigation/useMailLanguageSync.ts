import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { useEffect } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLanguage } from '../hooks/useLanguage';
import { useApi } from '../hooks/useServices';
import { useUserId } from '../hooks/useUserId';

/** Keeps the member's mail in the app's language, also when it was chosen offline or as a guest. */
export function useMailLanguageSync(): void {
  const api = useApi();
  const userId = useUserId();
  const language = useLanguage();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (userId !== null && isOnline) {
      // A failed call is repeated at the next start or reconnection.
      api.call(profileRoutes.updateMe, { body: { language } }).catch(() => null);
    }
  }, [api, userId, language, isOnline]);
}
