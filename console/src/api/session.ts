import { type TokenPair, tokenPairSchema } from '@gareichi/core/api/authRoutes';
import type { TokenStore } from '@gareichi/core/client/tokenManager';
import { readLocalStorageValue } from '@mantine/hooks';
import { useSyncExternalStore } from 'react';
import { STORAGE_KEYS } from '../storageKeys';
import { queryClient } from './queryClient';

const listeners = new Set<() => void>();

export function getStoredTokens(): TokenPair | null {
  return (
    tokenPairSchema.safeParse(readLocalStorageValue({ key: STORAGE_KEYS.tokens })).data ?? null
  );
}

function handleTokensChange(): void {
  if (!getStoredTokens()) {
    queryClient.clear();
  }
  listeners.forEach(listener => listener());
}

// Signing in or out in one tab applies to all of them.
window.addEventListener('storage', event => {
  if (event.key === STORAGE_KEYS.tokens) {
    handleTokensChange();
  }
});

export const tokenStore: TokenStore = {
  readTokens: () => Promise.resolve(getStoredTokens()),
  writeTokens({ accessToken, refreshToken }) {
    localStorage.setItem(STORAGE_KEYS.tokens, JSON.stringify({ accessToken, refreshToken }));
    handleTokensChange();
    return Promise.resolve();
  },
  clearTokens() {
    localStorage.removeItem(STORAGE_KEYS.tokens);
    handleTokensChange();
    return Promise.resolve();
  },
};

function subscribeToTokens(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useIsSignedIn(): boolean {
  return useSyncExternalStore(subscribeToTokens, () => getStoredTokens() !== null);
}
