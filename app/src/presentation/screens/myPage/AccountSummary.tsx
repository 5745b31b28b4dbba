import { proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import { formatYen } from '@gareichi/core/money/formatYen';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { MenuRow } from '../../components/common/MenuRow';
import { Notice } from '../../components/feedback/Notice';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Column, Row } from '../../components/layout/Stack';
import { MemberRow } from '../../components/member/MemberRow';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMe } from '../../hooks/useMe';
import { spacing } from '../../theme/metrics';
import { useOperatorPages } from '../auth/useOperatorPages';

export function AccountSummary(): ReactElement {
  const { t } = useTranslation('myPage');
  const navigation = useAppNavigation();
  const { openTraderRegistration } = useOperatorPages();
  const { data: me, isLoading } = useMe();
  const { data: proceeds } = useApiQuery(proceedsRoutes.getProceeds, {}, { staleTimeMs: 0 });

  return (
    <Column gap="md" style={styles.summary}>
      {isLoading && <Skeleton height={50} radius="card" />}
      {me && <MemberRow member={me} />}
      {me?.suspended && <Notice tone="danger" message={t('suspended')} />}
      <Row gap="sm" align="stretch">
        <Button
          grow
          variant="secondary"
          size="small"
          label={t('profile')}
          onPress={() => navigation.navigate('Profile')}
        />
        <Button
          grow
          variant="secondary"
          size="small"
          label={t(`traderLinks.${me?.traderStatus ?? 'none'}`)}
          onPress={openTraderRegistration}
        />
      </Row>
      <Card variant="filled" style={styles.proceeds}>
        <MenuRow
          icon={Wallet}
          label={t('proceeds')}
          value={proceeds && formatYen(proceeds.balance)}
          onPress={() => navigation.navigate('Proceeds')}
        />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  proceeds: { paddingVertical: 0 },
});
