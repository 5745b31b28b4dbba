import { useAppNavigation } from './useAppNavigation';
import { useRequireSignIn } from './useRequireSignIn';

/** Returns a function that opens a new draft, after Sign-in for a guest. */
export function useOpenSell(): () => void {
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  return () => requireSignIn(() => navigation.navigate('Sell'), { resumesAfterSignIn: true });
}
