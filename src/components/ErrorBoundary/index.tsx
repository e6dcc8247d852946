import Wrench from 'lucide-react-native/icons/wrench';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Component, type PropsWithChildren } from 'react';
import { i18next } from '../../i18n';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

/** Replaces a crashed tree with a screen from which the user can restart it. */
export class ErrorBoundary extends Component<PropsWithChildren> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen hasGradient>
        <EmptyState
          icon={Wrench}
          badgeIcon={RotateCw}
          title={i18next.t('crash.title')}
          message={i18next.t('crash.message')}
        >
          <Button
            label={i18next.t('crash.restart')}
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
