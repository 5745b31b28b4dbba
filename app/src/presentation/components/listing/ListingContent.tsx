import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Column } from '../layout/Stack';
import { ListingAttributes } from './ListingAttributes';
import { ListingDescription } from './ListingDescription';
import { ListingSummaryCard, type DisplayedListing } from './ListingSummaryCard';
import { PhotoCarousel } from './PhotoCarousel';
import type { DisplayedPhoto } from './ZoomablePhoto';

interface ListingContentProps {
  listing: DisplayedListing & { photos: readonly DisplayedPhoto[] };
  /** Shown at the foot of the summary card. */
  summaryFooter?: ReactNode;
  /** Further cards, after the listing's own. */
  children?: ReactNode;
}

/** A listing as buyers see it, for a `Screen` with `body="scroll"` and `background="surface"`. */
export function ListingContent({
  listing,
  summaryFooter,
  children,
}: ListingContentProps): ReactElement {
  return (
    <>
      <PhotoCarousel photos={listing.photos} />
      <Column gap="md" style={styles.cards}>
        <ListingSummaryCard listing={listing}>{summaryFooter}</ListingSummaryCard>
        <ListingDescription description={listing.description} />
        <ListingAttributes listing={listing} />
        {children}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { marginTop: -spacing.xl, paddingHorizontal: spacing.md, paddingBottom: spacing.xl },
});
