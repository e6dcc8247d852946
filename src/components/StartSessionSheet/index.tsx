import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { durationsMs } from '../../theme';
import {
  StartSessionForm,
  type StartSessionSheetProps,
} from './StartSessionForm';

/** Starts a session and opens it. It loads nothing while closed, and opens with fresh choices. */
export function StartSessionSheet(props: StartSessionSheetProps) {
  const wasVisible = useDebouncedValue(props.isVisible, durationsMs.slow);
  return props.isVisible || wasVisible ? <StartSessionForm {...props} /> : null;
}
