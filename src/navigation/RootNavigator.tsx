import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { RootSheetSlot } from '../components/Sheet/SheetSlot';
import { useCurrentUser } from '../hooks/contexts';
import { useCurrentUserSync } from '../hooks/queries/useAccount';
import { useClassSync } from '../hooks/queries/useClasses';
import { useLiveSessionSync } from '../hooks/queries/useLiveSessions';
import { DraftsProvider } from '../providers/DraftsProvider';
import { SignedInProvider } from '../providers/SignedInProvider';
import { SignedOutProvider } from '../providers/SignedOutProvider';
import { useAuthStore } from '../store/authStore';
import { useTheme } from '../theme';
import { AuthStack } from './AuthStack';
import { StudentStack } from './StudentStack';
import { TeacherStack } from './TeacherStack';

function ThemedNavigationContainer({ children }: PropsWithChildren) {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer theme={theme}>
      <RootSheetSlot>{children}</RootSheetSlot>
    </NavigationContainer>
  );
}

function SignedInStack() {
  useCurrentUserSync();
  useClassSync();
  useLiveSessionSync();
  return useCurrentUser().role === 'teacher' ? (
    <DraftsProvider>
      <TeacherStack />
    </DraftsProvider>
  ) : (
    <StudentStack />
  );
}

export function RootNavigator() {
  const session = useAuthStore(state => state.session);
  if (!session) {
    return (
      <SignedOutProvider>
        <ThemedNavigationContainer>
          <AuthStack />
        </ThemedNavigationContainer>
      </SignedOutProvider>
    );
  }
  return (
    <SignedInProvider key={session.token} session={session}>
      <ThemedNavigationContainer>
        <SignedInStack />
      </ThemedNavigationContainer>
    </SignedInProvider>
  );
}
