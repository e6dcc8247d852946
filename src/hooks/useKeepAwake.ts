import { useEffect } from 'react';
import { useServices } from './contexts';

// The device has one flag, and two mounted screens can hold it at once.
let referenceCount = 0;

export function useKeepAwake(isActive = true) {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isActive) {
      return;
    }
    referenceCount += 1;
    keepAwake.activate();
    return () => {
      referenceCount -= 1;
      if (referenceCount === 0) {
        keepAwake.deactivate();
      }
    };
  }, [keepAwake, isActive]);
}
