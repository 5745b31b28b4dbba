import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

// The two shapes of assets/brand/mark.svg.
const GARAGE_PATH =
  'M30 4.5a4.5 4.5 0 0 1 4 0l24.5 12.3a4.5 4.5 0 0 1 2.5 4V57a3 3 0 0 1-3 3h-3a3 3 0 0 1-3-3V24L32 14 12 24v33a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V20.8a4.5 4.5 0 0 1 2.5-4z';
const NUT_PATH =
  'M30.5 25.6a3 3 0 0 1 3 0l12.4 7.1a3 3 0 0 1 1.5 2.6v14.6a3 3 0 0 1-1.5 2.6l-12.4 7.1a3 3 0 0 1-3 0l-12.4-7.1a3 3 0 0 1-1.5-2.6V35.3a3 3 0 0 1 1.5-2.6zM32 35.6a7 7 0 1 0 0 14 7 7 0 0 0 0-14z';

interface LogoProps {
  size: number;
  color: string;
}

/** The Gareichi mark: a hex nut inside a garage. Decorative, so screen readers skip it. */
export function Logo({ size, color }: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path d={GARAGE_PATH} fill={color} />
      <Path d={NUT_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
