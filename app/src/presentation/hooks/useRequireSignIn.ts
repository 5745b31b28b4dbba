import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useUserId } from './useUserId';

type RequireSignIn = (action: () => void, options?: { resumesAfterSignIn: boolean }) => void;

/**
 * Returns a function that runs `action` for a member and opens Sign-in for a guest. The guest comes
 * back to this screen, where `resumesAfterSignIn` then runs `action` without another tap.
 */
export function useRequireSignIn(): RequireSignIn {
  const navigation = useAppNavigation();
  const isSignedIn = useUserId() !== null;
  const pendingActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;
      if (isSignedIn) {
        pendingAction?.();
      }
    }, [isSignedIn]),
  );

  return useCallback(
    (action, options) => {
      if (isSignedIn) {
        action();
        return;
      }
      pendingActionRef.current = options?.resumesAfterSignIn ? action : null;
      navigation.navigate('SignIn');
    },
    [isSignedIn, navigation],
  );
}
