import nodemailer from 'nodemailer';

const SMS_TIMEOUT_MS = 10_000;
// The defaults are minutes long, during which one stalled connection would delay all other mail.
const SMTP_TIMEOUTS_MS = {
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 25_000,
};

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

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Drops the server's reply and any envelope error's text, because they quote the recipient. */
function redactSmtpError({ code, command, responseCode, message }: SmtpError): Error {
  const detail = responseCode ?? (command === 'CONN' ? message : 'no reply code');
  return new Error(`SMTP command ${command} failed with ${code} (${detail})`);
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS_MS });
  return {
    async sendMail(mail) {
      await transport.sendMail({ from, ...mail }).catch((error: SmtpError) => {
        throw redactSmtpError(error);
      });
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
