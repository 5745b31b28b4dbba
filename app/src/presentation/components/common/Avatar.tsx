import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Icon } from './Icon';
import { Photo } from './Photo';

const AVATAR_SIZES = {
  small: { diameter: 32, iconSize: 'small' },
  medium: { diameter: 48, iconSize: 'large' },
  large: { diameter: 80, iconSize: 'hero' },
} as const;

interface AvatarProps {
  uri: string | null | undefined;
  size?: keyof typeof AVATAR_SIZES;
}

/** Decorative: the member's nickname always stands beside it. */
export function Avatar({ uri, size = 'medium' }: AvatarProps): ReactElement {
  const styles = useStyles();
  const { diameter, iconSize } = AVATAR_SIZES[size];
  return (
    <View style={[styles.circle, { width: diameter, height: diameter }]}>
      {uri ? (
        <Photo uri={uri} label={null} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={UserRound} size={iconSize} color="label" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
}));
