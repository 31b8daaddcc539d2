import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MILLISECONDS = 20_000;

/** Plain text only, so that users' text is never interpreted as markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer }[];
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MILLISECONDS,
    greetingTimeout: SMTP_TIMEOUT_MILLISECONDS,
    socketTimeout: SMTP_TIMEOUT_MILLISECONDS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: senderAddress });
    },
  };
}
