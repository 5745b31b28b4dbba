import type { FitmentSuggestion } from '@gareichi/core/dictionary/suggestFitments';
import { suggestListingFields } from '@gareichi/core/dictionary/suggestListingFields';
import { CATEGORY_LABELS } from '@gareichi/core/listings/listingOptions';
import Check from 'lucide-react-native/icons/check';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import {
  getFitmentChanges,
  getUnambiguousChanges,
  omitFilledFields,
} from '../../../../domain/drafts/fieldSuggestions';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/layout/Stack';
import { useDictionaryIndex } from '../../../hooks/useDictionaryIndex';
import { useFitmentLabels } from '../../../hooks/useFitmentLabels';
import { useLanguage } from '../../../hooks/useLanguage';
import { createStyles } from '../../../theme/createStyles';
import type { DraftForm } from './useDraftForm';

/** Offers the category, fitment and part number that the name implies, for the empty fields. */
export function NameSuggestions({ form }: { form: DraftForm }): ReactElement | null {
  const { t } = useTranslation(['sell', 'listing']);
  const language = useLanguage();
  const styles = useStyles();
  const index = useDictionaryIndex();
  const { formatBike, formatYears } = useFitmentLabels();
  const { fields, setFields } = form;
  const nameSuggestions = useMemo(
    () => suggestListingFields(index, fields.name),
    [index, fields.name],
  );
  const suggestions = omitFilledFields(nameSuggestions, fields);
  const { categoryIds, fitments, partNumber } = suggestions;
  if (categoryIds.length === 0 && fitments.length === 0 && partNumber === null) {
    return null;
  }

  function formatFitment(fitment: FitmentSuggestion): string {
    return `${formatBike(fitment)} ${formatYears(fitment)}`.trim();
  }

  function acceptSuggestions(): void {
    setFields(getUnambiguousChanges(suggestions));
    Keyboard.dismiss();
  }

  const unambiguousLabels = [
    ...(categoryIds.length === 1 ? categoryIds.map(id => CATEGORY_LABELS[id][language]) : []),
    ...(fitments.length === 1 ? fitments.map(formatFitment) : []),
    ...(partNumber === null ? [] : [`${t('listing:fields.partNumber')} ${partNumber}`]),
  ];

  return (
    <View role="group" aria-label={t('details.suggestionsTitle')} style={styles.card}>
      <Row gap="xs">
        <Icon icon={WandSparkles} size="small" color="action" />
        <AppText variant="caption" bold color="action">
          {t('details.suggestionsTitle')}
        </AppText>
      </Row>
      {unambiguousLabels.length > 0 && (
        <>
          <Row gap="xs" wrap>
            {unambiguousLabels.map(label => (
              <AppText key={label} variant="chip" bold style={styles.value}>
                {label}
              </AppText>
            ))}
          </Row>
          <Button
            variant="secondary"
            size="small"
            icon={Check}
            label={t('details.acceptSuggestions')}
            onPress={acceptSuggestions}
          />
        </>
      )}
      {categoryIds.length > 1 && (
        <Candidates question={t('details.whichCategory')}>
          {categoryIds.map(categoryId => (
            <Chip
              key={categoryId}
              label={CATEGORY_LABELS[categoryId][language]}
              onPress={() => setFields({ categoryId })}
            />
          ))}
        </Candidates>
      )}
      {fitments.length > 1 && (
        <Candidates question={t('details.whichBike')}>
          {fitments.map(fitment => (
            <Chip
              key={formatBike(fitment)}
              label={formatFitment(fitment)}
              onPress={() => setFields(getFitmentChanges(fitment))}
            />
          ))}
        </Candidates>
      )}
    </View>
  );
}

function Candidates({
  question,
  children,
}: {
  question: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <AppText variant="caption" color="muted">
        {question}
      </AppText>
      <Row wrap style={styles.candidates}>
        {children}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.tint,
    borderRadius: radii.field,
  },
  value: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.photo,
    backgroundColor: colors.surface,
  },
  candidates: { columnGap: spacing.sm },
}));
