import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showFailureToast, describeError } from '../components/feedback/toasts';

/** Uploads several files. Those that fail are named in a toast, and the others are kept in order. */
export function useFileUploads<Upload>(
  uploadFile: (file: File) => Promise<Upload>,
  onUploaded: (uploads: Upload[]) => void,
): UseMutationResult<Upload[], Error, File[]> {
  async function uploadOrReport(file: File): Promise<Upload[]> {
    try {
      return [await uploadFile(file)];
    } catch (error) {
      showFailureToast(`${file.name}: ${describeError(error)}`);
      return [];
    }
  }

  return useMutation({
    mutationFn: async (files: File[]) => (await Promise.all(files.map(uploadOrReport))).flat(),
    onSuccess: onUploaded,
  });
}
