import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { SheetPortal } from './SheetPortal';

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/**
 * A bottom sheet. Its children mount when it opens, so their state starts fresh each time.
 * To share a form or a field's state with the footer, put it between a SheetPortal and a SheetPanel.
 */
export function Sheet({ isVisible, ...panelProps }: SheetProps) {
  return (
    <SheetPortal isVisible={isVisible}>
      <SheetPanel {...panelProps} />
    </SheetPortal>
  );
}
