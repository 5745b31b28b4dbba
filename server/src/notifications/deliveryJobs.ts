import type { JobDefinition } from '../jobs/jobQueue';
import type { Mail, Sms } from './senders';

export const sendMailJob: JobDefinition<Mail> = {
  name: 'send-mail',
  run: ({ mailer }, mail) => mailer.sendMail(mail),
};

export const sendSmsJob: JobDefinition<Sms> = {
  name: 'send-sms',
  async run({ smsGateway }, sms) {
    await smsGateway?.sendSms(sms);
  },
};
