import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import { AddressFormScreen } from '../screens/addresses/AddressFormScreen';
import { AddressesScreen } from '../screens/addresses/AddressesScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { BlockedMembersScreen } from '../screens/blocks/BlockedMembersScreen';
import { CommentsScreen } from '../screens/listingDetail/CommentsScreen';
import { ListingDetailScreen } from '../screens/listingDetail/ListingDetailScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { SellerScreen } from '../screens/seller/SellerScreen';
import { BankAccountScreen } from '../screens/proceeds/BankAccountScreen';
import { PendingSalesScreen } from '../screens/proceeds/PendingSalesScreen';
import { ProceedsScreen } from '../screens/proceeds/ProceedsScreen';
import { CompleteProfileScreen } from '../screens/profile/CompleteProfileScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { EmailScreen } from '../screens/settings/EmailScreen';
import { PasswordChangeScreen } from '../screens/settings/PasswordChangeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { InAppBrowserScreen } from '../screens/inAppBrowser/InAppBrowserScreen';
import { PaymentCodeScreen } from '../screens/orders/PaymentCodeScreen';
import { RefundAccountScreen } from '../screens/orders/RefundAccountScreen';
import { TransactionRoomScreen } from '../screens/orders/TransactionRoomScreen';
import { PurchaseScreen } from '../screens/purchase/PurchaseScreen';
import { SellScreen } from '../screens/sell/SellScreen';
import { useTheme } from '../theme/theme';
import { renderMemberLayout } from './memberLayout';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  const { ui } = useServices();
  const { colors, statusBarStyle } = useTheme();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.page },
        // iOS asks the stack's top screen for the style, and ignores <StatusBar> outside a Modal.
        statusBarStyle,
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Group screenOptions={ui.pushedScreenOptions}>
        {/* Browsing */}
        <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
        <Stack.Screen name="Comments" component={CommentsScreen} />
        <Stack.Screen name="Seller" component={SellerScreen} />
        <Stack.Screen name="Report" component={ReportScreen} layout={renderMemberLayout} />

        {/* Selling */}
        <Stack.Screen
          name="Sell"
          component={SellScreen}
          layout={renderMemberLayout}
          options={{ animation: 'slide_from_bottom' }}
        />

        {/* Buying */}
        <Stack.Screen name="Purchase" component={PurchaseScreen} layout={renderMemberLayout} />
        <Stack.Screen
          name="PaymentCode"
          component={PaymentCodeScreen}
          layout={renderMemberLayout}
        />
        <Stack.Screen
          name="TransactionRoom"
          component={TransactionRoomScreen}
          layout={renderMemberLayout}
        />
        <Stack.Screen
          name="RefundAccount"
          component={RefundAccountScreen}
          layout={renderMemberLayout}
        />

        {/* Proceeds */}
        <Stack.Screen name="Proceeds" component={ProceedsScreen} layout={renderMemberLayout} />
        <Stack.Screen
          name="PendingSales"
          component={PendingSalesScreen}
          layout={renderMemberLayout}
        />
        <Stack.Screen
          name="BankAccount"
          component={BankAccountScreen}
          layout={renderMemberLayout}
        />

        {/* Account */}
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        <Stack.Screen
          name="CompleteProfile"
          component={CompleteProfileScreen}
          layout={renderMemberLayout}
        />
        <Stack.Screen name="Profile" component={ProfileScreen} layout={renderMemberLayout} />
        <Stack.Screen name="Addresses" component={AddressesScreen} layout={renderMemberLayout} />
        <Stack.Screen
          name="AddressForm"
          component={AddressFormScreen}
          layout={renderMemberLayout}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="DeleteAccount"
          component={DeleteAccountScreen}
          layout={renderMemberLayout}
        />
        <Stack.Screen name="Email" component={EmailScreen} layout={renderMemberLayout} />
        <Stack.Screen
          name="PasswordChange"
          component={PasswordChangeScreen}
          layout={renderMemberLayout}
        />
        <Stack.Screen
          name="BlockedMembers"
          component={BlockedMembersScreen}
          layout={renderMemberLayout}
        />

        {/* Shared */}
        <Stack.Screen name="InAppBrowser" component={InAppBrowserScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
