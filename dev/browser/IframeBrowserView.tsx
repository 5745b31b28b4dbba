import type { ReactElement, SyntheticEvent } from 'react';
import type { InAppBrowserViewProps } from '../../app/src/presentation/context/appEnvironment';

/** Stands in for the web view. A browser reveals only the URLs of same-origin pages. */
export function IframeBrowserView({ url, onUrlChange }: InAppBrowserViewProps): ReactElement {
  function reportUrl(event: SyntheticEvent<HTMLIFrameElement>): void {
    const loadedDocument = event.currentTarget.contentDocument;
    if (loadedDocument !== null) {
      onUrlChange(loadedDocument.URL);
    }
  }

  return (
    <iframe
      title="In-app browser"
      src={url}
      onLoad={reportUrl}
      style={{ flex: 1, border: 0, background: 'white' }}
    />
  );
}
