import { hasReasonCode } from '@gareichi/core/client/apiError';
import { useState } from 'react';
import type { ReauthenticationSheetProps } from './ReauthenticationSheet';

interface Reauthentication {
  /**
   * Runs `call`. If the server asks for a recent sign-in, opens the sheet and then runs `call`
   * again. Rejects with the server's error if the user dismisses the sheet.
   */
  runWithReauthentication: <Result>(call: () => Promise<Result>) => Promise<Result>;
  /** The props of the `ReauthenticationSheet` that the screen renders. */
  sheetProps: ReauthenticationSheetProps;
}

export function useReauthentication(): Reauthentication {
  const [prompt, setPrompt] = useState<{ resolve: (isAuthenticated: boolean) => void }>();

  function closePrompt(isAuthenticated: boolean): void {
    prompt?.resolve(isAuthenticated);
    setPrompt(undefined);
  }

  function openPrompt(): Promise<boolean> {
    return new Promise(resolve => setPrompt({ resolve }));
  }

  return {
    async runWithReauthentication(call) {
      try {
        return await call();
      } catch (error) {
        if (hasReasonCode(error, 'reauthentication_required') && (await openPrompt())) {
          return call();
        }
        throw error;
      }
    },
    sheetProps: {
      isOpen: prompt !== undefined,
      onClose: () => closePrompt(false),
      onAuthenticated: () => closePrompt(true),
    },
  };
}
