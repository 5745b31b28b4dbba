import { suggestKeywords, type KeywordSuggestion } from '@gareichi/core/dictionary/suggestKeywords';
import { CATEGORY_LABELS } from '@gareichi/core/listings/listingOptions';
import type { LucideIcon } from 'lucide-react-native';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Stack';
import { CATEGORY_ICONS } from '../../components/listing/categoryIcons';
import { useDictionaryIndex } from '../../hooks/useDictionaryIndex';
import { useFitmentLabels } from '../../hooks/useFitmentLabels';
import { useLanguage } from '../../hooks/useLanguage';
import { KeywordRow } from './KeywordRow';

interface KeywordSuggestionsProps {
  text: string;
  onSelect: (keywords: string) => void;
}

function getSuggestionIcon({ kind, categoryId }: KeywordSuggestion): LucideIcon {
  if (kind === 'maker' || kind === 'model') {
    return Motorbike;
  }
  return categoryId ? CATEGORY_ICONS[categoryId] : Tag;
}

export function KeywordSuggestions({ text, onSelect }: KeywordSuggestionsProps): ReactElement {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const { formatMaker } = useFitmentLabels();
  const suggestions = suggestKeywords(useDictionaryIndex(), text);

  return (
    <Column gap="xs">
      <KeywordRow
        icon={Search}
        label={t('searchFor', { keywords: text })}
        onPress={() => onSelect(text)}
      />
      {suggestions.map(suggestion => {
        const { query, categoryId, bikeMaker } = suggestion;
        return (
          <KeywordRow
            key={query}
            icon={getSuggestionIcon(suggestion)}
            label={query}
            caption={categoryId ? CATEGORY_LABELS[categoryId][language] : formatMaker(bikeMaker)}
            onPress={() => onSelect(query)}
          />
        );
      })}
    </Column>
  );
}
