import type { ReportTarget } from '@gareichi/core/api/reportRoutes';
import type { SearchQuery } from '@gareichi/core/api/searchRoutes';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

interface SearchParams extends SearchQuery {
  /** Shows this saved search instead of the query. */
  savedSearchId?: string;
  /** Runs once, when the screen comes into view. */
  initialAction?: 'focusInput' | 'openFilters';
}

export type TabParamList = {
  Home: undefined;
  Search: SearchParams | undefined;
  Notifications: undefined;
  MyPage: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  ListingDetail: { listingId: string };
  Comments: { listingId: string };
  Seller: { userId: string };
  Report: ReportTarget;

  Sell: { draftId?: string; editListingId?: string; copyListingId?: string } | undefined;

  Purchase: { listingId: string };
  PaymentCode: { orderId: string };
  TransactionRoom: { orderId: string; tab?: 'status' | 'messages' };
  RefundAccount: { orderId: string };

  Proceeds: undefined;
  PendingSales: undefined;
  BankAccount: undefined;

  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email?: string } | undefined;
  CompleteProfile: undefined;
  Profile: undefined;
  Settings: undefined;
  /** With `codeSentTo`, the screen starts at code entry for that address. */
  Email: { codeSentTo?: string } | undefined;
  PasswordChange: undefined;
  BlockedMembers: undefined;
  DeleteAccount: undefined;

  Addresses: undefined;
  AddressForm: { addressId?: string } | undefined;

  /** The screen closes when it reaches a page whose URL starts with `returnUrl`. */
  InAppBrowser: { url: string; title: string; returnUrl?: string };
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;
