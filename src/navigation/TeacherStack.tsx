import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFlagEvents } from '../hooks/queries/useFlags';
import { PasswordRecoveryScreen } from '../screens/account/PasswordRecoveryScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { AssessmentEditorScreen } from '../screens/teacher/AssessmentEditorScreen';
import { ClassAnalyticsScreen } from '../screens/teacher/ClassAnalyticsScreen';
import { ClassCodeScreen } from '../screens/teacher/ClassCodeScreen';
import { ClassEditorScreen } from '../screens/teacher/ClassEditorScreen';
import { HeatMapScreen } from '../screens/teacher/HeatMapScreen';
import { LiveSessionScreen } from '../screens/teacher/LiveSessionScreen';
import { OrgDetailScreen } from '../screens/teacher/OrgDetailScreen';
import { OrgsScreen } from '../screens/teacher/OrgsScreen';
import { QuestionEditorScreen } from '../screens/teacher/QuestionEditorScreen';
import { SessionResultsScreen } from '../screens/teacher/SessionResultsScreen';
import { SharedAssessmentScreen } from '../screens/teacher/SharedAssessmentScreen';
import { StandardDetailScreen } from '../screens/teacher/StandardDetailScreen';
import { StandardsScreen } from '../screens/teacher/StandardsScreen';
import { StudentProfileScreen } from '../screens/teacher/StudentProfileScreen';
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
        name="AssessmentEditor"
        component={AssessmentEditorScreen}
      />
      <Stack.Screen name="QuestionEditor" component={QuestionEditorScreen} />
      <Stack.Screen name="Standards" component={StandardsScreen} />
      <Stack.Screen name="ClassEditor" component={ClassEditorScreen} />
      <Stack.Screen
        name="ClassCode"
        component={ClassCodeScreen}
        options={slideUpOptions}
      />
      <Stack.Screen name="Orgs" component={OrgsScreen} />
      <Stack.Screen name="OrgDetail" component={OrgDetailScreen} />
      <Stack.Screen
        name="SharedAssessment"
        component={SharedAssessmentScreen}
      />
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
      <Stack.Screen name="SessionResults" component={SessionResultsScreen} />
      <Stack.Screen name="ClassAnalytics" component={ClassAnalyticsScreen} />
      <Stack.Screen name="HeatMap" component={HeatMapScreen} />
      <Stack.Screen name="StandardDetail" component={StandardDetailScreen} />
      <Stack.Screen name="StudentProfile" component={StudentProfileScreen} />
    </Stack.Navigator>
  );
}
