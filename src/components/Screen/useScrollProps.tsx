import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { useIsOnline } from '../../store/connectionStore';
import { sizes, spacing, useTheme } from '../../theme';

/** What every scrolling screen body shares: gutters, clearance for the tab bar, pull to refresh. */
export function useScrollProps(onRefresh?: () => Promise<unknown>) {
  const { colors } = useTheme();
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: {
      paddingHorizontal: gutter,
      paddingTop: spacing.xs,
      paddingBottom:
        insets.bottom + spacing.lg + (isInTabs ? sizes.tabBar + spacing.md : 0),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        tintColor={colors.textSecondary}
      />
    ),
  };
}
