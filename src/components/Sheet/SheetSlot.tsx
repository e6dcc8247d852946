import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { durationsMs } from '../../theme';

/** iOS removes a modal a few frames after it unmounts. Until then this id owns its slot. */
const DISMISSAL_ID = 'dismissal';
const DISMISSAL_MS = 80;

/** iOS presents one modal per view controller, so sibling sheets take turns in one slot. */
interface Slot {
  /** False inside a sheet that is closing. */
  isEnabled: boolean;
  ownerId: string | null;
  setOwnerId: Dispatch<SetStateAction<string | null>>;
}

export const SheetSlotContext = createContext<Slot>({
  isEnabled: false,
  ownerId: null,
  setOwnerId: () => {},
});

function useSlotState(isEnabled: boolean): Slot {
  const [ownerId, setOwnerId] = useState<string | null>(null);

  useEffect(() => {
    if (ownerId === DISMISSAL_ID) {
      const timer = setTimeout(() => setOwnerId(null), DISMISSAL_MS);
      return () => clearTimeout(timer);
    }
  }, [ownerId]);

  return useMemo(
    () => ({ isEnabled, ownerId, setOwnerId }),
    [isEnabled, ownerId],
  );
}

/** The slot of the sheets that open from screens. */
export function RootSheetSlot({ children }: PropsWithChildren) {
  return (
    <SheetSlotContext value={useSlotState(true)}>{children}</SheetSlotContext>
  );
}

/** `isPresented` is true from the moment the slot is free until the closing animation has finished. */
export function useSheetSlot(isRequested: boolean) {
  const id = useId();
  const { isEnabled, ownerId, setOwnerId } = useContext(SheetSlotContext);
  const isVisible = isRequested && isEnabled;
  const isPresented = ownerId === id;
  const nestedSlot = useSlotState(isVisible);
  // On iOS, dismissing a modal that presents another removes only the upper one.
  // The lower one would stay, empty, and block every touch.
  const canDismiss = isPresented && !isVisible && nestedSlot.ownerId === null;

  useEffect(() => {
    if (isVisible && ownerId === null) {
      setOwnerId(currentId => currentId ?? id);
    }
  }, [id, isVisible, ownerId, setOwnerId]);

  useEffect(() => {
    if (canDismiss) {
      const timer = setTimeout(
        () => setOwnerId(DISMISSAL_ID),
        durationsMs.fast,
      );
      return () => clearTimeout(timer);
    }
  }, [canDismiss, setOwnerId]);

  useEffect(
    () => () =>
      setOwnerId(currentId => (currentId === id ? DISMISSAL_ID : currentId)),
    [id, setOwnerId],
  );

  return { isVisible, isPresented, nestedSlot };
}
