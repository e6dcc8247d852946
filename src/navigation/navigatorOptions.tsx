import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import { FloatingTabBar } from './FloatingTabBar';

export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
};

/** A card, not a native modal: on iOS a modal would cover the toasts. */
export const slideUpOptions: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

export function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function createTabOptions(
  title: string,
  Icon: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
  };
}
