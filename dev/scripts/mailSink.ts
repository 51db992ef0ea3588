import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { listenOnFreePort } from './ports';

export interface DeliveredMail {
  recipients: string[];
  /** Headers and body, as sent. */
  source: string;
}

/** An SMTP server on loopback that hands each message to `onMail` and delivers none. */
export async function startMailSink(onMail: (mail: DeliveredMail) => unknown) {
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      text(stream)
        .then((source) => onMail({ recipients, source }))
        .then(() => callback(), callback);
    },
  });
  const port = await listenOnFreePort(sink.server);
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    stop: () => new Promise<void>((resolve) => sink.close(resolve)),
  };
}
