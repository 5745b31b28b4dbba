import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAndroidBackButton } from './useAndroidBackButton';
import { useAppNavigation } from './useAppNavigation';

/**
 * While `onBack` is set, Android's back button calls it. The iOS back swipe is disabled, because it
 * would close the whole screen instead of returning to its previous step.
 */
export function useBackOverride(onBack: (() => void) | undefined): void {
  const navigation = useAppNavigation();
  const isOverridden = useIsFocused() && onBack !== undefined;

  useAndroidBackButton(isOverridden, () => onBack?.());

  useEffect(() => {
    if (!isOverridden) {
      return;
    }
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isOverridden]);
}
