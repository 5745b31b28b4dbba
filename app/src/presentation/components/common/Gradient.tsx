import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { GRADIENTS } from '../../theme/colors';

/** Fills its parent. Render it first, so that its siblings lie over it. */
export function Gradient({ variant }: { variant: keyof typeof GRADIENTS }): ReactElement {
  const gradientId = useId();
  const { stops, isDiagonal } = GRADIENTS[variant];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={isDiagonal ? 1 : 0}>
            {stops.map((color, index) => (
              <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
