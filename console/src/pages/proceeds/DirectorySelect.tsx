import { bankRoutes } from '@gareichi/core/api/bankRoutes';
import {
  type DirectoryChoice,
  formatDirectoryChoice,
  listDirectoryChoices,
} from '@gareichi/core/bank/bankAccountForm';
import { BANK_CODE_PATTERN, BRANCH_CODE_PATTERN } from '@gareichi/core/bank/bankAccountInput';
import { Alert, Select } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { describeError } from '../../components/feedback/toasts';

interface DirectorySelectProps {
  /** The bank whose branches to offer. Without it, the field offers banks. */
  bankCode?: string;
  error: string | undefined;
  onSelect: (code: string) => void;
}

async function fetchChoices(bankCode: string | undefined, q: string): Promise<DirectoryChoice[]> {
  if (bankCode === undefined) {
    const banks = await api.call(bankRoutes.searchBanks, { query: { q } });
    return listDirectoryChoices(banks.items, q, BANK_CODE_PATTERN);
  }
  const branches = await api.call(bankRoutes.searchBranches, {
    params: { bankCode },
    query: { q },
  });
  return listDirectoryChoices(branches.items, q, BRANCH_CODE_PATTERN);
}

export function DirectorySelect({ bankCode, error, onSelect }: DirectorySelectProps): ReactNode {
  const { t } = useTranslation(['bank', 'common']);
  const kind = bankCode === undefined ? 'bank' : 'branch';
  const [selected, setSelected] = useState<DirectoryChoice>();
  const [inputText, setInputText] = useState('');
  // After a selection the input holds the choice's label, which is not a search.
  const isShowingSelection =
    selected !== undefined && inputText === formatDirectoryChoice(selected);
  const searchText = isShowingSelection ? '' : inputText;
  const query = useQuery({
    queryKey: ['bankDirectory', bankCode, searchText],
    queryFn: () => fetchChoices(bankCode, searchText),
  });
  const otherChoices = (query.data ?? []).filter(choice => choice.code !== selected?.code);
  const choices = selected ? [selected, ...otherChoices] : otherChoices;
  const emptyMessage = query.isSuccess ? t('noMatch') : t('common:loading');

  function selectCode(code: string | null): void {
    setSelected(choices.find(choice => choice.code === code));
    onSelect(code ?? '');
  }

  return (
    <>
      <Select
        label={t(kind)}
        placeholder={t(`${kind}Search`)}
        error={error}
        searchable
        allowDeselect={false}
        searchValue={inputText}
        onSearchChange={setInputText}
        filter={({ options }) => options}
        nothingFoundMessage={query.error ? describeError(query.error) : emptyMessage}
        data={choices.map(choice => ({ value: choice.code, label: formatDirectoryChoice(choice) }))}
        value={selected?.code ?? null}
        onChange={selectCode}
      />
      {selected?.name === null && <Alert color="yellow">{t('unlistedCode')}</Alert>}
    </>
  );
}
