import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { IconButton } from '../common/IconButton';
import { Row } from '../layout/Stack';
import { PhotoBadge } from './PhotoBadge';
import { ZoomablePhoto, type DisplayedPhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photos: readonly DisplayedPhoto[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows `photos` full screen, with zoom, for as long as it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation(['listing', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const label = t('photo', { position: index + 1, total: photos.length });

  function showAdjacentPhoto(direction: number): void {
    if (photos[index + direction]) {
      setIndex(index + direction);
    }
  }

  return (
    <Modal
      aria-label={label}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.page}>
        {photo && (
          <ZoomablePhoto key={photo.id} photo={photo} label={label} onSwipe={showAdjacentPhoto} />
        )}
        <View style={[styles.closeButton, { top: insets.top }]}>
          <IconButton
            icon={X}
            variant="overlay"
            label={t('common:actions.close')}
            onPress={onClose}
          />
        </View>
        {photos.length > 1 && (
          <Row gap="xl" style={[styles.pager, { bottom: insets.bottom }]}>
            <IconButton
              icon={ChevronLeft}
              variant="overlay"
              label={t('previousPhoto')}
              disabled={index === 0}
              onPress={() => showAdjacentPhoto(-1)}
            />
            <PhotoBadge label={`${index + 1}/${photos.length}`} />
            <IconButton
              icon={ChevronRight}
              variant="overlay"
              label={t('nextPhoto')}
              disabled={index === photos.length - 1}
              onPress={() => showAdjacentPhoto(1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.media },
  closeButton: { position: 'absolute', left: 0, margin: spacing.md },
  pager: { position: 'absolute', alignSelf: 'center', marginBottom: spacing.gutter },
}));
