import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ServicesContext } from './src/hooks/contexts';
import { RootNavigator } from './src/navigation/RootNavigator';
import { BootstrapGate } from './src/providers/BootstrapGate';
import { ThemeProvider } from './src/providers/ThemeProvider';
import type { AppServices } from './src/services/AppServices';

export function App({ services }: { services: AppServices }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <BootstrapGate>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </BootstrapGate>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
