import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { Photo } from '../common/Photo';
import { PhotoBadge } from './PhotoBadge';
import { PhotoViewer } from './PhotoViewer';
import type { DisplayedPhoto } from './ZoomablePhoto';

/** Square, swipeable photos as wide as the screen. A tap opens the full-screen viewer. */
export function PhotoCarousel({ photos }: { photos: readonly DisplayedPhoto[] }): ReactElement {
  const { t } = useTranslation('listing');
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [enlargedIndex, setEnlargedIndex] = useState<number | null>(null);
  const photoSize = { width, height: width };

  return (
    <View style={[styles.frame, photoSize]}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, index) => ({ length: width, offset: width * index, index })}
        onScroll={event => setVisibleIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <Pressable
            role="button"
            aria-label={t('enlargePhoto', { position: index + 1, total: photos.length })}
            onPress={() => setEnlargedIndex(index)}
          >
            <Photo uri={item.url} thumbhash={item.thumbhash} label={null} style={photoSize} />
          </Pressable>
        )}
      />
      {photos.length > 1 && photos[visibleIndex] && (
        <PhotoBadge label={`${visibleIndex + 1}/${photos.length}`} style={styles.counter} />
      )}
      {enlargedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={enlargedIndex}
          onClose={() => setEnlargedIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  frame: { backgroundColor: colors.skeleton },
  // Clears the summary card, which overlaps the foot of the photos.
  counter: { position: 'absolute', right: spacing.gutter, bottom: spacing.xl + spacing.md },
}));
