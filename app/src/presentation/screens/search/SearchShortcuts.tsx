import type { SearchQuery } from '@gareichi/core/api/searchRoutes';
import { CATEGORY_IDS, CATEGORY_LABELS } from '@gareichi/core/listings/listingOptions';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Chip } from '../../components/common/Chip';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { SpringPressable } from '../../components/common/SpringPressable';
import { Column, Row } from '../../components/layout/Stack';
import { CATEGORY_ICONS } from '../../components/listing/categoryIcons';
import { useFitmentLabels } from '../../hooks/useFitmentLabels';
import { useLanguage } from '../../hooks/useLanguage';
import { selectBikeMakers } from '../../redux/dictionarySlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { recentSearchRemoved, selectRecentSearches } from '../../redux/recentSearchesSlice';
import { createStyles } from '../../theme/createStyles';
import { KeywordRow } from './KeywordRow';

interface SearchShortcutsProps {
  onSelectKeywords: (keywords: string) => void;
  onSelectFilter: (query: SearchQuery) => void;
}

/** What Search offers while its box is empty: recent searches, categories and makers. */
export function SearchShortcuts({
  onSelectKeywords,
  onSelectFilter,
}: SearchShortcutsProps): ReactElement {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { formatMaker } = useFitmentLabels();
  const recentSearches = useAppSelector(selectRecentSearches);
  const makers = useAppSelector(selectBikeMakers);

  return (
    <>
      {recentSearches.length > 0 && (
        <Section title={t('recent')}>
          {recentSearches.map(keywords => (
            <Row key={keywords} style={styles.recentSearch}>
              <Column grow>
                <KeywordRow
                  icon={Clock}
                  label={keywords}
                  onPress={() => onSelectKeywords(keywords)}
                />
              </Column>
              <IconButton
                variant="muted"
                icon={X}
                label={t('removeRecent', { keywords })}
                onPress={() => dispatch(recentSearchRemoved(keywords))}
              />
            </Row>
          ))}
        </Section>
      )}
      <Section title={t('byCategory')}>
        <Row gap="sm" align="stretch" wrap>
          {CATEGORY_IDS.map(category => (
            <SpringPressable
              key={category}
              label={CATEGORY_LABELS[category][language]}
              onPress={() => onSelectFilter({ category })}
              style={styles.tile}
            >
              <Icon icon={CATEGORY_ICONS[category]} size="large" color="action" />
              <AppText variant="chip" bold align="center">
                {CATEGORY_LABELS[category][language]}
              </AppText>
            </SpringPressable>
          ))}
        </Row>
      </Section>
      {makers.length > 0 && (
        <Section title={t('byMaker')}>
          <Row wrap style={styles.makers}>
            {makers.map(({ name }) => (
              <Chip
                key={name}
                label={formatMaker(name)}
                onPress={() => onSelectFilter({ bikeMaker: name })}
              />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}

function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap="sm">
      <AppText role="heading" bold color="label">
        {title}
      </AppText>
      <Column>{children}</Column>
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  recentSearch: { marginRight: -spacing.md },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  makers: { columnGap: spacing.sm },
}));
