import { useMutation } from '@tanstack/react-query';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

interface CodeRequestOptions<Body> {
  sendCode: (body: Body) => Promise<unknown>;
  onSent: (body: Body) => void;
  onError: (error: unknown) => void;
}

interface CodeRequest {
  requestCode: () => void;
  isPending: boolean;
}

/** Submits the form that asks for a one-time code, and that `CodeEntry` then replaces. */
export function useCodeRequest<Values extends FieldValues, Body>(
  form: UseFormReturn<Values, unknown, Body>,
  { sendCode, onSent, onError }: CodeRequestOptions<Body>,
): CodeRequest {
  const { mutate, isPending } = useMutation({
    mutationFn: sendCode,
    // A KeyboardAvoidingView ignores a keyboard that is already open when it mounts.
    onMutate: () => Keyboard.dismiss(),
    onSuccess: (_output, body) => onSent(body),
    onError,
  });
  return { requestCode: () => void form.handleSubmit(body => mutate(body))(), isPending };
}
