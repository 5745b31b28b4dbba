import { type Payout, type Proceeds, proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import { type PayoutAmounts, previewPayout } from '@gareichi/core/payouts/payoutAmount';
import { getPayoutBlocker, PROCEEDS_POLL_INTERVAL_MS } from '@gareichi/core/payouts/payoutWindow';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryFallback } from '../../components/feedback/QueryView';
import { Skeleton } from '../../components/feedback/Skeleton';
import type { FieldHandle } from '../../components/form/FieldFrame';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Column } from '../../components/layout/Stack';
import { useApiCache } from '../../hooks/useApiCache';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { createStyles } from '../../theme/createStyles';
import { BalanceCard } from './BalanceCard';
import { HistoryRow } from './HistoryRow';
import { PayoutConfirmSheet } from './PayoutConfirmSheet';
import { PayoutForm } from './PayoutForm';
import { PayoutReceipt } from './PayoutReceipt';
import { useServerNow } from './useServerNow';
import { WeekendNotice } from './WeekendNotice';

export function ProceedsScreen(): ReactElement {
  const { t } = useTranslation('proceeds');
  const styles = useStyles();
  // A response that is never fresh is refetched on each return to the screen or the foreground.
  const query = useApiQuery(
    proceedsRoutes.getProceeds,
    {},
    { staleTimeMs: 0, pollIntervalMs: PROCEEDS_POLL_INTERVAL_MS },
  );
  const serverNow = useServerNow(query);
  const [receipt, setReceipt] = useState<Payout>();

  if (receipt) {
    return <PayoutReceipt payout={receipt} onClose={() => setReceipt(undefined)} />;
  }
  if (query.data && serverNow) {
    return (
      <ProceedsOverview proceeds={query.data} serverNow={serverNow} onRequested={setReceipt} />
    );
  }
  return (
    <Screen title={t('title')} body="scroll">
      <QueryFallback
        query={query}
        skeleton={
          <Column gap="field" style={styles.header}>
            <Skeleton height={144} radius="card" />
            <Skeleton height={52} radius="field" />
            <Skeleton height={108} radius="card" />
          </Column>
        }
      />
    </Screen>
  );
}

interface ProceedsOverviewProps {
  proceeds: Proceeds;
  serverNow: Date;
  onRequested: (payout: Payout) => void;
}

function ProceedsOverview({
  proceeds,
  serverNow,
  onRequested,
}: ProceedsOverviewProps): ReactElement {
  const { t } = useTranslation('proceeds');
  const styles = useStyles();
  const cache = useApiCache();
  const history = useApiInfiniteQuery(proceedsRoutes.listHistory, {}, { staleTimeMs: 0 });
  const amountFieldRef = useRef<FieldHandle>(null);
  const [amountText, setAmountText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // A copy, so that Confirm can be retried after a lost reply although the balance has dropped.
  const [amountsToConfirm, setAmountsToConfirm] = useState<PayoutAmounts>();
  const [isConfirming, setIsConfirming] = useState(false);
  const { amounts, error } = previewPayout(amountText, proceeds.balance, useLanguage());
  const blocker = getPayoutBlocker(serverNow, useIsOnline());

  // Only the balance is polled. A change of it means that the history has a new row.
  useEffect(() => {
    void cache.invalidateRoutes([proceedsRoutes.listHistory]);
  }, [cache, proceeds.balance]);

  function submitAmount(): void {
    setHasSubmitted(true);
    if (amounts) {
      setAmountsToConfirm(amounts);
      setIsConfirming(true);
    } else {
      amountFieldRef.current?.focus();
    }
  }

  return (
    <Screen
      title={t('title')}
      body="fixed"
      footer={
        <Button
          label={t(blocker ? `blocker.${blocker}` : 'request.submit')}
          disabled={blocker !== null || proceeds.bankAccount === null}
          onPress={submitAmount}
        />
      }
    >
      <PagedList
        query={history}
        getItemKey={entry => entry.id}
        getItemType={entry => entry.kind}
        renderItem={entry => <HistoryRow entry={entry} />}
        hasDividers
        onRefresh={() =>
          cache.invalidateRoutes([proceedsRoutes.getProceeds, proceedsRoutes.listHistory])
        }
        header={
          <Column gap="field" style={styles.header}>
            <BalanceCard proceeds={proceeds} />
            <WeekendNotice serverNow={serverNow} />
            <PayoutForm
              proceeds={proceeds}
              amountText={amountText}
              onChangeAmountText={setAmountText}
              amounts={amounts}
              error={amountText !== '' || hasSubmitted ? error : undefined}
              amountFieldRef={amountFieldRef}
            />
            <AppText role="heading" variant="section">
              {t('history.title')}
            </AppText>
          </Column>
        }
        empty={
          <EmptyState icon={Wallet} title={t('history.empty')} hint={t('history.emptyHint')} />
        }
      />
      {amountsToConfirm && (
        <PayoutConfirmSheet
          isOpen={isConfirming}
          amounts={amountsToConfirm}
          proceeds={proceeds}
          serverNow={serverNow}
          onRequested={onRequested}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { padding: spacing.gutter, paddingBottom: 0 },
}));
