import { createServer } from './createServer';
import { serveUntilSignal } from './http/serveUntilSignal';
import { createServices } from './services';
import { loadEnvironment, readSettings, settingsSchema } from './settings';
import { exitOnSettingsError } from './settingsError';

async function runServer(): Promise<void> {
  const settings = readSettings(settingsSchema, loadEnvironment());
  const server = await createServer(await createServices(settings));
  await serveUntilSignal(server, { host: settings.HOST, port: settings.PORT });
}

await runServer().catch(exitOnSettingsError);
