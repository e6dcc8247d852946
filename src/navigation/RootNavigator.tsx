import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { PortalHost } from '../components/Portal/PortalHost';
import { SheetSlotProvider } from '../components/Sheet/SheetSlot';
import { ToastHost } from '../components/ToastHost';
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

/** Sheets render here, so every provider that they use must be above it. */
function NavigationRoot({ children }: PropsWithChildren) {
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
      <PortalHost>
        <SheetSlotProvider>{children}</SheetSlotProvider>
        <ToastHost />
      </PortalHost>
    </NavigationContainer>
  );
}

function SignedInNavigator() {
  useCurrentUserSync();
  useClassSync();
  useLiveSessionSync();
  return useCurrentUser().role === 'teacher' ? (
    <DraftsProvider>
      <NavigationRoot>
        <TeacherStack />
      </NavigationRoot>
    </DraftsProvider>
  ) : (
    <NavigationRoot>
      <StudentStack />
    </NavigationRoot>
  );
}

export function RootNavigator() {
  const session = useAuthStore(state => state.session);
  if (!session) {
    return (
      <SignedOutProvider>
        <NavigationRoot>
          <AuthStack />
        </NavigationRoot>
      </SignedOutProvider>
    );
  }
  return (
    <SignedInProvider key={session.token} session={session}>
      <SignedInNavigator />
    </SignedInProvider>
  );
}
