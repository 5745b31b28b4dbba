const { existsSync } = require('node:fs');
const path = require('node:path');

const hasIosFirebaseFile = existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

// Crashlytics adds an Xcode build phase that fails when GoogleService-Info.plist is missing.
module.exports = {
  dependencies: hasIosFirebaseFile
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
