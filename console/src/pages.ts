import {
  ArrowLeftRight,
  BadgeCheck,
  BookOpen,
  FileUp,
  Flag,
  Inbox,
  Landmark,
  Megaphone,
  Package,
  Scale,
  ScrollText,
  Settings,
  Store,
  Undo2,
  Users,
  Wallet,
} from 'lucide-react';
import type { ConsolePage } from './layout/consolePage';
import { AccountPage } from './pages/account/AccountPage';
import { DeleteAccountPage } from './pages/account/DeleteAccountPage';
import { ActionLogPage } from './pages/actionLog/ActionLogPage';
import { ApplicationPage } from './pages/application/ApplicationPage';
import { StaffApplicationPage } from './pages/application/StaffApplicationPage';
import { StaffApplicationsPage } from './pages/application/StaffApplicationsPage';
import { BannersPage } from './pages/banners/BannersPage';
import { ImportPage } from './pages/imports/ImportPage';
import { EditListingPage, NewListingPage } from './pages/listings/listingEditorPages';
import { ListingsPage } from './pages/listings/ListingsPage';
import { StaffListingPage } from './pages/listings/StaffListingPage';
import { StaffListingsPage } from './pages/listings/StaffListingsPage';
import { MembersPage } from './pages/members/MembersPage';
import { StaffOrdersPage, TraderOrdersPage } from './pages/orders/orderListPages';
import { RefundsPage } from './pages/orders/RefundsPage';
import { StaffOrderPage } from './pages/orders/StaffOrderPage';
import { TraderOrderPage } from './pages/orders/TraderOrderPage';
import { BatchPage } from './pages/payouts/BatchPage';
import { PayoutsPage } from './pages/payouts/PayoutsPage';
import { ReconciliationPage } from './pages/payouts/ReconciliationPage';
import { BankAccountPage } from './pages/proceeds/BankAccountPage';
import { ProceedsPage } from './pages/proceeds/ProceedsPage';
import { QueuesPage } from './pages/queues/QueuesPage';
import { ReportsPage } from './pages/reports/ReportsPage';
import { TermsPage } from './pages/terms/TermsPage';

/** Every page behind sign-in, in the order of the navigation. */
// prettier-ignore
export const PAGES: ConsolePage[] = [
  // Staff
  { path: '/staff/queues', section: 'staff', Component: QueuesPage, link: { ja: '対応待ち', en: 'Queues', icon: Inbox } },
  { path: '/staff/applications', section: 'staff', Component: StaffApplicationsPage, link: { ja: '業者登録の申請', en: 'Trader applications', icon: BadgeCheck } },
  { path: '/staff/applications/:id', section: 'staff', Component: StaffApplicationPage },
  { path: '/staff/orders', section: 'staff', Component: StaffOrdersPage, link: { ja: '取引', en: 'Orders', icon: ArrowLeftRight } },
  { path: '/staff/orders/:id', section: 'staff', Component: StaffOrderPage },
  { path: '/staff/refunds', section: 'staff', Component: RefundsPage, link: { ja: '返金', en: 'Refunds', icon: Undo2 } },
  { path: '/staff/payouts', section: 'staff', Component: PayoutsPage, link: { ja: '振込バッチ', en: 'Payout batch', icon: Landmark } },
  { path: '/staff/payouts/:batchId', section: 'staff', Component: BatchPage },
  { path: '/staff/reconciliation', section: 'staff', Component: ReconciliationPage, link: { ja: '残高照合', en: 'Reconciliation', icon: Scale } },
  { path: '/staff/reports', section: 'staff', Component: ReportsPage, link: { ja: '通報', en: 'Reports', icon: Flag } },
  { path: '/staff/listings', section: 'staff', Component: StaffListingsPage, link: { ja: '商品', en: 'Listings', icon: Package } },
  { path: '/staff/listings/:id', section: 'staff', Component: StaffListingPage },
  { path: '/staff/members', section: 'staff', Component: MembersPage, link: { ja: '会員', en: 'Members', icon: Users } },
  { path: '/staff/terms', section: 'staff', Component: TermsPage, link: { ja: '用語辞書', en: 'Dictionary', icon: BookOpen } },
  { path: '/staff/banners', section: 'staff', Component: BannersPage, link: { ja: 'バナー', en: 'Banners', icon: Megaphone } },
  { path: '/staff/actions', section: 'staff', Component: ActionLogPage, link: { ja: '操作ログ', en: 'Action log', icon: ScrollText } },

  // Traders
  { path: '/trader/listings', section: 'trader', Component: ListingsPage, link: { ja: '商品', en: 'Listings', icon: Package } },
  { path: '/trader/listings/new', section: 'trader', Component: NewListingPage },
  { path: '/trader/listings/:id', section: 'trader', Component: EditListingPage },
  { path: '/trader/import', section: 'trader', Component: ImportPage, link: { ja: '一括出品', en: 'Bulk import', icon: FileUp } },
  { path: '/trader/orders', section: 'trader', Component: TraderOrdersPage, link: { ja: '取引', en: 'Orders', icon: ArrowLeftRight } },
  { path: '/trader/orders/:id', section: 'trader', Component: TraderOrderPage },
  { path: '/trader/proceeds', section: 'trader', Component: ProceedsPage, link: { ja: '売上金', en: 'Proceeds', icon: Wallet } },
  { path: '/trader/proceeds/bank-account', section: 'trader', Component: BankAccountPage },

  // Everyone
  { path: '/application', section: 'account', Component: ApplicationPage, link: { ja: '業者登録', en: 'Trader registration', icon: Store } },
  { path: '/account', section: 'account', Component: AccountPage, link: { ja: 'アカウント設定', en: 'Account settings', icon: Settings } },
  { path: '/account/delete', section: 'account', Component: DeleteAccountPage },
];
