import type { ReactElement, ReactNode } from 'react';
import { Column } from './Stack';

interface OverlayBackgroundProps {
  isCovered: boolean;
  children: ReactNode;
}

/**
 * Hides what lies behind a sheet or a dialog from screen readers. `aria-modal` hides only sibling
 * views on iOS, and nothing on Android.
 */
export function OverlayBackground({ isCovered, children }: OverlayBackgroundProps): ReactElement {
  return (
    <Column
      grow
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </Column>
  );
}
