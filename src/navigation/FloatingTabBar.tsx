import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles, radius, sizes, spacing, useTheme } from '../theme';
import { TabBarBackdrop } from './TabBarBackdrop';

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const bottom = Math.max(insets.bottom - spacing.sm, spacing.md);
  return (
    <View style={[styles.host, { paddingBottom: bottom }]}>
      <TabBarBackdrop height={bottom + sizes.tabBar + spacing.lg} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { title = route.name, tabBarIcon } =
            descriptors[route.key]?.options ?? {};
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={title}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              {/* A flattened view loses its radius on Android when it gains a background. */}
              <View
                collapsable={false}
                style={[styles.pill, isSelected && styles.selectedPill]}
              >
                {tabBarIcon?.({
                  focused: isSelected,
                  size: 21,
                  color: isSelected
                    ? colors.onPrimaryAccent
                    : colors.textSecondary,
                })}
              </View>
              <Text
                variant="micro"
                isSecondary={!isSelected}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  host: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 480,
    height: sizes.tabBar,
    flexDirection: 'row',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  pill: {
    width: 56,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
  },
  selectedPill: { backgroundColor: colors.primary },
}));
