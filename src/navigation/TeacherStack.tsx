import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PasswordRecoveryScreen } from '../screens/account/PasswordRecoveryScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { stackOptions } from './navigatorOptions';
import type { AccountRoutes, TeacherRoutes } from './routes';
import { TeacherTabs } from './TeacherTabs';

const Stack = createNativeStackNavigator<TeacherRoutes & AccountRoutes>();

export function TeacherStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="TeacherTabs" component={TeacherTabs} />
      <Stack.Screen
        name="PasswordRecovery"
        component={PasswordRecoveryScreen}
      />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
