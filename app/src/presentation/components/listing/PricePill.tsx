import { formatYen } from '@gareichi/core/money/formatYen';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GRADIENTS } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';

interface PricePillProps {
  price: number;
  size?: 'small' | 'large';
}

export function PricePill({ price, size = 'small' }: PricePillProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.pill, styles[size]]}>
        <Gradient variant="price" />
        <AppText variant={size === 'small' ? 'chip' : 'section'} bold color="onMedia">
          {formatYen(price)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  // Keeps the pill as wide as the price inside a column.
  container: { alignItems: 'flex-start' },
  pill: {
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: GRADIENTS.price.stops[1],
  },
  small: { paddingHorizontal: 10, paddingVertical: 3 },
  large: { paddingHorizontal: spacing.gutter, paddingVertical: 6 },
}));
