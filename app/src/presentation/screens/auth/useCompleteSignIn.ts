import type { AuthResult } from '@gareichi/core/api/authRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { CommonActions } from '@react-navigation/native';
import { useApiCache } from '../../hooks/useApiCache';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RootStackParamList } from '../../navigation/types';
import { useAppDispatch } from '../../redux/hooks';
import { startSession } from '../../redux/sessionThunks';

const AUTH_SCREEN_NAMES: (keyof RootStackParamList)[] = ['SignIn', 'SignUp', 'PasswordReset'];

/**
 * Returns a function that stores the session and closes the sign-in screens, which uncovers the
 * screen that the guest came from. A new member first chooses a nickname.
 */
export function useCompleteSignIn(): (result: AuthResult) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const cache = useApiCache();

  return async result => {
    await dispatch(startSession(result));
    cache.setData(profileRoutes.getMe, {}, result.user);
    navigation.dispatch(state => {
      const routes = [
        ...state.routes.filter(route => !AUTH_SCREEN_NAMES.includes(route.name)),
        ...(result.isNewUser ? [{ name: 'CompleteProfile' }] : []),
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };
}
