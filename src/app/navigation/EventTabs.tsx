import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CheckoutScreen } from '../../screens/checkout/CheckoutScreen';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import type { TabParamList } from '../../screens/routes';
import { EventSettingsScreen } from '../../screens/settings/EventSettingsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function EventTabs() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Checkout" component={CheckoutScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Reports" component={ReportsScreen} />
      <Tabs.Screen name="Settings" component={EventSettingsScreen} />
    </Tabs.Navigator>
  );
}
