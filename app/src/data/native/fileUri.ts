/**
 * Converts an absolute path or a `file:` URI to the `file:///` form. The compressor returns
 * `file:/data/...` on Android, which the file system library would treat as a relative path.
 */
export function toFileUri(pathOrUri: string): string {
  return pathOrUri.replace(/^(file:)?\/+/, 'file:///');
}
