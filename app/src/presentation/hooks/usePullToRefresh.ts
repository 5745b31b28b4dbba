import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { useIsOnline } from './useIsOnline';

/** Builds the props of a `RefreshControl` that spins for a pull only, not for a background refetch. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): RefreshControlProps {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    // An offline refetch stays pending until the connection returns.
    refreshing: isRefreshing && isOnline,
    onRefresh() {
      setIsRefreshing(true);
      void refresh?.().finally(() => setIsRefreshing(false));
    },
    tintColor: colors.muted,
    colors: [colors.action],
    progressBackgroundColor: colors.raised,
  };
}
