import { serve } from '@hono/node-server';
import { createServer } from './createServer';
import { createLogger } from './logger';
import { createDirectoryMediaStore } from './media/mediaStore';
import { createHttpSmsGateway, createSmtpMailer } from './notifications/senders';
import { CONSOLE_DIRECTORY } from './paths';
import { KomojuProcessor } from './payments/komoju/komojuProcessor';
import { toOperatorBank } from './proceeds/operatorBank';
import { readSettings, settingsSchema } from './settings';
import { exitOnSettingsError } from './settingsError';

async function startServer(): Promise<void> {
  const settings = readSettings(settingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const server = await createServer({
    config: {
      operatorBank: toOperatorBank(settings),
      publicUrl: settings.PUBLIC_URL,
      tokenSecret: settings.TOKEN_SECRET,
      consoleDirectory: CONSOLE_DIRECTORY,
      termsUrl: settings.TERMS_URL,
      privacyUrl: settings.PRIVACY_URL,
    },
    databaseUrl: settings.DATABASE_URL,
    clock: { now: () => new Date() },
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    smsGateway: settings.SMS_GATEWAY_URL
      ? createHttpSmsGateway(settings.SMS_GATEWAY_URL, settings.SMS_GATEWAY_TOKEN)
      : null,
    mediaStore: createDirectoryMediaStore(settings.MEDIA_DIRECTORY),
    paymentProcessor: new KomojuProcessor({
      apiUrl: settings.KOMOJU_API_URL,
      secretKey: settings.KOMOJU_SECRET_KEY,
      webhookSecret: settings.KOMOJU_WEBHOOK_SECRET,
      cashCaps: { store: settings.STORE_PAYMENT_CAP, atm: settings.ATM_PAYMENT_CAP },
    }),
  });

  const httpServer = serve(
    { fetch: server.app.fetch, port: settings.PORT, hostname: settings.HOST },
    address => logger.info(address, 'Server is listening'),
  );
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => httpServer.close(() => void server.close()));
  }
}

await startServer().catch(exitOnSettingsError);
