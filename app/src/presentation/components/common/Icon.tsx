import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

const ICON_SIZES = { small: 16, medium: 20, large: 24, hero: 40 } as const;

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = 'medium',
  color = 'text',
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={ICON_SIZES[size]}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={size === 'hero' ? 1.75 : 2}
      />
    </View>
  );
}
