/** A setting is missing or unusable. The message names the setting and contains no secret. */
export class SettingsError extends Error {}

/** Ends the process with one line for a `SettingsError`, and rethrows any other error. */
export function exitOnSettingsError(error: unknown): never {
  if (!(error instanceof SettingsError)) {
    throw error;
  }
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
