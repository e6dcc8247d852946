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

/** Holds one sheet at a time. The screens share a slot, and each sheet has one for the sheets inside it. */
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

export function SheetSlotProvider({
  isEnabled = true,
  children,
}: PropsWithChildren<{ isEnabled?: boolean }>) {
  const [ownerId, setOwnerId] = useState<string | null>(null);
  const slot = useMemo(
    () => ({ isEnabled, ownerId, setOwnerId }),
    [isEnabled, ownerId],
  );
  return <SheetSlotContext value={slot}>{children}</SheetSlotContext>;
}

/** `isPresented` is true from the moment the slot is free until the closing animation has finished. */
export function useSheetSlot(isRequested: boolean) {
  const id = useId();
  const { isEnabled, ownerId, setOwnerId } = useContext(SheetSlotContext);
  const isVisible = isRequested && isEnabled;
  const isPresented = ownerId === id;

  useEffect(() => {
    if (isVisible && ownerId === null) {
      setOwnerId(currentId => currentId ?? id);
    }
  }, [id, isVisible, ownerId, setOwnerId]);

  useEffect(() => {
    if (isPresented && !isVisible) {
      const timer = setTimeout(() => setOwnerId(null), durationsMs.fast);
      return () => clearTimeout(timer);
    }
  }, [isPresented, isVisible, setOwnerId]);

  useEffect(
    () => () => setOwnerId(currentId => (currentId === id ? null : currentId)),
    [id, setOwnerId],
  );

  return { isVisible, isPresented };
}
