import nodemailer from 'nodemailer';

const SMS_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Sms {
  /** In E.164 format. */
  to: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export interface SmsGateway {
  sendSms(sms: Sms): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport(smtpUrl);
  return {
    async sendMail(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}

/** Posts each message to `gatewayUrl` as the JSON object `{to, text}`. */
export function createHttpSmsGateway(gatewayUrl: string, bearerToken?: string): SmsGateway {
  return {
    async sendSms(sms) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
        },
        body: JSON.stringify(sms),
        signal: AbortSignal.timeout(SMS_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`SMS gateway returned status ${response.status}`);
      }
    },
  };
}
