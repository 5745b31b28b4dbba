import { useEffect, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { InAppBrowserViewProps } from '../context/appEnvironment';
import { isHttpUrl, isNavigationAllowed } from './webUrls';

// WebView passes an address outside originWhitelist to another app. Matching every origin leaves
// the decision to onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];

/** Shows http and https pages only. Cookies do not carry over from one view to the next. */
export function InAppBrowserView({
  url,
  onUrlChange,
  onLoadError,
}: InAppBrowserViewProps): ReactElement | null {
  const lastReportedUrl = useRef<string>(null);
  // Android loads the initial address without calling onShouldStartLoadWithRequest.
  const isInitialUrlAllowed = isHttpUrl(url);

  useEffect(() => {
    if (!isInitialUrlAllowed) {
      onLoadError();
    }
  }, [isInitialUrlAllowed, onLoadError]);

  function reportUrl(pageUrl: string): void {
    if (isHttpUrl(pageUrl) && pageUrl !== lastReportedUrl.current) {
      lastReportedUrl.current = pageUrl;
      onUrlChange(pageUrl);
    }
  }

  function handleLoadRequest(request: { url: string; isTopFrame: boolean }): boolean {
    if (request.isTopFrame) {
      reportUrl(request.url);
    }
    return isNavigationAllowed(request.url);
  }

  if (!isInitialUrlAllowed) {
    return null;
  }
  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleLoadRequest}
      onNavigationStateChange={state => reportUrl(state.url)}
      onError={onLoadError}
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
      incognito
      startInLoadingState
    />
  );
}
