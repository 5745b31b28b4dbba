import { oneTimeCodeSchema } from '@gareichi/core/accounts/oneTimeCode';
import { hasReasonCode } from '@gareichi/core/client/apiError';
import { createParseOptions } from '@gareichi/core/validation/fieldErrors';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLanguage } from '../../hooks/useLanguage';

interface CodeSubmission {
  /** The props of a `CodeField`. */
  field: { code: string; onChange: (code: string) => void; error: string | undefined };
  isPending: boolean;
  submitCode: () => void;
}

/** Holds a one-time code as it is typed, and reports a rejection of `onSubmit` beneath it. */
export function useCodeSubmission(
  onSubmit: (code: string) => Promise<unknown>,
  { submitsWhenComplete }: { submitsWhenComplete: boolean },
): CodeSubmission {
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const submission = useMutation({
    mutationFn: onSubmit,
    onError(failure) {
      setError(getErrorMessage(failure));
      if (
        hasReasonCode(failure, 'invalid_code') ||
        hasReasonCode(failure, 'too_many_code_attempts')
      ) {
        setCode('');
      }
    },
  });

  function validateAndSendCode(submittedCode: string): void {
    const result = oneTimeCodeSchema.safeParse(submittedCode, createParseOptions(language));
    setError(result.error?.issues[0]?.message);
    if (result.success && !submission.isPending) {
      submission.mutate(result.data);
    }
  }

  function changeCode(newCode: string): void {
    setCode(newCode);
    setError(undefined);
    if (submitsWhenComplete && oneTimeCodeSchema.safeParse(newCode).success) {
      validateAndSendCode(newCode);
    }
  }

  return {
    field: { code, onChange: changeCode, error },
    isPending: submission.isPending,
    submitCode: () => validateAndSendCode(code),
  };
}
