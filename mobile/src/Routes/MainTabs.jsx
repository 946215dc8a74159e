import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { OrderStatus } from "@sambang/domain/orderStatus";
import { useAccount, useRecordCount } from "../Hooks/useAccount.js";
import { CustomersScreen } from "../Screens/customers/CustomersScreen.jsx";
import { HomeScreen } from "../Screens/home/HomeScreen.jsx";
import { NewsScreen } from "../Screens/news/NewsScreen.jsx";
import { useRecentNews } from "../Screens/news/useRecentNews.js";
import { OrdersScreen } from "../Screens/orders/OrdersScreen.jsx";
import { SettingsScreen } from "../Screens/settings/SettingsScreen.jsx";
import { TabBar } from "./TabBar.jsx";

const Tab = createBottomTabNavigator();

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

export const MainTabs = () => {
    const { orderStore } = useAccount();
    const rejectedCount = useRecordCount(
        orderStore,
        order => order.status === OrderStatus.REJECTED,
    );
    const unreadCount = useRecentNews().filter(item => item.isUnread).length;

    return (
        <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
            <Tab.Screen
                name="Home"
                component={HomeScreen}
                options={{ icon: "home-variant-outline", selectedIcon: "home-variant" }}
            />
            <Tab.Screen
                name="Customers"
                component={CustomersScreen}
                options={{ icon: "storefront-outline", selectedIcon: "storefront" }}
            />
            <Tab.Screen
                name="Orders"
                component={OrdersScreen}
                options={{
                    icon: "clipboard-text-outline",
                    selectedIcon: "clipboard-text",
                    badgeCount: rejectedCount,
                    badgeDescription: "rejected",
                }}
            />
            <Tab.Screen
                name="News"
                component={NewsScreen}
                options={{
                    icon: "newspaper-variant-outline",
                    selectedIcon: "newspaper-variant",
                    badgeCount: unreadCount,
                    badgeDescription: "unread",
                }}
            />
            <Tab.Screen
                name="Settings"
                component={SettingsScreen}
                options={{ icon: "cog-outline", selectedIcon: "cog" }}
            />
        </Tab.Navigator>
    );
};
