import type { ServerServices } from './context';
import { createLogger } from './logger';
import { assertWritableMediaDirectory, createDirectoryMediaStore } from './media/mediaStore';
import { createHttpSmsGateway, createSmtpMailer } from './notifications/senders';
import { CONSOLE_DIRECTORY } from './paths';
import { KomojuProcessor } from './payments/komoju/komojuProcessor';
import { toOperatorBank } from './proceeds/operatorBank';
import type { Settings } from './settings';

/** Builds the production services that `settings` describe. */
export async function createServices(settings: Settings): Promise<ServerServices> {
  await assertWritableMediaDirectory(settings.MEDIA_DIRECTORY);
  return {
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
    logger: createLogger(settings.LOG_LEVEL),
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
  };
}
