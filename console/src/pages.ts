import { Landmark, Scale, Wallet } from 'lucide-react';
import type { ConsolePage } from './layout/consolePage';
import { BatchPage } from './pages/payouts/BatchPage';
import { PayoutsPage } from './pages/payouts/PayoutsPage';
import { ReconciliationPage } from './pages/payouts/ReconciliationPage';
import { BankAccountPage } from './pages/proceeds/BankAccountPage';
import { ProceedsPage } from './pages/proceeds/ProceedsPage';

/** Every page behind sign-in, in the order of the navigation. */
// prettier-ignore
export const PAGES: ConsolePage[] = [
  // Staff
  { path: '/staff/payouts', section: 'staff', Component: PayoutsPage, link: { ja: '振込バッチ', en: 'Payout batch', icon: Landmark } },
  { path: '/staff/payouts/:batchId', section: 'staff', Component: BatchPage },
  { path: '/staff/reconciliation', section: 'staff', Component: ReconciliationPage, link: { ja: '残高照合', en: 'Reconciliation', icon: Scale } },

  // Traders
  { path: '/trader/proceeds', section: 'trader', Component: ProceedsPage, link: { ja: '売上金', en: 'Proceeds', icon: Wallet } },
  { path: '/trader/proceeds/bank-account', section: 'trader', Component: BankAccountPage },

  // Everyone
];
