/**
 * Returns the `sources` of a source map that lie in the repository's dev/, test/ or bench/.
 * Metro writes each source relative to the repository root, with a leading slash.
 */
export function findToolingSources(sources: string[]): string[] {
  if (!sources.includes('/app/index.js')) {
    throw new Error('sources lacks /app/index.js, so its paths are not relative to the repository');
  }
  return sources.filter(source => /^\/(dev|test|bench)\//.test(source));
}
