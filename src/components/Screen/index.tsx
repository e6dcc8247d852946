import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { createStyles, spacing, useTheme } from '../../theme';
import { Gradient } from './Gradient';

interface ScreenProps extends PropsWithChildren {
  /** For top-level screens. */
  hasGradient?: boolean;
  /** The content of the bottom bar, which stays above the keyboard. */
  footer?: ReactNode;
}

/** The frame of every screen: background, safe area, keyboard avoidance and bottom bar. */
export function Screen({ hasGradient = false, footer, children }: ScreenProps) {
  const { isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  const bottomPadding = Math.max(insets.bottom, spacing.md);
  return (
    <View style={styles.screen}>
      {hasGradient && !isDark && <Gradient />}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? spacing.md - bottomPadding : 0}
        style={styles.fill}
      >
        <View
          style={[
            styles.fill,
            {
              paddingTop: Math.max(insets.top, spacing.sm),
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}
        >
          {children}
        </View>
        {footer ? (
          <View
            style={[
              styles.footer,
              { paddingBottom: bottomPadding, paddingHorizontal: gutter },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  footer: {
    gap: 10,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
