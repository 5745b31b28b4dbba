import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ad } from '../../../domain/ads/adSlot';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { joinLabels } from '../common/joinLabels';
import { Photo } from '../common/Photo';
import { SpringPressable } from '../common/SpringPressable';
import { Column } from '../layout/Stack';

export function AdBanner({ ad }: { ad: Ad }): ReactElement {
  const { t } = useTranslation('ads');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const title = ad.title[language];
  const body = ad.body[language];

  return (
    <View style={styles.container}>
      <SpringPressable
        role="link"
        label={joinLabels(t('label'), title, body)}
        onPress={() => navigation.navigate('InAppBrowser', { url: ad.linkUrl, title })}
        style={styles.banner}
      >
        <Column grow gap="xs" align="flex-start" justify="center" style={styles.texts}>
          <View style={styles.label}>
            <AppText variant="micro" bold color="label">
              {t('label')}
            </AppText>
          </View>
          <AppText variant="button" color="label">
            {title}
          </AppText>
          {body !== '' && (
            <AppText variant="caption" color="label">
              {body}
            </AppText>
          )}
        </Column>
        {ad.imageUrl !== null && <Photo uri={ad.imageUrl} label={null} style={styles.photo} />}
      </SpringPressable>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  banner: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  texts: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  label: {
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.label,
    borderRadius: radii.round,
  },
  photo: { width: '32%', minHeight: 104 },
}));
