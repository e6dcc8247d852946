import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs } from '../../theme';

const DISMISS_DISTANCE = 80;
const TIMING = { duration: durationsMs.fast, easing: Easing.out(Easing.cubic) };

/** Slides the sheet with `isVisible` and lets a downward drag close it. */
export function useSheetMotion(isVisible: boolean, onClose: () => void) {
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, TIMING));
  }, [isVisible, progress]);

  const dragGesture = Gesture.Pan()
    .onUpdate(event => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      dragDistance.set(withTiming(0, TIMING));
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - progress.get()) * height + dragDistance.get() },
    ],
  }));

  return { dragGesture, scrimStyle, panelStyle };
}
