import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useToast } from '../hooks/useToast';
import { useAppSelector } from '../redux/hooks';
import { selectIsSessionExpired } from '../redux/sessionSlice';

/** Opens Sign-in over the current screen when the server ends the session. */
export function useExpiredSessionRedirect(): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isExpired = useAppSelector(selectIsSessionExpired);

  const openSignIn = useEffectEvent(() => {
    navigation.navigate('SignIn');
    showToast({ message: t('session.expired') });
  });

  useEffect(() => {
    if (isExpired) {
      openSignIn();
    }
  }, [isExpired]);
}
