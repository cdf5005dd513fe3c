import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { AddSellersScreen } from '../../screens/addSellers/AddSellersScreen';
import { EndOfDayScreen } from '../../screens/endOfDay/EndOfDayScreen';
import { EventFormScreen } from '../../screens/eventForm/EventFormScreen';
import { ArchivedEventsScreen } from '../../screens/events/ArchivedEventsScreen';
import { EventsScreen } from '../../screens/events/EventsScreen';
import { ItemSalesScreen } from '../../screens/itemSales/ItemSalesScreen';
import { PaymentScreen } from '../../screens/payment/PaymentScreen';
import { QuickItemsScreen } from '../../screens/quickItems/QuickItemsScreen';
import type { StackParamList } from '../../screens/routes';
import { SaleDetailScreen } from '../../screens/saleDetail/SaleDetailScreen';
import { SaleEditScreen } from '../../screens/saleEdit/SaleEditScreen';
import { SellerRevenueScreen } from '../../screens/sellerRevenue/SellerRevenueScreen';
import { SellersScreen } from '../../screens/sellers/SellersScreen';
import { AppSettingsScreen } from '../../screens/settings/AppSettingsScreen';
import { StatementScreen } from '../../screens/statement/StatementScreen';
import { useAppStore } from '../../state/hooks';
import { selectHasCartInProgress } from '../../state/selectors/events';
import { useColors } from '../../theme/theme';
import { EventTabs } from './EventTabs';
import { OpenEventGate } from './OpenEventGate';
import { useKeepAwakeWhileSelling } from './useKeepAwakeWhileSelling';

const Stack = createNativeStackNavigator<StackParamList>();

const RESUMED_CHECKOUT_STATE = { routes: [{ name: 'Events' }, { name: 'EventTabs' }] };

export function RootNavigator() {
  const store = useAppStore();
  const { background } = useColors();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [hasCartInProgress] = useState(() => selectHasCartInProgress(store.getState()));
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  useKeepAwakeWhileSelling(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={hasCartInProgress ? RESUMED_CHECKOUT_STATE : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Events" component={EventsScreen} />
        <Stack.Screen name="ArchivedEvents" component={ArchivedEventsScreen} />
        <Stack.Screen name="AppSettings" component={AppSettingsScreen} />
        <Stack.Screen name="EventForm" component={EventFormScreen} />
        <Stack.Group screenLayout={({ children }) => <OpenEventGate>{children}</OpenEventGate>}>
          <Stack.Screen name="EventTabs" component={EventTabs} />
          <Stack.Screen name="Sellers" component={SellersScreen} />
          <Stack.Screen name="AddSellers" component={AddSellersScreen} />
          <Stack.Screen name="QuickItems" component={QuickItemsScreen} />
          <Stack.Screen
            name="Payment"
            component={PaymentScreen}
            // The sheet animates itself; a native transition would block the next sale's first tap.
            options={{ presentation: 'transparentModal', animation: 'none' }}
          />
          <Stack.Screen name="SaleDetail" component={SaleDetailScreen} />
          <Stack.Screen name="SaleEdit" component={SaleEditScreen} />
          <Stack.Screen name="SellerRevenue" component={SellerRevenueScreen} />
          <Stack.Screen name="Statement" component={StatementScreen} />
          <Stack.Screen name="ItemSales" component={ItemSalesScreen} />
          <Stack.Screen name="EndOfDay" component={EndOfDayScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
