import type { Proceeds } from '@gareichi/core/api/proceedsRoutes';
import { formatYen } from '@gareichi/core/money/formatYen';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { MenuRow } from '../../components/common/MenuRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyles } from '../../theme/createStyles';

export function BalanceCard({ proceeds }: { proceeds: Proceeds }): ReactElement {
  const { t } = useTranslation('proceeds');
  const navigation = useAppNavigation();
  const styles = useStyles();
  const balance = formatYen(proceeds.balance);
  return (
    <Card variant="filled" style={styles.card}>
      <View accessible role="group" aria-label={`${t('balance')} ${balance}`}>
        <AppText variant="chip" bold color="label">
          {t('balance')}
        </AppText>
        <AppText variant="balance" numberOfLines={1} adjustsFontSizeToFit>
          {balance}
        </AppText>
      </View>
      <View>
        <Divider />
        <MenuRow
          icon={Hourglass}
          label={t('pending.title')}
          value={formatYen(proceeds.pending)}
          onPress={() => navigation.navigate('PendingSales')}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({ card: { paddingBottom: 0 } }));
