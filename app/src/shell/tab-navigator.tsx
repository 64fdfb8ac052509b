import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Armchair from 'lucide-react-native/icons/armchair';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasUnseenActivity } from '../state/activity/use-has-unseen-activity';
import { useUnreadCounts } from '../state/chat/use-unread-counts';
import { ConversationListScreen } from '../features/chat/conversations/conversation-list-screen';
import { MyWheelScreen } from '../features/wheel/my-wheel/my-wheel-screen';
import { PeopleScreen } from '../features/people/matches/people-screen';
import { ProfileScreen } from '../features/account/profile/profile-screen';
import { RoomsScreen } from '../features/chat/rooms/rooms-screen';
import { formatBadgeCount } from '../ui/controls/count-badge';
import { Icon, type IconGlyph } from '../ui/controls/icon';
import { useColors } from '../ui/theme';
import { WheelGlyph } from '../ui/controls/wheel-glyph';
import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 58;
const DOT_SIZE = 9;

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(
  title: string,
  glyph: IconGlyph,
  unreadCount = 0,
): BottomTabNavigationOptions {
  const hasUnread = unreadCount > 0;
  return {
    title,
    tabBarAccessibilityLabel: hasUnread
      ? `${title}, ${unreadCount} unread`
      : title,
    tabBarBadge: hasUnread ? formatBadgeCount(unreadCount) : undefined,
    tabBarIcon: ({ focused }) => (
      <Icon glyph={glyph} size={24} color={focused ? 'shelf' : 'textMuted'} />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { messageCount, roomCount } = useUnreadCounts();
  const hasUnseenActivity = useHasUnseenActivity();
  const activityDotOptions: BottomTabNavigationOptions = {
    tabBarAccessibilityLabel: 'People, new activity',
    tabBarBadge: '',
    tabBarBadgeStyle: {
      top: 0,
      minWidth: DOT_SIZE,
      width: DOT_SIZE,
      height: DOT_SIZE,
      backgroundColor: colors.shelf,
    },
  };

  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.shelf,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        // The default on iOS. Scaled labels would not fit the bar on Android.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 11, lineHeight: 15, maxWidth: '120%' },
        tabBarBadgeStyle: {
          backgroundColor: colors.shelf,
          color: colors.background,
          fontSize: 11,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="MyWheel"
        component={MyWheelScreen}
        options={createTabOptions('My wheel', WheelGlyph)}
      />
      <Tab.Screen
        name="People"
        component={PeopleScreen}
        options={{
          ...createTabOptions('People', Users),
          ...(hasUnseenActivity && activityDotOptions),
        }}
      />
      <Tab.Screen
        name="Rooms"
        component={RoomsScreen}
        options={createTabOptions('Rooms', Armchair, roomCount)}
      />
      <Tab.Screen
        name="Messages"
        component={ConversationListScreen}
        options={createTabOptions('Messages', MessageCircle, messageCount)}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions('Profile', CircleUser)}
      />
    </Tab.Navigator>
  );
}
