import { useAppNavigation } from './useAppNavigation';

/**
 * Returns a function that closes this screen if it is still in view. `goBack` pops whichever screen
 * is on top, which is another one when the user has left during a request.
 */
export function useCloseScreen(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
