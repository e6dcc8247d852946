import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { durationsMs } from '../../theme';

type SlotState = [string | null, Dispatch<SetStateAction<string | null>>];

const SheetSlotContext = createContext<SlotState>([null, () => {}]);

/** iOS presents one modal per view controller, so sibling sheets take turns in one slot. */
export function SheetSlot({ children }: PropsWithChildren) {
  return (
    <SheetSlotContext value={useState<string | null>(null)}>
      {children}
    </SheetSlotContext>
  );
}

/** True from the moment the slot is free until the closing animation has finished. */
export function useIsPresented(isVisible: boolean): boolean {
  const id = useId();
  const [ownerId, setOwnerId] = useContext(SheetSlotContext);
  const isOwner = ownerId === id;

  useEffect(() => {
    if (isVisible && ownerId === null) {
      setOwnerId(currentId => currentId ?? id);
    }
  }, [id, isVisible, ownerId, setOwnerId]);

  useEffect(() => {
    if (isOwner && !isVisible) {
      const timer = setTimeout(() => setOwnerId(null), durationsMs.fast);
      return () => clearTimeout(timer);
    }
  }, [isOwner, isVisible, setOwnerId]);

  useEffect(
    () => () => setOwnerId(currentId => (currentId === id ? null : currentId)),
    [id, setOwnerId],
  );

  return isOwner;
}
