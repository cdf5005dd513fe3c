import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { DayFilter } from '../domain/types';

export type TabParamList = {
  Checkout: undefined;
  History: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Events: undefined;
  ArchivedEvents: undefined;
  AppSettings: undefined;
  /** `eventId` is `null` for a new event. */
  EventForm: { eventId: string | null };

  // The remaining screens show the open event.
  EventTabs: NavigatorScreenParams<TabParamList> | undefined;
  Sellers: undefined;
  AddSellers: undefined;
  QuickItems: undefined;
  Payment: undefined;
  SaleDetail: { saleId: string };
  SaleEdit: { saleId: string };
  SellerRevenue: { day: DayFilter };
  Statement: { sellerId: string; day: DayFilter };
  ItemSales: { sellerId: string; description: string; day: DayFilter };
  EndOfDay: { day: DayFilter };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export const useAppNavigation = useNavigation<NativeStackNavigationProp<StackParamList>>;
