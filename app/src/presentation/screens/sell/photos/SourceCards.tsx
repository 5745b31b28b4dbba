import { MAX_PHOTO_COUNT } from '@gareichi/core/listings/listingRules';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhotoSource } from '../../../../domain/drafts/photoImporter';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { joinLabels } from '../../../components/common/joinLabels';
import { MenuRow } from '../../../components/common/MenuRow';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { Column } from '../../../components/layout/Stack';
import { createStyles } from '../../../theme/createStyles';

/** The two ways to add the first photo. */
export function SourceCards({
  onSelect,
}: {
  onSelect: (source: PhotoSource) => void;
}): ReactElement {
  const { t } = useTranslation('sell');
  const styles = useStyles();
  const cameraHint = t('photos.cameraHint', { limit: MAX_PHOTO_COUNT });
  return (
    <Column gap="md" style={styles.cards}>
      <Card style={styles.libraryCard}>
        <MenuRow
          icon={Images}
          label={t('photos.library')}
          description={t('photos.libraryHint')}
          onPress={() => onSelect('library')}
        />
      </Card>
      <SpringPressable
        label={joinLabels(t('photos.camera'), cameraHint)}
        onPress={() => onSelect('camera')}
        style={styles.cameraCard}
      >
        <View style={styles.cameraDisc}>
          <Icon icon={Camera} size="hero" color="onAction" />
        </View>
        <AppText variant="section" color="action">
          {t('photos.camera')}
        </AppText>
        <AppText variant="chip" color="label" align="center">
          {cameraHint}
        </AppText>
      </SpringPressable>
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  cards: { flexGrow: 1 },
  cameraCard: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  cameraDisc: {
    width: sizes.outcomeDisc,
    height: sizes.outcomeDisc,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.action,
  },
  libraryCard: { paddingVertical: spacing.xs },
}));
