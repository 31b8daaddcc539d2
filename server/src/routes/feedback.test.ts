import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { SampleUser } from '@bellpack/dev/seed/sampleSchool';
import { feedbackEndpoints } from '@bellpack/domain/api/feedback';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { users } from '../db/schema/accounts';
import { feedback } from '../db/schema/feedback';
import { RATE_LIMIT_RULES } from '../services/rateLimits/rateLimitRules';
import { createTestImage } from '../testing/createTestImage';
import { runCli } from '../testing/runCli';
import { setUpTestServer } from '../testing/testServer';

const FEEDBACK_FIELDS = {
  kind: 'bug',
  text: 'The countdown froze.',
  appVersion: '1.0.0',
  deviceModel: 'Pixel 9',
};

const server = await setUpTestServer();
const screenshotBase64 = (await createTestImage().png().toBuffer()).toString('base64');
let user: SampleUser;

beforeEach(async () => {
  await server.db.delete(feedback);
  user = await server.createUser();
});

function createFeedback(overrides = {}) {
  return server.createClient(user).callEndpoint(feedbackEndpoints.createFeedback, {
    body: { ...FEEDBACK_FIELDS, screenshotBase64: null, ...overrides },
  });
}

function listOperatorMail() {
  return server.smtpSink
    .listMail(server.context.operatorEmail)
    .filter(({ text }) => text.includes(user.email));
}

describe('createFeedback', () => {
  it.each([10, 2000])('stores text of %i characters', async (length) => {
    const text = 'x'.repeat(length);

    await createFeedback({ text });

    expect(await server.db.select().from(feedback)).toMatchObject([
      { ...FEEDBACK_FIELDS, text, userId: user.userId },
    ]);
  });

  it.each([9, 2001])('refuses text of %i characters', async (length) => {
    await expect(createFeedback({ text: 'x'.repeat(length) })).rejects.toMatchObject({
      status: 422,
      field: 'text',
    });
  });

  it.each([
    ['not base64', '%%%', 'validation_failed'],
    ['not an image', Buffer.alloc(5 * 1024 * 1024).toString('base64'), 'invalid_file'],
    ['too large', Buffer.alloc(7 * 1024 * 1024).toString('base64'), 'payload_too_large'],
  ])('stores nothing if the screenshot is %s', async (_description, invalidScreenshot, code) => {
    await expect(createFeedback({ screenshotBase64: invalidScreenshot })).rejects.toMatchObject({ code });

    expect(await server.db.$count(feedback)).toBe(0);
  });

  it('rolls the text back if storing the screenshot fails', async () => {
    await server.db.execute('alter table images add constraint reject_inserts check (false) not valid');
    onTestFinished(async () => {
      await server.db.execute('alter table images drop constraint reject_inserts');
    });

    await expect(createFeedback({ screenshotBase64 })).rejects.toMatchObject({ status: 500 });

    expect(await server.db.$count(feedback)).toBe(0);
  });

  it('limits the requests of one account', async () => {
    for (let index = 0; index < RATE_LIMIT_RULES.feedbackByAccount.maxCount; index++) await createFeedback();

    await expect(createFeedback()).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('the sendFeedback job', () => {
  it('mails the text and the screenshot to the operator', async () => {
    await createFeedback({ screenshotBase64 });

    await server.runJobs();

    expect(listOperatorMail()).toMatchObject([
      {
        subject: 'Bellpack bug report',
        text: expect.stringContaining(FEEDBACK_FIELDS.text),
        attachmentNames: ['screenshot.jpg'],
      },
    ]);
  });

  it('retries after an SMTP failure', async () => {
    await createFeedback();
    server.smtpSink.setIsAvailable(false);
    await server.runJobs();
    server.smtpSink.setIsAvailable(true);

    await server.runDelayedJobs();

    expect(listOperatorMail()).toHaveLength(1);
  });

  it('mails nothing for a deleted account', async () => {
    await createFeedback();
    await server.db.delete(users).where(eq(users.id, user.userId));

    await server.runJobs();

    expect(listOperatorMail()).toEqual([]);
  });
});

describe('export-feedback', () => {
  it('prints each record with its sender', async () => {
    await createFeedback();

    const { stdout } = await runCli(server.databaseUrl, ['export-feedback']);

    expect(JSON.parse(stdout)).toMatchObject([
      { ...FEEDBACK_FIELDS, email: user.email, hasScreenshot: false },
    ]);
  });

  it('writes screenshots to --screenshot-directory', async () => {
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'bellpack-feedback-'));
    onTestFinished(() => rm(outputDirectory, { recursive: true }));
    const { id } = await createFeedback({ screenshotBase64 });

    await runCli(server.databaseUrl, ['export-feedback', '--screenshot-directory', outputDirectory]);

    expect(await readdir(outputDirectory)).toEqual([`${id}.jpg`]);
  });
});
