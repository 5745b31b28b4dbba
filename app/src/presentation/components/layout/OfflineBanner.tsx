import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} size="small" color="page" />
      <AppText variant="caption" bold color="page">
        {t('offline.banner')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    backgroundColor: colors.text,
  },
}));
