import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './listenOnLoopback';

export interface FakeSmtp {
  url: string;
  /** The source of each mail, added before it is acknowledged. */
  receivedMails: string[];
  /** Rejects every recipient with a temporary error that quotes the address, as real servers do. */
  isFailing: boolean;
  /** Received mail is acknowledged once this resolves. */
  acknowledgement: Promise<unknown>;
  close: () => Promise<void>;
}

export async function startFakeSmtp(): Promise<FakeSmtp> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, reply) {
      const error = Object.assign(new Error(`<${address}>: try later`), { responseCode: 451 });
      reply(smtp.isFailing ? error : null);
    },
    onData(stream, _session, reply) {
      void text(stream).then(async source => {
        smtp.receivedMails.push(source);
        await smtp.acknowledgement;
        reply();
      }, reply);
    },
  });
  // A client that is killed resets its connection, which is no failure of this server.
  smtpServer.on('error', () => undefined);

  const smtp: FakeSmtp = {
    url: `smtp://${await listenOnLoopback(smtpServer.server)}`,
    receivedMails: [],
    isFailing: false,
    acknowledgement: Promise.resolve(),
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
  return smtp;
}
