import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { joinLabels } from '../../../components/common/joinLabels';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { createStyles } from '../../../theme/createStyles';
import type { Point } from './DraggableCell';

interface AddPhotoTileProps {
  size: number;
  position: Point;
  remainingCount: number;
  onPress: () => void;
}

/** The grid cell after the last photo. */
export function AddPhotoTile({
  size,
  position,
  remainingCount,
  onPress,
}: AddPhotoTileProps): ReactElement {
  const { t } = useTranslation('sell');
  const styles = useStyles();
  const remainingLabel = t('photos.remaining', { remainingCount });
  return (
    <SpringPressable
      label={joinLabels(t('photos.takeAnother'), remainingLabel)}
      onPress={() => onPress()}
      style={[styles.tile, { left: position.x, top: position.y, width: size, height: size }]}
    >
      <Icon icon={Camera} size="large" color="action" />
      <AppText variant="caption" bold color="action" align="center">
        {remainingLabel}
      </AppText>
    </SpringPressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  tile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.action,
    borderRadius: radii.photo,
  },
}));
