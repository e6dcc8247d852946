import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../AppServices';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  trigger: type => trigger(FEEDBACK_TYPES[type]),
};
