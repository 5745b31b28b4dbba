import { formatImportError } from '@gareichi/core/imports/importRows';
import { LISTING_FIELD_LABELS } from '@gareichi/core/listings/listingFieldLabels';
import { formatYen } from '@gareichi/core/money/formatYen';
import { Switch, Text } from '@mantine/core';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/StatusBadge';
import { DataTable } from '../../components/table/DataTable';
import { useLanguage } from '../../hooks/useLanguage';
import { OUTCOME_LABELS } from './OutcomeCounts';
import type { PlannedRow } from './planImport';

function RowNotes({ row }: { row: PlannedRow }): ReactNode {
  const { t } = useTranslation('imports', { keyPrefix: 'notes' });

  if (row.outcome === 'failed') {
    return row.errors.map(error => (
      <Text key={error.column} size="sm" c="red">
        {formatImportError(error)}
      </Text>
    ));
  }
  if (row.outcome === 'duplicate') {
    return t('duplicate');
  }
  if (row.missingFileNames.length > 0) {
    return (
      <Text size="sm" c="yellow">
        {t('missingPhotos', { fileNames: row.missingFileNames.join(', ') })}
      </Text>
    );
  }
  return row.photoFiles.length === 0
    ? t('noPhotos')
    : t('photoCount', { photoCount: row.photoFiles.length });
}

// Memoized so that progress updates do not render 500 rows again.
export const PreviewTable = memo(function PreviewTable({
  rows,
}: {
  rows: PlannedRow[];
}): ReactNode {
  const { t } = useTranslation('imports');
  const language = useLanguage();
  const [showsOnlyErrors, setShowsOnlyErrors] = useState(false);
  const failedRows = rows.filter(row => row.outcome === 'failed');

  return (
    <>
      {failedRows.length > 0 && (
        <Switch
          label={t('preview.onlyErrors')}
          checked={showsOnlyErrors}
          onChange={event => setShowsOnlyErrors(event.currentTarget.checked)}
        />
      )}
      <DataTable
        label={t('preview.title')}
        rows={showsOnlyErrors ? failedRows : rows}
        getRowKey={row => row.line}
        columns={[
          { header: t('columns.line'), align: 'right', render: row => row.line },
          {
            header: t('columns.outcome'),
            render: row => <StatusBadge status={row.outcome} labels={OUTCOME_LABELS} />,
          },
          {
            header: LISTING_FIELD_LABELS.name[language],
            wraps: true,
            render: row => row.listing?.name,
          },
          {
            header: LISTING_FIELD_LABELS.price[language],
            align: 'right',
            render: row => row.listing && formatYen(row.listing.price),
          },
          { header: t('columns.notes'), wraps: true, render: row => <RowNotes row={row} /> },
        ]}
      />
    </>
  );
});
