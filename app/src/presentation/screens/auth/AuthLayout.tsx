import { configRoutes } from '@gareichi/core/api/configRoutes';
import Store from 'lucide-react-native/icons/store';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { Button, type ButtonAction } from '../../components/common/Button';
import { Gradient } from '../../components/common/Gradient';
import { IconButton } from '../../components/common/IconButton';
import { Tabs } from '../../components/common/Tabs';
import { Column, Row } from '../../components/layout/Stack';
import { Screen } from '../../components/layout/Screen';
import { Logo } from '../../components/Logo';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { useOperatorPages } from './useOperatorPages';

const AUTH_METHODS = ['email', 'phone'] as const;
export type AuthMethod = (typeof AUTH_METHODS)[number];

/** What Sign-in and Sign-up show above the fields of either method. */
export interface AuthHeading {
  title: string;
  /** Introduces `link`, which opens the other of the two screens. */
  prompt: string;
  link: ButtonAction;
  method: AuthMethod;
  onMethodChange: (method: AuthMethod) => void;
}

interface AuthLayoutProps {
  heading: AuthHeading;
  footer: ReactNode;
  children: ReactNode;
}

export function AuthLayout({ heading, footer, children }: AuthLayoutProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const config = useApiQuery(configRoutes.getConfig);
  const { openTraderRegistration } = useOperatorPages();

  return (
    <Screen body="scroll" extendsUnderStatusBar header={<BrandHeader />} footer={footer}>
      <View style={styles.panel}>
        <View>
          <AppText role="heading" variant="outcome">
            {heading.title}
          </AppText>
          <Row wrap>
            <AppText variant="chip" color="muted">
              {heading.prompt}
            </AppText>
            <View style={styles.inlineLink}>
              <Button {...heading.link} variant="text" size="small" />
            </View>
          </Row>
          {config.data?.isPhoneSignInAvailable === true && (
            <Tabs
              options={AUTH_METHODS.map(value => ({ value, label: t(`methods.${value}`) }))}
              value={heading.method}
              onChange={heading.onMethodChange}
            />
          )}
        </View>
        {children}
        <View style={styles.traderLink}>
          <Button
            label={t('registerAsTrader')}
            icon={Store}
            variant="text"
            size="small"
            onPress={openTraderRegistration}
          />
        </View>
      </View>
    </Screen>
  );
}

function BrandHeader(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { colors, statusBarStyle } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  // While offline, the Offline banner lies between the status bar and this header.
  const isUnderStatusBar = useIsOnline();

  useEffect(() => {
    if (!isUnderStatusBar) {
      return;
    }
    navigation.setOptions({ statusBarStyle: 'light' });
    return () => navigation.setOptions({ statusBarStyle });
  }, [navigation, isUnderStatusBar, statusBarStyle]);

  return (
    <View style={isUnderStatusBar && { paddingTop: insets.top }}>
      <Gradient variant="brand" />
      <Row gap="md" style={styles.header}>
        <Logo size={40} color={colors.onMedia} />
        <Column grow>
          <AppText variant="section" color="onMedia">
            {t('common:appName')}
          </AppText>
          <AppText variant="caption" color="onMedia">
            {t('tagline')}
          </AppText>
        </Column>
        <IconButton
          icon={X}
          label={t('common:actions.close')}
          color="onMedia"
          onPress={() => navigation.goBack()}
        />
      </Row>
      <View style={styles.panelTop} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  header: { padding: spacing.gutter, paddingRight: spacing.xs },
  panelTop: {
    height: radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  panel: {
    flexGrow: 1,
    gap: spacing.field,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  inlineLink: { marginLeft: -spacing.sm },
  traderLink: { marginTop: 'auto' },
}));
