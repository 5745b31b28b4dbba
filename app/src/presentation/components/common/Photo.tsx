import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useResolveUrl } from '../../hooks/useResolveUrl';
import { createStyles } from '../../theme/createStyles';

interface PhotoProps {
  /** A URL, a path on the API's origin or a local file. Without one, only the frame shows. */
  uri: string | null | undefined;
  /** What a screen reader announces, or `null` when the text beside the photo says the same. */
  label: string | null;
  thumbhash?: string | null;
  fit?: 'cover' | 'contain';
  /** Makes a square of this edge with rounded corners. Otherwise `style` sets the shape. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  uri,
  label,
  thumbhash,
  fit = 'cover',
  size,
  style,
}: PhotoProps): ReactElement {
  const styles = useStyles();
  const resolveUrl = useResolveUrl();
  return (
    <View
      aria-hidden={label === null}
      style={[
        styles.frame,
        fit === 'cover' && styles.filledFrame,
        size !== undefined && [styles.thumbnail, { width: size, height: size }],
        style,
      ]}
    >
      {uri ? (
        <Image
          source={{ uri: resolveUrl(uri) }}
          recyclingKey={uri}
          placeholder={thumbhash ? { thumbhash } : undefined}
          contentFit={fit}
          placeholderContentFit={fit}
          cachePolicy="memory-disk"
          accessible={label !== null}
          accessibilityLabel={label ?? ''}
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: { overflow: 'hidden' },
  filledFrame: { backgroundColor: colors.skeleton },
  thumbnail: { borderRadius: radii.photo },
}));
