import type { DeviceServices } from '../../domain/device/deviceServices';
import { parseStoredJson } from '../../domain/parseStoredJson';
import {
  storedSessionSchema,
  type SessionStore,
  type StoredSession,
} from '../../domain/session/sessionStore';
import { toError } from '../../domain/toError';

/**
 * Reads the keychain once and serves the session from memory. When the keychain fails, the failure
 * is reported and the session lasts until the app quits.
 */
export async function openSessionStore({
  keychain,
  crashReporter,
}: Pick<DeviceServices, 'keychain' | 'crashReporter'>): Promise<SessionStore> {
  function reportFailure(error: unknown): null {
    crashReporter.recordError(toError(error));
    return null;
  }

  let session = parseStoredJson(
    storedSessionSchema,
    await keychain.readSecret().catch(reportFailure),
  );

  async function saveSession(newSession: StoredSession): Promise<void> {
    session = newSession;
    await keychain.writeSecret(JSON.stringify(newSession)).catch(reportFailure);
  }

  return {
    getSession: () => session,
    saveSession,
    readTokens: () => Promise.resolve(session),
    async writeTokens(tokens) {
      if (session !== null) {
        await saveSession({ ...session, ...tokens });
      }
    },
    async clearTokens() {
      session = null;
      await keychain.deleteSecret().catch(reportFailure);
    },
  };
}
