import { SALES_FEE_PERCENT } from '@gareichi/core/money/fees';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Camera from 'lucide-react-native/icons/camera';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column, Row } from '../../components/layout/Stack';
import { Logo } from '../../components/Logo';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTheme } from '../../theme/theme';
import { useOperatorPages } from '../auth/useOperatorPages';

const BENEFITS = [
  { key: 'sell', icon: Camera },
  { key: 'escrow', icon: ShieldCheck },
  { key: 'alerts', icon: BellRing },
] as const;

export function GuestPage(): ReactElement {
  const { t } = useTranslation('myPage');
  const { colors } = useTheme();
  const { openTraderRegistration } = useOperatorPages();

  return (
    <ScrollBody isPadded>
      <Column gap="md" align="center" justify="center" style={styles.hero}>
        <Logo size={64} color={colors.action} />
        <AppText role="heading" variant="outcome" align="center">
          {t('guest.title')}
        </AppText>
      </Column>
      <Card variant="filled">
        {BENEFITS.map(({ key, icon }) => (
          <Row key={key} gap="md">
            <Icon icon={icon} size="large" color="action" />
            <Column grow>
              <AppText bold>{t(`guest.benefits.${key}.title`)}</AppText>
              <AppText variant="caption" color="muted">
                {t(`guest.benefits.${key}.hint`, { feePercent: SALES_FEE_PERCENT })}
              </AppText>
            </Column>
          </Row>
        ))}
      </Card>
      <Button
        variant="text"
        size="small"
        icon={Store}
        label={t('traderLinks.none')}
        onPress={openTraderRegistration}
      />
    </ScrollBody>
  );
}

export function GuestActions(): ReactElement {
  const { t } = useTranslation('myPage');
  const navigation = useAppNavigation();
  return (
    <Row gap="sm">
      <Button
        grow
        variant="secondary"
        label={t('guest.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <Button grow label={t('guest.signUp')} onPress={() => navigation.navigate('SignUp')} />
    </Row>
  );
}

const styles = StyleSheet.create({ hero: { flexGrow: 1 } });
