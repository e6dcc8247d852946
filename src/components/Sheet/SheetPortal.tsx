import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { Portal } from '../Portal';
import { SheetSlotProvider, useSheetSlot } from './SheetSlot';

function useOpenCount(isVisible: boolean) {
  const [state, setState] = useState({ isVisible, openCount: 0 });
  if (state.isVisible !== isVisible) {
    setState({ isVisible, openCount: state.openCount + (isVisible ? 1 : 0) });
  }
  return state.openCount;
}

/** Mounts `children`, which render a SheetPanel, anew for each opening and until the panel has slid out. */
export function SheetPortal({
  isVisible: isRequested,
  children,
}: PropsWithChildren<{ isVisible: boolean }>) {
  const { isVisible, isPresented } = useSheetSlot(isRequested);
  const openCount = useOpenCount(isVisible);

  // The caller usually clears the sheet's subject on close; the last content stays while it slides out.
  const lastVisibleChildren = useRef(children);
  useEffect(() => {
    if (isVisible) {
      lastVisibleChildren.current = children;
    }
  });

  if (!isPresented) {
    return null;
  }
  return (
    <Portal key={openCount}>
      <SheetSlotProvider isEnabled={isVisible}>
        {isVisible ? children : lastVisibleChildren.current}
      </SheetSlotProvider>
    </Portal>
  );
}
