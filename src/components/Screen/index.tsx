import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { createStyles, spacing, useTheme } from '../../theme';
import { FooterHeightContext } from './BodyScrollView';
import { Gradient } from './Gradient';

interface ScreenProps extends PropsWithChildren {
  /** For top-level screens. */
  hasGradient?: boolean;
  /** The content of the bottom bar, which stays above the keyboard. */
  footer?: ReactNode;
}

/** The frame of every screen: background, safe area and bottom bar. */
export function Screen({ hasGradient = false, footer, children }: ScreenProps) {
  const { isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  const bottomPadding = Math.max(insets.bottom, spacing.md);
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the home indicator, so the bar tucks that padding behind it.
  const keyboardOverlap = bottomPadding - spacing.md;
  return (
    <View style={styles.screen}>
      {hasGradient && !isDark && <Gradient />}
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
        <FooterHeightContext
          value={footer ? footerHeight - keyboardOverlap : 0}
        >
          {children}
        </FooterHeightContext>
      </View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: keyboardOverlap }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            { paddingBottom: bottomPadding, paddingHorizontal: gutter },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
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
