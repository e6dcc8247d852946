import { useEffect, useRef } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { SheetSlotContext, useSheetSlot } from './SheetSlot';

export type { SheetProps };

/** A bottom sheet. Its children mount when it opens, so their state starts fresh each time. */
export function Sheet(props: SheetProps) {
  const { isVisible, isPresented, nestedSlot } = useSheetSlot(props.isVisible);

  // The caller usually clears the sheet's subject on close; the last content stays while it slides out.
  const lastVisibleProps = useRef(props);
  useEffect(() => {
    if (isVisible) {
      lastVisibleProps.current = props;
    }
  });

  if (!isPresented) {
    return null;
  }
  const panelProps = isVisible
    ? props
    : { ...lastVisibleProps.current, isVisible: false };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={panelProps.title}
      onRequestClose={props.onClose}
    >
      {/* On Android a modal is a separate root view, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <SheetSlotContext value={nestedSlot}>
          <SheetPanel {...panelProps} />
        </SheetSlotContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
