import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { listenOnLoopback } from './listenOnLoopback';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string | undefined;
  attachmentNames: (string | null)[];
}

export interface SmtpSink {
  url: string;
  /** Returns the mail sent to `address`, oldest first. */
  listMail(address: string): ReceivedMail[];
  /** While false, the sink refuses connections. */
  setIsAvailable(isAvailable: boolean): void;
  close(): Promise<void>;
}

async function parseMail(stream: NodeJS.ReadableStream, to: string): Promise<ReceivedMail> {
  const { subject = '', text = '', html, attachments } = await PostalMime.parse(await buffer(stream));
  return { to, subject, text, html, attachmentNames: attachments.map(({ filename }) => filename) };
}

/** Starts an SMTP server on loopback that keeps mail in memory and forwards none. */
export async function startSmtpSink(onMail?: (mail: ReceivedMail) => void): Promise<SmtpSink> {
  const receivedMail: ReceivedMail[] = [];
  let isAvailable = true;
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(isAvailable ? null : new Error('Service unavailable')),
    onData(stream, session, callback) {
      parseMail(stream, session.envelope.rcptTo.map(({ address }) => address).join()).then((mail) => {
        receivedMail.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  // A client that is killed resets its connection, which the server reports as an error event.
  server.on('error', () => undefined);
  const { port } = await listenOnLoopback(server.server);

  return {
    url: `smtp://127.0.0.1:${port}`,
    listMail: (address) => receivedMail.filter((mail) => mail.to === address),
    setIsAvailable(value) {
      isAvailable = value;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
