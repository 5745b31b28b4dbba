import { ratingRoutes, type Rating } from '@gareichi/core/api/ratingRoutes';
import { sellerRoutes } from '@gareichi/core/api/sellerRoutes';
import { traderRoutes } from '@gareichi/core/api/traderRoutes';
import { formatAge } from '@gareichi/core/calendar/formatDate';
import { RATING_LABELS } from '@gareichi/core/orders/orderOptions';
import { DISCLOSURE_TITLE, listDisclosureItems } from '@gareichi/core/traders/disclosure';
import Tag from 'lucide-react-native/icons/tag';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { StatusPill } from '../../components/common/StatusPill';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { PagedList } from '../../components/layout/PagedList';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column, Row } from '../../components/layout/Stack';
import { ListingGrid } from '../../components/listing/ListingGrid';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../theme/metrics';

const RATING_PILLS = {
  good: { tone: 'success', icon: ThumbsUp },
  bad: { tone: 'neutral', icon: ThumbsDown },
} as const;

interface SellerTabProps {
  userId: string;
  header: ReactNode;
}

export function SellerListings({ userId, header }: SellerTabProps): ReactElement {
  const { t } = useTranslation('seller');
  const listings = useApiInfiniteQuery(sellerRoutes.listSellerListings, { params: { id: userId } });
  return (
    <ListingGrid
      query={listings}
      header={header}
      empty={<EmptyState icon={Tag} title={t('noListingsTitle')} hint={t('noListingsHint')} />}
    />
  );
}

export function SellerRatings({ userId, header }: SellerTabProps): ReactElement {
  const { t } = useTranslation(['seller', 'member']);
  const ratings = useApiInfiniteQuery(ratingRoutes.listRatings, { params: { id: userId } });
  return (
    <PagedList
      query={ratings}
      header={header}
      hasDividers
      getItemKey={rating => rating.id}
      renderItem={rating => <RatingRow rating={rating} />}
      empty={<EmptyState icon={ThumbsUp} title={t('member:noRatings')} hint={t('noRatingsHint')} />}
    />
  );
}

function RatingRow({ rating }: { rating: Rating }): ReactElement {
  const { t } = useTranslation('seller');
  const language = useLanguage();
  const { value, comment, rater, raterRole, createdAt } = rating;
  return (
    <Column gap="sm" style={styles.padded}>
      <Row gap="md">
        <Avatar uri={rater.avatarUrl} size="small" />
        <Column grow>
          <AppText variant="chip" bold numberOfLines={1}>
            {rater.nickname}
          </AppText>
          <AppText variant="caption" color="muted">
            {`${t(`raterRoles.${raterRole}`)} · ${formatAge(new Date(createdAt), new Date(), language)}`}
          </AppText>
        </Column>
        <StatusPill {...RATING_PILLS[value]} label={RATING_LABELS[value][language]} />
      </Row>
      {comment !== null && <AppText>{comment}</AppText>}
    </Column>
  );
}

export function SellerDisclosure({ userId, header }: SellerTabProps): ReactElement {
  const language = useLanguage();
  const disclosure = useApiQuery(traderRoutes.getDisclosure, { params: { id: userId } });
  return (
    <ScrollBody isPadded={false} onRefresh={disclosure.refetch}>
      {header}
      <QueryView query={disclosure}>
        {details => (
          <Column gap="gutter" style={styles.padded}>
            <AppText role="heading" bold>
              {DISCLOSURE_TITLE[language]}
            </AppText>
            {listDisclosureItems(details, language).map(({ label, value }) => (
              <Column key={label}>
                <AppText variant="chip" bold color="label">
                  {label}
                </AppText>
                <AppText selectable>{value}</AppText>
              </Column>
            ))}
          </Column>
        )}
      </QueryView>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ padded: { padding: spacing.gutter } });
