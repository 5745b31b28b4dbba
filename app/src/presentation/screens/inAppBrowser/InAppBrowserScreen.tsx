import { NetworkError } from '@gareichi/core/client/apiError';
import { useState, type ReactElement } from 'react';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Screen } from '../../components/layout/Screen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useResolveUrl } from '../../hooks/useResolveUrl';
import { useServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/types';

export function InAppBrowserScreen({ route }: StackScreenProps<'InAppBrowser'>): ReactElement {
  const { url, title, returnUrl } = route.params;
  const { ui } = useServices();
  const resolveUrl = useResolveUrl();
  const closeScreen = useCloseScreen();
  const [loadError, setLoadError] = useState<NetworkError | null>(null);

  function closeAtReturnUrl(currentUrl: string): void {
    if (returnUrl !== undefined && currentUrl.startsWith(resolveUrl(returnUrl))) {
      closeScreen();
    }
  }

  return (
    <Screen title={title} backButton="close" body="fixed">
      {loadError === null ? (
        <ui.InAppBrowserView
          url={resolveUrl(url)}
          onUrlChange={closeAtReturnUrl}
          onLoadError={() =>
            setLoadError(new NetworkError('The in-app browser failed to load its page'))
          }
        />
      ) : (
        <ErrorState error={loadError} onRetry={() => setLoadError(null)} />
      )}
    </Screen>
  );
}
