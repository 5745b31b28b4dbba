import {
  SEARCH_SORT_LABELS,
  SEARCH_SORTS,
  type SearchQuery,
  type SearchSort,
} from '@gareichi/core/api/searchRoutes';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/common/Chip';
import { ChipStrip } from '../../components/common/ChipStrip';
import { joinLabels } from '../../components/common/joinLabels';
import { OptionRow } from '../../components/form/OptionRow';
import { Sheet } from '../../components/layout/Sheet';
import { useLanguage } from '../../hooks/useLanguage';
import { useActiveFilters } from './useActiveFilters';

interface FilterBarProps {
  query: SearchQuery;
  onChange: (query: SearchQuery) => void;
}

/** The sort order, one removable chip for each filter, and a shortcut that sets `onSaleOnly`. */
export function FilterBar({ query, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const activeFilters = useActiveFilters(query);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const selectedSort = query.sort ?? 'newest';
  const sortLabel = SEARCH_SORT_LABELS[selectedSort][language];

  function selectSort(sort: SearchSort): void {
    setIsSortSheetOpen(false);
    onChange({ ...query, sort });
  }

  return (
    <>
      <ChipStrip>
        <Chip
          icon={ArrowUpDown}
          label={sortLabel}
          accessibilityLabel={joinLabels(t('sort'), sortLabel)}
          onPress={() => setIsSortSheetOpen(true)}
        />
        {activeFilters.map(({ label, removal }) => (
          <Chip
            key={label}
            isSelected
            label={label}
            trailingIcon={X}
            accessibilityLabel={t('filters.remove', { label })}
            onPress={() => onChange({ ...query, ...removal })}
          />
        ))}
        {!query.onSaleOnly && (
          <Chip
            label={t('filters.onSaleOnly')}
            onPress={() => onChange({ ...query, onSaleOnly: true })}
          />
        )}
      </ChipStrip>
      <Sheet title={t('sort')} isOpen={isSortSheetOpen} onClose={() => setIsSortSheetOpen(false)}>
        <View role="radiogroup" aria-label={t('sort')}>
          {SEARCH_SORTS.map(sort => (
            <OptionRow
              key={sort}
              label={SEARCH_SORT_LABELS[sort][language]}
              isSelected={sort === selectedSort}
              onPress={() => selectSort(sort)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
