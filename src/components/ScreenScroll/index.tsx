import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { useScrollProps } from '../Screen/useScrollProps';

interface ScreenScrollProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
  gap?: keyof typeof spacing;
}

/** The scrolling body of a Screen. */
export function ScreenScroll({
  onRefresh,
  gap = 'md',
  children,
}: ScreenScrollProps) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  return (
    <ScrollView
      {...scrollProps}
      focusable
      contentContainerStyle={[
        contentContainerStyle,
        styles.content,
        { gap: spacing[gap] },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
