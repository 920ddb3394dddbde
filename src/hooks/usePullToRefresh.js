import { useState } from 'react';
import { useTheme } from 'react-native-paper';

/** Returns the props of a RefreshControl that spins only for the user's own refresh. */
export function usePullToRefresh(refresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    async onRefresh() {
      setIsRefreshing(true);
      await refresh();
      setIsRefreshing(false);
    },
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
