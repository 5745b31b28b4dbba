import { getErrorMessage } from '@gareichi/core/client/errorMessage';
import { onlineManager } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useLanguage } from './useLanguage';

/** Returns a function that gives the text to show for an error. */
export function useErrorMessage(): (error: unknown) => string {
  const language = useLanguage();
  return useCallback(
    error => getErrorMessage(error, language, onlineManager.isOnline()),
    [language],
  );
}
