import { useEffect } from 'react';
import { useServices } from './contexts';

// The device has one flag, and two mounted screens can hold it at once.
let holderCount = 0;

export function useKeepAwake(isActive = true) {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isActive) {
      return;
    }
    holderCount += 1;
    keepAwake.activate();
    return () => {
      holderCount -= 1;
      if (holderCount === 0) {
        keepAwake.deactivate();
      }
    };
  }, [keepAwake, isActive]);
}
