import { bankRoutes, type DirectoryEntry } from '@gareichi/core/api/bankRoutes';
import { type DirectoryChoice, listDirectoryChoices } from '@gareichi/core/bank/bankAccountForm';
import { BANK_CODE_PATTERN, BRANCH_CODE_PATTERN } from '@gareichi/core/bank/bankAccountInput';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { UseQueryResult } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton } from '../../components/feedback/Skeleton';
import { OptionRow } from '../../components/form/OptionRow';
import { TextField } from '../../components/form/TextField';
import { Column } from '../../components/layout/Stack';
import { useApiQuery } from '../../hooks/useApiQuery';
import { createStyles } from '../../theme/createStyles';

const CODE_PATTERNS = { bank: BANK_CODE_PATTERN, branch: BRANCH_CODE_PATTERN };

interface SelectionProps {
  selectedCode: string | undefined;
  onSelect: (choice: DirectoryChoice) => void;
}

export function BankSearch(props: SelectionProps): ReactElement {
  const [text, setText] = useState('');
  const query = useApiQuery(
    bankRoutes.searchBanks,
    { query: { q: text } },
    { keepsPreviousData: true },
  );
  return (
    <DirectorySearch {...props} kind="bank" text={text} onChangeText={setText} query={query} />
  );
}

export function BranchSearch({
  bankCode,
  ...props
}: SelectionProps & { bankCode: string }): ReactElement {
  const [text, setText] = useState('');
  const query = useApiQuery(
    bankRoutes.searchBranches,
    { params: { bankCode }, query: { q: text } },
    { keepsPreviousData: true },
  );
  return (
    <DirectorySearch {...props} kind="branch" text={text} onChangeText={setText} query={query} />
  );
}

interface DirectorySearchProps extends SelectionProps {
  kind: 'bank' | 'branch';
  text: string;
  onChangeText: (text: string) => void;
  query: UseQueryResult<{ items: DirectoryEntry[] }>;
}

function DirectorySearch({
  kind,
  text,
  onChangeText,
  query,
  selectedCode,
  onSelect,
}: DirectorySearchProps): ReactElement {
  const { t } = useTranslation('bank');
  const styles = useStyles();

  function renderChoice({ item: choice }: { item: DirectoryChoice }): ReactElement {
    return (
      <OptionRow
        label={choice.name ?? t('useCode', { code: choice.code })}
        description={choice.name === null ? t('unlistedCode') : choice.code}
        isSelected={choice.code === selectedCode}
        onPress={() => onSelect(choice)}
      />
    );
  }

  return (
    <>
      <View style={styles.section}>
        <TextField
          label={t(`${kind}Search`)}
          placeholder={t(`${kind}Example`)}
          icon={Search}
          value={text}
          onChangeText={onChangeText}
          autoCapitalize="none"
          returnKeyType="search"
        />
      </View>
      <QueryView
        query={query}
        skeleton={
          <Column gap="xl" style={styles.section}>
            <Skeleton width="50%" />
            <Skeleton width="65%" />
            <Skeleton width="40%" />
          </Column>
        }
      >
        {({ items }) => (
          <BottomSheetFlatList
            data={listDirectoryChoices(
              items,
              query.isPlaceholderData ? '' : text,
              CODE_PATTERNS[kind],
            )}
            renderItem={renderChoice}
            keyExtractor={(choice: DirectoryChoice) => choice.code}
            contentContainerStyle={styles.list}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
              <AppText color="muted" style={styles.section}>
                {t('noMatch')}
              </AppText>
            }
          />
        )}
      </QueryView>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.xs },
  section: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
