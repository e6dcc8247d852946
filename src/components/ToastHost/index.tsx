import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { hideToast, useToastStore } from '../../store/toastStore';
import {
  createStyles,
  durationsMs,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const VISIBLE_MS = 3_000;
const EXTENDED_VISIBLE_MS = 7_000;

/** Shows the store's toast above the tab bar or bottom bar, and above the keyboard. */
export function ToastHost() {
  const toast = useToastStore(state => state.toast);
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const isExtended = toast.action || toast.isError;
      const timer = setTimeout(
        hideToast,
        isExtended ? EXTENDED_VISIBLE_MS : VISIBLE_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, isError, action } = toast;
  const Icon = isError ? CircleAlert : CircleCheck;
  const bottom = insets.bottom + sizes.tabBar + spacing.xl;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom, left: gutter, right: gutter }]}
    >
      <Animated.View
        entering={FadeInDown.duration(durationsMs.fast)}
        style={[
          styles.toast,
          isError && styles.error,
          !action && styles.passive,
        ]}
      >
        <Icon size={20} color={isError ? colors.onHero : colors.accent} />
        <Text color={colors.onHero} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="bodyStrong" color={colors.accent}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  host: { position: 'absolute', pointerEvents: 'box-none' },
  toast: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.hero,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.wrong.fill },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
}));
