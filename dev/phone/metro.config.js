import appConfig from '../../app/metro.config.js';

/** Serves dev/phone/main.ts when a debug build requests its entry point. */
function rewriteRequestUrl(url) {
  return appConfig.server
    .rewriteRequestUrl(url)
    .replace('/app/index.bundle', '/dev/phone/main.bundle');
}

export default {
  ...appConfig,
  server: { ...appConfig.server, rewriteRequestUrl },
  watchFolders: [...appConfig.watchFolders, import.meta.dirname],
};
