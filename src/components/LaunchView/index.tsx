import { Logo } from '../Logo';
import { Screen } from '../Screen';
import { Column } from '../Stack';

/** Continues the native launch screen while the stored session is read. */
export function LaunchView() {
  return (
    <Screen>
      <Column isFlexible align="center" justify="center">
        <Logo size={96} />
      </Column>
    </Screen>
  );
}
