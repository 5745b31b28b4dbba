import { splitGraphemes } from '@gareichi/core/text/graphemes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

const COLLAPSED_GRAPHEME_COUNT = 160;

/** Renders nothing for an empty `description`, and collapses a long one. */
export function ListingDescription({ description }: { description: string }): ReactElement | null {
  const { t } = useTranslation('listing');
  const [isExpanded, setIsExpanded] = useState(false);
  if (description === '') {
    return null;
  }
  const graphemes = [...splitGraphemes(description)];
  const isCollapsible = graphemes.length > COLLAPSED_GRAPHEME_COUNT;

  return (
    <Card title={t('fields.description')}>
      <AppText selectable>
        {isCollapsible && !isExpanded
          ? `${graphemes.slice(0, COLLAPSED_GRAPHEME_COUNT).join('')}…`
          : description}
      </AppText>
      {isCollapsible && (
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
