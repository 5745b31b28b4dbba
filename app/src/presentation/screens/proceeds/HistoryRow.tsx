import type { HistoryEntry } from '@gareichi/core/api/proceedsRoutes';
import { formatJapanDate } from '@gareichi/core/calendar/formatDate';
import { toJapanDate } from '@gareichi/core/calendar/japanTime';
import {
  describeHistoryEntry,
  formatBalanceChange,
  getPayoutDisplayStatus,
  PAYOUT_DISPLAY_STATUS_LABELS,
  type PayoutDisplayStatus,
} from '@gareichi/core/payouts/describeHistory';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { useLanguage } from '../../hooks/useLanguage';
import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { LEDGER_THUMBNAIL_SIZE, LedgerRow, SaleRow } from './LedgerRow';

const STATUS_TONES: Record<PayoutDisplayStatus, Tone> = {
  requested: 'info',
  processing: 'info',
  held: 'warning',
  paid: 'success',
  failed: 'danger',
};

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const language = useLanguage();
  const styles = useStyles();
  const rowProps = {
    ...describeHistoryEntry(entry, language),
    amount: formatBalanceChange(entry.amount),
    amountColor: entry.amount > 0 ? 'success' : 'text',
    date: formatJapanDate(toJapanDate(new Date(entry.createdAt)), language),
  } as const;

  if (entry.kind === 'sale') {
    return <SaleRow {...rowProps} sale={entry.sale} />;
  }
  const isPayout = entry.kind === 'payout';
  const status = getPayoutDisplayStatus(entry.payout);
  const statusLabel = PAYOUT_DISPLAY_STATUS_LABELS[status][language];
  return (
    <LedgerRow
      {...rowProps}
      thumbnail={
        <View style={styles.iconFrame}>
          <Icon icon={isPayout ? Landmark : Undo2} color="label" />
        </View>
      }
      status={isPayout ? { label: statusLabel, tone: STATUS_TONES[status] } : undefined}
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  iconFrame: {
    width: LEDGER_THUMBNAIL_SIZE,
    height: LEDGER_THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.photo,
    backgroundColor: colors.tint,
  },
}));
