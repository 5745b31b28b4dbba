import type { ListingSummary } from '@gareichi/core/api/listingRoutes';
import { LISTING_STATUS_LABELS } from '@gareichi/core/listings/listingOptions';
import { formatYen } from '@gareichi/core/money/formatYen';
import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { joinLabels } from '../common/joinLabels';
import { Photo } from '../common/Photo';
import { SpringPressable } from '../common/SpringPressable';
import { Row } from '../layout/Stack';
import { PricePill } from './PricePill';

interface ListingCardProps {
  listing: ListingSummary;
  /** Replaces opening the listing's detail screen. */
  onPress?: () => void;
}

// Memoized because a grid renders all its mounted rows again whenever a page starts or ends loading.
export const ListingCard = memo(function ListingCard({
  listing,
  onPress,
}: ListingCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { id, name, price, status, likeCount, coverPhoto } = listing;
  const statusLabel =
    status === 'sold' ? t('listing.sold') : LISTING_STATUS_LABELS[status][language];
  const isOnSale = status === 'on_sale';
  const likesLabel = likeCount > 0 ? t('listing.likes', { count: likeCount }) : undefined;

  return (
    <SpringPressable
      label={joinLabels(formatYen(price), name, isOnSale ? undefined : statusLabel, likesLabel)}
      onPress={onPress ?? (() => navigation.push('ListingDetail', { listingId: id }))}
      style={styles.card}
    >
      <Photo
        uri={coverPhoto?.thumbnailUrl}
        thumbhash={coverPhoto?.thumbhash}
        label={null}
        style={styles.photo}
      />
      <PricePill price={price} />
      <AppText variant="chip" numberOfLines={2}>
        {name}
      </AppText>
      {!isOnSale && (
        <View style={[styles.badge, status === 'sold' && styles.soldBadge]}>
          <AppText variant="caption" bold color="onMedia">
            {statusLabel}
          </AppText>
        </View>
      )}
      {likeCount > 0 && (
        <Row gap="xs" style={styles.likes}>
          <Icon icon={Heart} size="small" color="onMedia" />
          <AppText variant="caption" bold color="onMedia">
            {likeCount}
          </AppText>
        </Row>
      )}
    </SpringPressable>
  );
});

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: { gap: 6 },
  photo: { aspectRatio: 1, marginBottom: 2, borderRadius: radii.photo },
  badge: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderTopLeftRadius: radii.photo,
    borderBottomRightRadius: radii.photo,
    backgroundColor: colors.scrim,
  },
  soldBadge: { backgroundColor: colors.badge },
  likes: {
    position: 'absolute',
    top: 6,
    right: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
}));
