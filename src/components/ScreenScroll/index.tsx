import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { BodyScrollView } from '../Screen/BodyScrollView';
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
    <BodyScrollView
      {...scrollProps}
      contentContainerStyle={[
        contentContainerStyle,
        styles.content,
        { gap: spacing[gap] },
      ]}
    >
      {children}
    </BodyScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
