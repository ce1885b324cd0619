import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { getUnreadCount } from '../../domain/messaging/thread';
import { INBOX_PAGE_SIZE } from '../../domain/queries/messageQueries';
import TabBar from '../components/shell/TabBar';
import { useProfile } from '../contexts/ProfileContext';
import MyProfileScreen from '../screens/account/MyProfileScreen';
import MessagesScreen from '../screens/messages/MessagesScreen';
import AdvisorScreen from '../screens/seeker/AdvisorScreen';
import SearchScreen from '../screens/seeker/SearchScreen';
import ShortlistScreen from '../screens/seeker/ShortlistScreen';
import { useInboxQuery } from '../store/api/messageApi';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const drawTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export default function Tabs(): ReactElement {
  const userId = useProfile().id;
  const { data: threads = [] } = useInboxQuery({ userId, limit: INBOX_PAGE_SIZE });
  const unreadCount = threads.reduce((sum, thread) => sum + getUnreadCount(thread, userId), 0);
  return (
    <Tab.Navigator
      tabBar={drawTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={SearchScreen} />
      <Tab.Screen name="Shortlist" component={ShortlistScreen} />
      <Tab.Screen name="Advisor" component={AdvisorScreen} />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ tabBarBadge: unreadCount }}
      />
      <Tab.Screen name="Profile" component={MyProfileScreen} />
    </Tab.Navigator>
  );
}
