import type { CategoryId } from '@gareichi/core/listings/listingOptions';
import type { LucideIcon, LucideProps } from 'lucide-react-native';
import Package from 'lucide-react-native/icons/package';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import { forwardRef } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Draws `pathData` as Lucide does: on a 24-unit grid, with round strokes. */
function createPartIcon(pathData: string): LucideIcon {
  return forwardRef<Svg, LucideProps>(function PartIcon({ size, color, strokeWidth }, ref) {
    return (
      <Svg ref={ref} width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={pathData}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  });
}

const Piston = createPartIcon(
  'M7 2h10a1 1 0 0 1 1 1v8H6V3a1 1 0 0 1 1-1zM6 6h12M12 11v5M9 19a3 3 0 1 0 6 0 3 3 0 1 0-6 0',
);
const Silencer = createPartIcon(
  'M2 20h2a4 4 0 0 0 3.2-1.6L9 16M7 13l10-8 4 5-10 8-3-1zM19 7.5 22 5',
);
const Spring = createPartIcon(
  'M10 3.5a2 2 0 1 0 4 0 2 2 0 1 0-4 0M10 20.5a2 2 0 1 0 4 0 2 2 0 1 0-4 0M12 5.5V8M12 16v2.5M7 9l10-2M7 13l10-2M7 17l10-2',
);
const BrakeDisc = createPartIcon(
  'M11 4a9 9 0 1 0 9 9M14 2.5A11 11 0 0 1 21.5 10L17 11a6.5 6.5 0 0 0-4-4zM8.5 13a2.5 2.5 0 1 0 5 0 2.5 2.5 0 1 0-5 0M6.5 9h.01M6 16h.01M13 18.5h.01',
);
const FuelTank = createPartIcon('M2 17v-3c0-4 3-6 7-6 6 0 11 4 13 9zM7 8V5h4v3M6 13h6');
const Wheel = createPartIcon(
  'M2 12a10 10 0 1 0 20 0 10 10 0 1 0-20 0M6 12a6 6 0 1 0 12 0 6 6 0 1 0-12 0M12 6v6l5 3M12 12l-5 3',
);
const Helmet = createPartIcon(
  'M4 17.5A9.5 9.5 0 1 1 21.5 13v5a3 3 0 0 1-3.5 3zM21 10h-9a2 2 0 0 0-.6 4l10 2',
);

export const CATEGORY_ICONS: Record<CategoryId, LucideIcon> = {
  engine: Piston,
  exhaust: Silencer,
  suspension: Spring,
  brakes: BrakeDisc,
  exterior: FuelTank,
  electrical: Zap,
  tyres_wheels: Wheel,
  gear_helmets: Helmet,
  tools: Wrench,
  other: Package,
};
