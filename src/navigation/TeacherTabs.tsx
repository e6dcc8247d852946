import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Users from 'lucide-react-native/icons/users';
import Library from 'lucide-react-native/icons/library';
import Share2 from 'lucide-react-native/icons/share-2';
import CircleUser from 'lucide-react-native/icons/circle-user';
import { useTranslation } from 'react-i18next';
import { TeacherHomeScreen } from '../screens/teacher/TeacherHomeScreen';
import { LibraryScreen } from '../screens/teacher/LibraryScreen';
import { SharedLibraryScreen } from '../screens/teacher/SharedLibraryScreen';
import { AccountScreen } from '../screens/account/AccountScreen';
import { createTabOptions, renderTabBar } from './navigatorOptions';
import type { TeacherTabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TeacherTabRoutes>();

export function TeacherTabs() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        name="TeacherHome"
        component={TeacherHomeScreen}
        options={createTabOptions(t('tabs.classes'), Users)}
      />
      <Tabs.Screen
        name="Library"
        component={LibraryScreen}
        options={createTabOptions(t('tabs.library'), Library)}
      />
      <Tabs.Screen
        name="SharedLibrary"
        component={SharedLibraryScreen}
        options={createTabOptions(t('tabs.shared'), Share2)}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions(t('tabs.account'), CircleUser)}
      />
    </Tabs.Navigator>
  );
}
