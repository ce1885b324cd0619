import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import TabBar from '../components/shell/TabBar';
import MyProfileScreen from '../screens/account/MyProfileScreen';
import SearchScreen from '../screens/seeker/SearchScreen';
import ShortlistScreen from '../screens/seeker/ShortlistScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const drawTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export default function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={drawTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={SearchScreen} />
      <Tab.Screen name="Shortlist" component={ShortlistScreen} />
      <Tab.Screen name="Profile" component={MyProfileScreen} />
    </Tab.Navigator>
  );
}
