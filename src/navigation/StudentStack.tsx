import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PasswordRecoveryScreen } from '../screens/account/PasswordRecoveryScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { AnswerScreen } from '../screens/student/AnswerScreen';
import { SessionReviewScreen } from '../screens/student/SessionReviewScreen';
import { slideUpOptions, stackOptions } from './navigatorOptions';
import type { AccountRoutes, StudentRoutes } from './routes';
import { StudentTabs } from './StudentTabs';

const Stack = createNativeStackNavigator<StudentRoutes & AccountRoutes>();

export function StudentStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="StudentTabs" component={StudentTabs} />
      <Stack.Screen
        name="Answer"
        component={AnswerScreen}
        options={slideUpOptions}
      />
      <Stack.Screen name="SessionReview" component={SessionReviewScreen} />
      <Stack.Screen
        name="PasswordRecovery"
        component={PasswordRecoveryScreen}
      />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
