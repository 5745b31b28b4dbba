import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { SpringPressable } from '../../components/common/SpringPressable';
import { useFieldStyles } from '../../components/form/fieldStyles';
import { Column, Row } from '../../components/layout/Stack';
import { Logo } from '../../components/Logo';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

export function HomeHeader({ onPressSearch }: { onPressSearch: () => void }): ReactElement {
  const { t } = useTranslation(['home', 'search', 'common']);
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();

  return (
    <Column gap="sm" style={styles.header}>
      <Row gap="sm">
        <Logo size={30} color={colors.action} />
        <AppText role="heading" variant="outcome" color="action" maxFontSizeMultiplier={1}>
          {t('common:appName')}
        </AppText>
        <AppText
          variant="caption"
          color="muted"
          align="right"
          numberOfLines={1}
          style={styles.fill}
        >
          {t('tagline')}
        </AppText>
      </Row>
      <SpringPressable
        label={t('search:placeholder')}
        onPress={() => onPressSearch()}
        style={[fieldStyles.box, fieldStyles.searchBox]}
      >
        <Icon icon={Search} color="label" />
        <AppText color="muted" numberOfLines={1} style={styles.fill}>
          {t('search:placeholder')}
        </AppText>
      </SpringPressable>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  fill: { flex: 1 },
});
