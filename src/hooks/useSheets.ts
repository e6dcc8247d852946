import { useState } from 'react';

/** Tracks which one of several sibling sheets is open. */
export function useSheets<Name extends string>() {
  const [openName, setOpenName] = useState<Name | null>(null);
  const closeSheet = () => setOpenName(null);
  return {
    openSheet: (name: Name) => setOpenName(name),
    closeSheet,
    getSheetProps: (name: Name) => ({
      isVisible: openName === name,
      onClose: closeSheet,
    }),
  };
}
