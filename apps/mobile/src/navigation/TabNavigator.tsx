import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "../components/ui";
import { useInboxQuery } from "../features/chat/queries";
import { ChatListScreen } from "../features/chat/screens/ChatListScreen";
import { DiscoverScreen } from "../features/discover/screens/DiscoverScreen";
import { FeedScreen } from "../features/feed/screens/FeedScreen";
import { ProfileScreen } from "../features/profile/screens/ProfileScreen";
import { WorkspaceScreen } from "../features/workspace/screens/WorkspaceScreen";
import { typography } from "../styles/theme";
import { useTheme } from "../styles/ThemeProvider";
import type { TabParams } from "./types";

const TAB_BAR_HEIGHT = 58;

interface TabDefinition {
  name: keyof TabParams;
  path: Lowercase<keyof TabParams>;
  component: ComponentType;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: TabDefinition[] = [
  {
    name: "Feed",
    path: "feed",
    component: FeedScreen,
    icon: "home-variant-outline",
    activeIcon: "home-variant"
  },
  {
    name: "Chats",
    path: "chats",
    component: ChatListScreen,
    icon: "message-text-outline",
    activeIcon: "message-text"
  },
  {
    name: "Discover",
    path: "discover",
    component: DiscoverScreen,
    icon: "compass-outline",
    activeIcon: "compass"
  },
  {
    name: "Workspace",
    path: "workspace",
    component: WorkspaceScreen,
    icon: "briefcase-outline",
    activeIcon: "briefcase"
  },
  {
    name: "Profile",
    path: "profile",
    component: ProfileScreen,
    icon: "account-circle-outline",
    activeIcon: "account-circle"
  }
];

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useInboxQuery().data?.unreadConversationCount ?? 0;
  const unreadOptions = unreadCount > 0 && {
    tabBarBadge: unreadCount,
    tabBarAccessibilityLabel: t("chat.unreadTab", { count: unreadCount })
  };
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: { ...typography.tabLabel, fontFamily: "System" },
        tabBarBadgeStyle: {
          backgroundColor: colors.primary,
          color: colors.onPrimary,
          ...typography.tabLabel,
          lineHeight: 18,
          end: -10,
          fontFamily: "System"
        },
        // The bar has a fixed height, and a fifth of the width for each label.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 }
      }}
    >
      {TABS.map(({ name, path, component, icon, activeIcon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            ...(name === "Chats" && unreadOptions),
            tabBarLabel: t(`common.tabs.${path}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? activeIcon : icon}
                color={focused ? "primary" : "textSecondary"}
              />
            )
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
