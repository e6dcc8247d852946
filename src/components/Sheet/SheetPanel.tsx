import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, spacing } from '../../theme';
import { Overlay } from '../Overlay';
import { Text } from '../Text';
import { SheetScroll } from './SheetScroll';
import { SheetSlotContext } from './SheetSlot';
import { useSheetMotion } from './useSheetMotion';

export interface SheetPanelProps extends PropsWithChildren {
  /** Called for a tap outside, a drag down and Android's back button. */
  onClose: () => void;
  title: string;
  /** The title is then only spoken. */
  isTitleHidden?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Fills the height and does not scroll, for content with its own list. */
  isFullHeight?: boolean;
}

/** Render it inside a SheetPortal. */
export function SheetPanel({
  onClose,
  title,
  isTitleHidden = false,
  footer,
  isFullHeight = false,
  children,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isEnabled: isVisible, ownerId: nestedSheetId } =
    useContext(SheetSlotContext);
  const { dragGesture, scrimStyle, panelStyle } = useSheetMotion(
    isVisible,
    onClose,
  );
  return (
    <Overlay
      label={title}
      isActive={isVisible && nestedSheetId === null}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.container,
          { paddingTop: insets.top + spacing.sm },
          !isVisible && styles.closing,
        ]}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
        >
          <Pressable
            role="button"
            aria-label={t('close')}
            onPress={onClose}
            style={styles.fill}
          />
        </Animated.View>
        <Animated.View
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              {!isTitleHidden && (
                <Text variant="title" role="heading" numberOfLines={3}>
                  {title}
                </Text>
              )}
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View style={[styles.fill, styles.content]}>{children}</View>
          ) : (
            <SheetScroll contentStyle={styles.content}>{children}</SheetScroll>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  closing: { pointerEvents: 'none' },
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    gap: spacing.md,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    gap: spacing.lg,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.md,
  },
}));
