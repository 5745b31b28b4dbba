import { hasReasonCode } from '@gareichi/core/client/apiError';
import { getErrorMessage } from '@gareichi/core/client/errorMessage';
import { notifications } from '@mantine/notifications';
import { getLanguage, i18n } from '../../i18n/i18n';

const ERROR_TOAST_DURATION_MS = 10_000;

export function describeError(error: unknown): string {
  return getErrorMessage(error, getLanguage(), navigator.onLine);
}

export function showSuccessToast(message: string): void {
  notifications.show({ color: 'green', message, withCloseButton: false });
}

export function showFailureToast(message: string): void {
  notifications.show({
    color: 'red',
    message,
    autoClose: ERROR_TOAST_DURATION_MS,
    closeButtonProps: { 'aria-label': i18n.t('actions.close') },
  });
}

/** Skips the refusal that `ReauthenticationPrompt` answers with a dialog. */
export function showErrorToast(error: unknown): void {
  if (!hasReasonCode(error, 'reauthentication_required')) {
    showFailureToast(describeError(error));
  }
}
