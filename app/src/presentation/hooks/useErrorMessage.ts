import { ApiError, isRetryableError } from '@gareichi/core/client/apiError';
import { onlineManager } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives the text to show for an error. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error => {
      if (isRetryableError(error)) {
        return t(onlineManager.isOnline() ? 'errors.retry' : 'errors.offline');
      }
      return error instanceof ApiError ? error.message : t('errors.unexpected');
    },
    [t],
  );
}
