import type { Order } from '@gareichi/core/api/orderSchemas';
import { formatJapanDateTime } from '@gareichi/core/calendar/formatDate';
import { ORDER_EVENT_LABELS } from '@gareichi/core/orders/orderOptions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Column, Row } from '../../components/layout/Stack';
import { useLanguage } from '../../hooks/useLanguage';
import { createStyles } from '../../theme/createStyles';

export function OrderTimeline({ timeline }: Pick<Order, 'timeline'>): ReactElement {
  const { t } = useTranslation('order');
  const language = useLanguage();
  const styles = useStyles();
  return (
    <Card title={t('timeline')}>
      <View role="list">
        {timeline.map((event, index) => {
          const isLatest = index === timeline.length - 1;
          return (
            <Row key={index} role="listitem" accessible gap="md" align="stretch">
              <View style={styles.markerColumn}>
                <View style={[styles.dot, isLatest && styles.latestDot]} />
                {!isLatest && <View style={styles.line} />}
              </View>
              <Column grow style={!isLatest && styles.earlierEvent}>
                <AppText bold={isLatest}>{ORDER_EVENT_LABELS[event.type][language]}</AppText>
                <AppText variant="caption" color="muted">
                  {formatJapanDateTime(new Date(event.createdAt), language)}
                </AppText>
              </Column>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  markerColumn: { alignItems: 'center', top: 7 },
  dot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.control },
  latestDot: { backgroundColor: colors.action },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  earlierEvent: { paddingBottom: spacing.md },
}));
