import type { SellerProfile } from '@gareichi/core/api/sellerRoutes';
import { toJapanDate } from '@gareichi/core/calendar/japanTime';
import { LISTING_STATUS_LABELS } from '@gareichi/core/listings/listingOptions';
import { formatInteger } from '@gareichi/core/money/formatYen';
import { RATING_LABELS } from '@gareichi/core/orders/orderOptions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/feedback/Notice';
import { Column, Row } from '../../components/layout/Stack';
import { MemberTypePill } from '../../components/member/MemberTypePill';
import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../theme/metrics';

export function SellerSummary({ seller }: { seller: SellerProfile }): ReactElement {
  const { t } = useTranslation('seller');
  const language = useLanguage();
  const [joinedYear] = toJapanDate(new Date(seller.createdAt)).split('-');
  const counters = [
    { label: LISTING_STATUS_LABELS.on_sale[language], count: seller.onSaleCount },
    { label: RATING_LABELS.good[language], count: seller.ratingGood },
    { label: RATING_LABELS.bad[language], count: seller.ratingBad },
  ];

  return (
    <Column gap="gutter" style={styles.summary}>
      <Column gap="sm" align="center">
        <Avatar uri={seller.avatarUrl} size="large" />
        <AppText role="heading" variant="section" align="center">
          {seller.nickname}
        </AppText>
        <Row gap="sm" justify="center" wrap>
          <MemberTypePill type={seller.type} />
          <AppText variant="caption" color="muted">
            {t('joined', { year: joinedYear })}
          </AppText>
        </Row>
      </Column>
      <Card variant="filled" style={styles.counters}>
        {counters.map(({ label, count }) => (
          <Column
            key={label}
            grow
            align="center"
            accessible
            role="group"
            aria-label={`${label} ${count}`}
          >
            <AppText variant="section">{formatInteger(count)}</AppText>
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
          </Column>
        ))}
      </Card>
      {seller.isBlocked && <Notice tone="warning" message={t('blocked')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  counters: { flexDirection: 'row', paddingVertical: spacing.md },
});
