import {
  useEffect,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
} from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  // eslint-disable-next-line @typescript-eslint/no-restricted-imports
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** False while it is closing or another overlay is above it. */
  isActive?: boolean;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
}

function ViewOverlay({
  label,
  isActive = true,
  onRequestClose,
  children,
}: OverlayProps) {
  const viewRef = useRef<View>(null);

  // A layout effect runs before a field in `children` takes the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (isActive && viewRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
    }
  }, [isActive]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      aria-label={label}
      // View does not map `aria-modal` to this prop.
      accessibilityViewIsModal={isActive}
      onAccessibilityEscape={onRequestClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

function ModalOverlay({ label, onRequestClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {/* A modal is a separate root view, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * Covers the window and takes the screen reader's focus. Render it in a Portal.
 *
 * iOS gets a plain view. There, a Modal that unmounts while it presents another modal, the
 * date picker or the share sheet dismisses only the upper one; it stays, empty, and blocks
 * every touch. Android's modals are independent dialogs.
 */
export const Overlay = Platform.OS === 'ios' ? ViewOverlay : ModalOverlay;

const styles = StyleSheet.create({ root: { flex: 1 } });
