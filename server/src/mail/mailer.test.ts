import { startSmtpSink } from '@bellpack/dev/fakes/smtpSink';
import { afterAll, expect, it } from 'vitest';

import { createSmtpMailer } from './mailer';

const smtpSink = await startSmtpSink();
const mailer = createSmtpMailer(smtpSink.url, 'no-reply@bellpack.example');

afterAll(() => smtpSink.close());

/** Returns the mail as it arrived. The sink lists it only if the envelope has no other recipient. */
async function deliverMail(content: { subject?: string; text?: string }) {
  const to = `${crypto.randomUUID()}@users.example`;
  await mailer.sendMail({ to, subject: 'Subject', text: 'Text', ...content });
  return smtpSink.listMail(to)[0];
}

it('adds no header for a line break in the subject', async () => {
  const mail = await deliverMail({
    subject: 'Peña High\r\nBcc: other@users.example\r\nContent-Type: text/html',
  });

  expect(mail).toMatchObject({
    subject: 'Peña High Bcc: other@users.example Content-Type: text/html',
    html: undefined,
  });
});

it.each([
  ['markup', '<a href="https://school.example">Sign in</a>\n'],
  ["SMTP's end-of-data line", 'First\n.\nRCPT TO:<other@users.example>\n'],
])('delivers %s in the body as plain text', async (_description, text) => {
  expect(await deliverMail({ text })).toMatchObject({ text, html: undefined });
});
