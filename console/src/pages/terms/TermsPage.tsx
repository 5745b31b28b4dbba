import { searchRoutes, type StaffTerm } from '@gareichi/core/api/searchRoutes';
import { ENTRY_KIND_LABELS, ENTRY_KINDS } from '@gareichi/core/dictionary/dictionaryEntry';
import { Group } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { DialogButton } from '../../components/feedback/DialogButton';
import { ReasonButton } from '../../components/feedback/ReasonButton';
import { Page } from '../../components/Page';
import { KeywordFilter, OptionFilter } from '../../components/table/filters';
import { PagedTable } from '../../components/table/PagedTable';
import { useApiInfiniteQuery } from '../../hooks/useApiQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { useOptionParam, useSearchParam } from '../../hooks/useSearchParam';
import { TermDialog } from './TermDialog';

function TermActions({ term }: { term: StaffTerm }): ReactNode {
  const { t } = useTranslation(['terms', 'common']);

  return (
    <Group justify="flex-end" gap="xs" wrap="nowrap">
      <DialogButton
        variant="light"
        size="xs"
        renderDialog={close => <TermDialog term={term} onClose={close} />}
      >
        {t('common:actions.edit')}
      </DialogButton>
      <ReasonButton
        isDestructive
        size="xs"
        label={t('common:actions.delete')}
        description={t('deleteDescription', { canonical: term.canonical })}
        successMessage={t('deleted')}
        onConfirm={reason =>
          api.call(searchRoutes.deleteTerm, { params: { id: term.id }, body: { reason } })
        }
      />
    </Group>
  );
}

export function TermsPage(): ReactNode {
  const { t } = useTranslation(['terms', 'common']);
  const language = useLanguage();
  const [q] = useSearchParam('q');
  const kind = useOptionParam('kind', ENTRY_KINDS);
  const query = useApiInfiniteQuery(searchRoutes.listTerms, { query: { q, kind } });

  return (
    <Page
      title={t('title')}
      description={t('description')}
      actions={
        <DialogButton
          leftSection={<Plus size={16} aria-hidden />}
          renderDialog={close => <TermDialog onClose={close} />}
        >
          {t('create')}
        </DialogButton>
      }
    >
      <Group align="flex-end">
        <KeywordFilter label={t('search')} />
        <OptionFilter
          name="kind"
          label={t('fields.kind')}
          options={ENTRY_KINDS}
          optionLabels={ENTRY_KIND_LABELS}
        />
      </Group>
      <PagedTable
        label={t('title')}
        query={query}
        emptyState={{ title: t('emptyTitle'), hint: t('emptyHint') }}
        columns={[
          { header: t('fields.canonical'), wraps: true, render: term => <b>{term.canonical}</b> },
          { header: t('fields.kind'), render: term => ENTRY_KIND_LABELS[term.kind][language] },
          {
            header: t('fields.synonyms'),
            wraps: true,
            render: term =>
              [...term.synonyms, ...term.modelCodes.map(({ code }) => code)].join(', '),
          },
          {
            header: t('common:table.actions'),
            align: 'right',
            render: term => <TermActions term={term} />,
          },
        ]}
      />
    </Page>
  );
}
