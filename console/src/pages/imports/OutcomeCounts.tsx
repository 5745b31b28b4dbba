import type { LocalizedText } from '@gareichi/core/i18n/language';
import { getOptionIds } from '@gareichi/core/i18n/options';
import { LISTING_STATUS_LABELS } from '@gareichi/core/listings/listingOptions';
import { Paper, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import type { RowOutcome } from './planImport';

export const OUTCOME_LABELS: Record<RowOutcome, LocalizedText> = {
  on_sale: { ja: '出品', en: 'On sale' },
  draft: LISTING_STATUS_LABELS.draft,
  duplicate: { ja: '取り込み済み', en: 'Already imported' },
  failed: { ja: 'エラー', en: 'Error' },
};

export function OutcomeCounts({ rows }: { rows: { outcome: RowOutcome }[] }): ReactNode {
  const language = useLanguage();

  return (
    <SimpleGrid component="dl" cols={{ base: 2, xs: 4 }} spacing="xs" m={0}>
      {getOptionIds(OUTCOME_LABELS).map(outcome => {
        const rowCount = rows.filter(row => row.outcome === outcome).length;
        return (
          <Paper key={outcome} bg="var(--color-surface)" px="md" py="sm">
            <Text component="dt" size="sm" c="dimmed">
              {OUTCOME_LABELS[outcome][language]}
            </Text>
            <Text
              component="dd"
              size="xl"
              fw={700}
              c={outcome === 'failed' && rowCount > 0 ? 'red' : undefined}
            >
              {rowCount}
            </Text>
          </Paper>
        );
      })}
    </SimpleGrid>
  );
}
