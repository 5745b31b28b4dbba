import type { Mail, Mailer, Sms, SmsGateway } from '@gareichi/server/notifications/senders';

export type OutboxMessage = ({ channel: 'mail' } & Mail) | ({ channel: 'sms' } & Sms);

/** Stands in for SMTP and the SMS gateway, and keeps every message in the order sent. */
export class Outbox implements Mailer, SmsGateway {
  readonly messages: OutboxMessage[] = [];

  sendMail(mail: Mail): Promise<void> {
    this.messages.push({ channel: 'mail', ...mail });
    return Promise.resolve();
  }

  sendSms(sms: Sms): Promise<void> {
    this.messages.push({ channel: 'sms', ...sms });
    return Promise.resolve();
  }
}
