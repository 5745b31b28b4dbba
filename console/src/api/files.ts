/** Makes the browser download `contents` under `fileName`. */
export function saveFile(contents: BlobPart, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: 'application/octet-stream' }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href));
}

/** Builds the `form` of an upload route. */
export function createFileForm(file: File): FormData {
  const form = new FormData();
  form.append('file', file);
  return form;
}
