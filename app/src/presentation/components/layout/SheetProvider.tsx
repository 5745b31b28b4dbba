import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { OverlayBackground } from './OverlayBackground';

/** Counts a sheet as open until the returned function is called. */
type RegisterOpenSheet = () => () => void;

export const OpenSheetContext = createContext<RegisterOpenSheet | null>(null);

export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <OpenSheetContext value={registerOpenSheet}>
      <BottomSheetModalProvider>
        <OverlayBackground isCovered={openSheetCount > 0}>{children}</OverlayBackground>
      </BottomSheetModalProvider>
    </OpenSheetContext>
  );
}
