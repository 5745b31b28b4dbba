import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoView } from '../../../../domain/drafts/draftSelectors';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { joinLabels } from '../../../components/common/joinLabels';
import { Photo } from '../../../components/common/Photo';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { PhotoBadge } from '../../../components/listing/PhotoBadge';
import { createStyles } from '../../../theme/createStyles';
import { ProgressBar } from '../ProgressBar';
import { LONG_PRESS_MS } from './DraggableCell';

interface PhotoTileProps {
  photo: PhotoView;
  index: number;
  photoCount: number;
  onPress: () => void;
  onDelete: () => void;
}

export function PhotoTile({
  photo,
  index,
  photoCount,
  onPress,
  onDelete,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation(['sell', 'listing']);
  const styles = useStyles();
  const { status, progress } = photo;
  const positionLabel = t('listing:photo', { position: index + 1, total: photoCount });
  const statusLabel = t(`photos.states.${status}`);
  const percentLabel = status === 'uploading' ? `${Math.floor(progress * 100)}%` : undefined;
  const coverLabel = index === 0 ? t('photos.cover') : undefined;

  return (
    <>
      <SpringPressable
        label={`${positionLabel}, ${joinLabels(statusLabel, percentLabel, coverLabel)}`}
        onPress={() => onPress()}
        // With a long-press handler, releasing a dragged tile does not also press it.
        onLongPress={() => undefined}
        delayLongPress={LONG_PRESS_MS}
        style={styles.tile}
      >
        <Photo uri={photo.url} label={null} style={StyleSheet.absoluteFill} />
        {status === 'failed' && (
          <View style={[StyleSheet.absoluteFill, styles.failure]}>
            <Icon icon={CircleAlert} color="onMedia" />
            <AppText variant="caption" bold color="onMedia">
              {statusLabel}
            </AppText>
          </View>
        )}
        {status !== 'failed' && status !== 'uploaded' && (
          <View style={styles.progress}>
            <PhotoBadge label={percentLabel ?? statusLabel} />
            <ProgressBar fraction={progress} />
          </View>
        )}
        {coverLabel !== undefined && <PhotoBadge label={coverLabel} style={styles.coverBadge} />}
      </SpringPressable>
      <SpringPressable
        label={`${t('photos.delete')} ${index + 1}`}
        onPress={() => onDelete()}
        style={styles.deleteButton}
      >
        <View style={styles.deleteDisc}>
          <Icon icon={X} size="small" color="onMedia" />
        </View>
      </SpringPressable>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  tile: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', borderRadius: radii.photo },
  failure: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.gutter,
    backgroundColor: colors.scrim,
  },
  coverBadge: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  progress: { alignItems: 'flex-start', gap: spacing.xs, padding: spacing.xs },
  deleteButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  deleteDisc: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.scrim },
}));
