import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFlagEvents } from '../hooks/queries/useFlags';
import { PasswordRecoveryScreen } from '../screens/account/PasswordRecoveryScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { LiveSessionScreen } from '../screens/teacher/LiveSessionScreen';
import { slideUpOptions, stackOptions } from './navigatorOptions';
import type { AccountRoutes, TeacherRoutes } from './routes';
import { TeacherTabs } from './TeacherTabs';
import { useLiveSessionContinuity } from './useLiveSessionContinuity';

const Stack = createNativeStackNavigator<TeacherRoutes & AccountRoutes>();

export function TeacherStack() {
  useFlagEvents();
  useLiveSessionContinuity();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="TeacherTabs" component={TeacherTabs} />
      <Stack.Screen
        name="LiveSession"
        component={LiveSessionScreen}
        options={slideUpOptions}
      />
      <Stack.Screen
        name="PasswordRecovery"
        component={PasswordRecoveryScreen}
      />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
