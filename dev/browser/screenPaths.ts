import type { LinkConfig } from '../../app/src/presentation/navigation/linking';
import type { RootStackParamList } from '../../app/src/presentation/navigation/types';

/** Gives every screen a URL, so that it can be opened directly and survives a reload. */
export const BROWSER_LINK_CONFIG: LinkConfig = {
  path: 'app',
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: 'home',
        Search: 'search',
        Notifications: 'notifications',
        MyPage: 'my-page',
      },
    },
    ListingDetail: 'listings/:listingId',
    Comments: 'listings/:listingId/comments',
    Seller: 'sellers/:userId',
    Report: 'report/:targetType/:targetId',
    Sell: 'sell',
    Purchase: 'listings/:listingId/purchase',
    PaymentCode: 'orders/:orderId/payment-code',
    TransactionRoom: 'orders/:orderId',
    RefundAccount: 'orders/:orderId/refund-account',
    Proceeds: 'proceeds',
    PendingSales: 'proceeds/pending',
    BankAccount: 'bank-account',
    SignIn: 'sign-in',
    SignUp: 'sign-up',
    PasswordReset: 'password-reset',
    CompleteProfile: 'welcome',
    Profile: 'profile',
    Addresses: 'addresses',
    AddressForm: 'addresses/form',
    Settings: 'settings',
    Email: 'settings/email',
    PasswordChange: 'settings/password',
    BlockedMembers: 'settings/blocked-members',
    DeleteAccount: 'settings/delete-account',
    InAppBrowser: 'browser',
  } satisfies Record<keyof RootStackParamList, unknown>,
};
