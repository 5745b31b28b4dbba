import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells TanStack Query whether the API is reachable and whether the app is in the foreground. */
export function watchConnectivity(apiUrl: string): void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: response => Promise.resolve(response.ok),
  });
  // `null` means that the check is still running.
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(state =>
      setOnline(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', status => {
      setFocused(status === 'active');
      // iOS sends no network events to an app in the background.
      if (status === 'active') {
        void NetInfo.refresh();
      }
    });
    return () => subscription.remove();
  });
}

/** Checks reachability at once, instead of at the next interval, after a request got no answer. */
export function recheckConnectivity(): void {
  if (onlineManager.isOnline()) {
    void NetInfo.refresh();
  }
}

/** Calls `listener` each time the API becomes reachable or the app returns to the foreground. */
export function subscribeToResume(listener: () => void): void {
  function handleChange(isActive: boolean): void {
    if (isActive) {
      listener();
    }
  }
  onlineManager.subscribe(handleChange);
  focusManager.subscribe(handleChange);
}
