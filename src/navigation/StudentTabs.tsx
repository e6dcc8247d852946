import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Target from 'lucide-react-native/icons/target';
import CircleUser from 'lucide-react-native/icons/circle-user';
import { useTranslation } from 'react-i18next';
import { StudentHomeScreen } from '../screens/student/StudentHomeScreen';
import { ProgressScreen } from '../screens/student/ProgressScreen';
import { GoalsScreen } from '../screens/student/GoalsScreen';
import { AccountScreen } from '../screens/account/AccountScreen';
import { createTabOptions, renderTabBar } from './navigatorOptions';
import type { StudentTabRoutes } from './routes';

const Tabs = createBottomTabNavigator<StudentTabRoutes>();

export function StudentTabs() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        name="StudentHome"
        component={StudentHomeScreen}
        options={createTabOptions(t('tabs.home'), House)}
      />
      <Tabs.Screen
        name="Progress"
        component={ProgressScreen}
        options={createTabOptions(t('tabs.progress'), ChartLine)}
      />
      <Tabs.Screen
        name="Goals"
        component={GoalsScreen}
        options={createTabOptions(t('tabs.goals'), Target)}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions(t('tabs.account'), CircleUser)}
      />
    </Tabs.Navigator>
  );
}
