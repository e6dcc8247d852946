import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { stackOptions } from './navigatorOptions';
import type { AccountRoutes, StudentRoutes } from './routes';
import { StudentTabs } from './StudentTabs';

const Stack = createNativeStackNavigator<StudentRoutes & AccountRoutes>();

export function StudentStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="StudentTabs" component={StudentTabs} />
    </Stack.Navigator>
  );
}
