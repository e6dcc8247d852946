import type { PropsWithChildren } from 'react';
import { useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useServices } from '../hooks/contexts';
import { usePreferencesStore } from '../store/preferencesStore';
import { darkTheme, lightTheme, ThemeContext } from '../theme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const systemScheme = useColorScheme();
  const themeMode = usePreferencesStore(state => state.themeMode);
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';

  useEffect(() => services.setColorScheme(themeMode), [services, themeMode]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
