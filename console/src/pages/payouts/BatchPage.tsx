import { type PayoutBatch, payoutBatchRoutes } from '@gareichi/core/api/payoutBatchRoutes';
import { formatJapanDate } from '@gareichi/core/calendar/formatDate';
import { PAYOUT_STATUS_LABELS } from '@gareichi/core/payouts/payoutOptions';
import { Alert, Button, Text, TextInput } from '@mantine/core';
import { useDebouncedState, useDisclosure } from '@mantine/hooks';
import { Download, Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { api } from '../../api/client';
import { saveFile } from '../../api/files';
import { DetailList } from '../../components/DetailList';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { QueryView } from '../../components/feedback/QueryView';
import { ReasonButton } from '../../components/feedback/ReasonButton';
import { showSuccessToast } from '../../components/feedback/toasts';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiInfiniteQuery, useApiQuery } from '../../hooks/useApiQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { PayoutTable } from './PayoutTable';
import { useFormatTotals } from './useFormatTotals';

const SEARCH_DEBOUNCE_MS = 300;
const BATCHED_STATUSES = ['processing', 'paid', 'failed'] as const;

function FileSection({ batch }: { batch: PayoutBatch }): ReactNode {
  const { t } = useTranslation('payouts');
  const formatTotals = useFormatTotals();
  const { id, fileRevision } = batch;
  const download = useApiMutation(payoutBatchRoutes.downloadBatchFile, {
    onSuccess: bytes => saveFile(bytes, batch.fileName),
  });
  const isUnconfirmed = batch.confirmedAt === null;

  return (
    <Section
      title={t('file.title')}
      description={t('file.description')}
      actions={
        <>
          {batch.processing.payoutCount > 0 && (
            <ReasonButton
              label={t('reissue.label')}
              description={t('reissue.description')}
              successMessage={t('reissue.done')}
              isDestructive
              onConfirm={reason =>
                api.call(payoutBatchRoutes.reissueBatchFile, {
                  params: { id },
                  body: { fileRevision, reason },
                })
              }
            />
          )}
          <Button
            variant={isUnconfirmed ? 'filled' : 'light'}
            leftSection={<Download size={16} aria-hidden />}
            loading={download.isPending}
            onClick={() => download.mutate({ params: { id }, query: { fileRevision } })}
          >
            {t('file.download')}
          </Button>
        </>
      }
    >
      <DetailList
        details={[
          { label: t('columns.file'), value: batch.fileName },
          { label: t('columns.totals'), value: formatTotals(batch) },
        ]}
      />
      {fileRevision > 1 && <Alert>{t('file.revision', { revision: fileRevision })}</Alert>}
      {isUnconfirmed && batch.processing.payoutCount < batch.payoutCount && (
        <Alert color="yellow">{t('file.containsFailed')}</Alert>
      )}
    </Section>
  );
}

function ResultsSection({ batch }: { batch: PayoutBatch }): ReactNode {
  const { t } = useTranslation('payouts');
  const language = useLanguage();
  const formatTotals = useFormatTotals();
  const [isConfirming, dialog] = useDisclosure();
  const { id, fileRevision } = batch;
  const confirmBatch = useApiMutation(payoutBatchRoutes.confirmBatch, {
    onSuccess() {
      showSuccessToast(t('results.done'));
      dialog.close();
    },
  });

  return (
    <Section
      title={t('results.title')}
      description={t(batch.confirmedAt ? 'results.confirmed' : 'results.description')}
      actions={!batch.confirmedAt && <Button onClick={dialog.open}>{t('results.submit')}</Button>}
    >
      <DetailList
        details={BATCHED_STATUSES.map(status => ({
          label: PAYOUT_STATUS_LABELS[status][language],
          value: formatTotals(batch[status]),
        }))}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('results.submit')}
          confirmLabel={t('results.submit')}
          isPending={confirmBatch.isPending}
          onConfirm={() => confirmBatch.mutate({ params: { id }, body: { fileRevision } })}
          onClose={dialog.close}
        >
          <Text>{t('results.confirm', { totals: formatTotals(batch.processing) })}</Text>
        </ConfirmDialog>
      )}
    </Section>
  );
}

function BatchPayouts({ batchId }: { batchId: string }): ReactNode {
  const { t } = useTranslation('payouts');
  const [searchText, setSearchText] = useDebouncedState('', SEARCH_DEBOUNCE_MS);
  const query = useApiInfiniteQuery(payoutBatchRoutes.listBatchPayouts, {
    params: { id: batchId },
    query: { q: searchText },
  });
  return (
    <>
      <TextInput
        type="search"
        label={t('batch.search')}
        leftSection={<Search size={16} aria-hidden />}
        maw={400}
        onChange={event => setSearchText(event.currentTarget.value)}
      />
      <PayoutTable label={t('batch.payouts')} query={query} />
    </>
  );
}

export function BatchPage(): ReactNode {
  const { t } = useTranslation('payouts');
  const language = useLanguage();
  const { batchId = '' } = useParams();
  const query = useApiQuery(payoutBatchRoutes.getBatch, { params: { id: batchId } });
  const title = query.data
    ? t('batch.title', { date: formatJapanDate(query.data.transferDate, language) })
    : t('title');

  return (
    <Page title={title} backTo="/staff/payouts">
      <QueryView query={query}>
        {batch => (
          <>
            <FileSection batch={batch} />
            <ResultsSection batch={batch} />
            <BatchPayouts batchId={batch.id} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
