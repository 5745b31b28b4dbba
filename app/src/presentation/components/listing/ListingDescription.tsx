import { splitGraphemes } from '@gareichi/core/text/graphemes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

const FOLDED_LENGTH = 160;

/** Renders nothing for an empty `description`, and folds a long one. */
export function ListingDescription({ description }: { description: string }): ReactElement | null {
  const { t } = useTranslation('listing');
  const [isExpanded, setIsExpanded] = useState(false);
  if (description === '') {
    return null;
  }
  const graphemes = [...splitGraphemes(description)];
  const isFoldable = graphemes.length > FOLDED_LENGTH;

  return (
    <Card title={t('fields.description')}>
      <AppText selectable>
        {isFoldable && !isExpanded ? `${graphemes.slice(0, FOLDED_LENGTH).join('')}…` : description}
      </AppText>
      {isFoldable && (
        <Button
          variant="text"
          size="small"
          label={t(isExpanded ? 'showLess' : 'showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
