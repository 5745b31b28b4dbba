import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, log, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../../domain/device/deviceServices';

/** Reports nothing in a build without the Firebase configuration file, which has no Firebase app. */
export function createCrashReporter(): CrashReporter {
  if (getApps().length === 0) {
    return { recordError: () => {}, addBreadcrumb: () => {} };
  }

  // getCrashlytics also installs the handlers for unhandled errors and promise rejections.
  const crashlytics = getCrashlytics();
  return {
    recordError: error => recordError(crashlytics, error),
    addBreadcrumb: message => log(crashlytics, message),
  };
}
