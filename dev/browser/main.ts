import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { createApp } from '../../app/src/App';
import { createBrowserDevice } from './device/createBrowserDevice';
import { IframeBrowserView } from './IframeBrowserView';
import { BROWSER_LINK_CONFIG } from './screenPaths';

const App = createApp({
  apiUrl: location.origin,
  device: createBrowserDevice(),
  ui: {
    InAppBrowserView: IframeBrowserView,
    // BottomSheetTextInput calls a TextInput method that react-native-web lacks.
    SheetTextInput: TextInput,
    // A covered screen gets `display: none`, so its FlashList measures zero and mounts every row.
    pushedScreenOptions: { presentation: 'transparentModal' },
    linkConfig: BROWSER_LINK_CONFIG,
  },
});

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with the id "root"');
}
createRoot(rootElement).render(createElement(App));
