import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Column } from '../../components/layout/Stack';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Ignores touches just after mounting, so that a double tap cannot press the next step's button. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column gap="sm" style={{ pointerEvents: acceptsTouches ? 'auto' : 'none' }}>
      {children}
    </Column>
  );
}
