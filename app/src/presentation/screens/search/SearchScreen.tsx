import { searchQueryInputSchema, type SearchQuery } from '@gareichi/core/api/searchRoutes';
import { createParseOptions } from '@gareichi/core/validation/fieldErrors';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import { QueryFallback } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useLanguage } from '../../hooks/useLanguage';
import { useToast } from '../../hooks/useToast';
import type { TabScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../redux/hooks';
import { recentSearchAdded } from '../../redux/recentSearchesSlice';
import { FilterBar } from './FilterBar';
import { FilterSheet } from './FilterSheet';
import { KeywordSuggestions } from './KeywordSuggestions';
import { SearchHeader } from './SearchHeader';
import { SearchResults } from './SearchResults';
import { SearchShortcuts } from './SearchShortcuts';
import { useActiveFilters } from './useActiveFilters';
import { useSearchQuery } from './useSearchQuery';

export function SearchScreen({ navigation, route }: TabScreenProps<'Search'>): ReactElement {
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const inputRef = useRef<TextInputInstance>(null);
  // `null` while the search box is not being edited.
  const [editedText, setEditedText] = useState<string | null>(null);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [focusRequestCount, setFocusRequestCount] = useState(0);
  const { query, pendingSavedSearch } = useSearchQuery(route.params);
  const hasFilters = useActiveFilters(query ?? {}).length > 0;
  const isEditing = editedText !== null;
  const text = editedText ?? query?.q ?? '';
  const canGoBack = isEditing || query !== undefined || pendingSavedSearch !== undefined;
  const initialAction = route.params?.initialAction;

  const stopEditing = useCallback(() => {
    inputRef.current?.blur();
    setEditedText(null);
  }, []);

  useFocusEffect(useCallback(() => stopEditing, [stopEditing]));
  useFocusEffect(
    useCallback(() => {
      if (initialAction === undefined) {
        return;
      }
      navigation.setParams({ initialAction: undefined });
      if (initialAction === 'focusInput') {
        setFocusRequestCount(count => count + 1);
      } else {
        setIsFilterSheetOpen(true);
      }
    }, [initialAction, navigation]),
  );
  useAndroidBackButton(useIsFocused() && canGoBack && !isFilterSheetOpen, goBack);

  function runSearch(input: SearchQuery): void {
    // An explicit sort order keeps the results in view when nothing else is set.
    const sortedInput = { ...input, sort: input.sort ?? 'newest' };
    const { data: newQuery, error } = searchQueryInputSchema.safeParse(
      sortedInput,
      createParseOptions(language),
    );
    if (error) {
      showToast({ message: error.issues.map(issue => issue.message).join('\n') });
      return;
    }
    if (newQuery.q !== undefined) {
      dispatch(recentSearchAdded(newQuery.q));
    }
    stopEditing();
    navigation.replaceParams(newQuery);
  }

  function searchKeywords(keywords: string): void {
    runSearch({ ...query, q: keywords });
  }

  function goBack(): void {
    if (isEditing) {
      stopEditing();
    } else {
      navigation.replaceParams({});
    }
  }

  function renderBody(): ReactElement {
    if (pendingSavedSearch && !isEditing) {
      return <QueryFallback query={pendingSavedSearch} />;
    }
    if (query && !isEditing) {
      return (
        <>
          <FilterBar query={query} onChange={runSearch} />
          {/* The key resets the scroll position for each new search. */}
          <SearchResults
            key={hashKey([query])}
            query={query}
            onClearFilters={() => runSearch(hasFilters ? { q: query.q, sort: query.sort } : {})}
          />
        </>
      );
    }
    return (
      <ScrollBody isPadded>
        {text.trim() === '' ? (
          <SearchShortcuts onSelectKeywords={searchKeywords} onSelectFilter={runSearch} />
        ) : (
          <KeywordSuggestions text={text.trim()} onSelect={searchKeywords} />
        )}
      </ScrollBody>
    );
  }

  const header = (
    <SearchHeader
      // `focus()` is lost while the tab's views are not yet in the window, whereas `autoFocus` waits.
      key={focusRequestCount}
      autoFocus={focusRequestCount > 0}
      inputRef={inputRef}
      text={text}
      isEditing={isEditing}
      hasFilters={hasFilters}
      onStartEditing={() => setEditedText(current => current ?? text)}
      onChangeText={setEditedText}
      onSubmit={() => searchKeywords(text)}
      onOpenFilters={() => setIsFilterSheetOpen(true)}
      onBack={canGoBack ? goBack : undefined}
    />
  );

  return (
    <Screen body="fixed" header={header}>
      {renderBody()}
      <FilterSheet
        isOpen={isFilterSheetOpen}
        query={{ ...query, q: text }}
        onApply={runSearch}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </Screen>
  );
}
