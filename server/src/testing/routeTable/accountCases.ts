import { randomUUID } from 'node:crypto';

import { issueRosterCode } from '@bellpack/dev/seed/issueSampleCodes';
import { SAMPLE_PASSWORD, type SampleUser } from '@bellpack/dev/seed/sampleSchool';
import { authEndpoints } from '@bellpack/domain/api/auth';
import { deviceEndpoints } from '@bellpack/domain/api/devices';
import { feedbackEndpoints } from '@bellpack/domain/api/feedback';
import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import { eq } from 'drizzle-orm';

import { memberships } from '../../db/schema/memberships';
import { rosterEntries } from '../../db/schema/roster';
import { issueEmailCode } from '../../services/accounts/emailCodes';
import { ADMINS, defineCase, EVERYONE, generateName, MEMBERS, USERS } from './routeCase';
import { PNG_BYTES, type RouteFixture } from './routeFixture';

/** Returns the caller's membership to its state before Profile Setup. */
async function resetProfile({ context }: RouteFixture, { userId }: SampleUser) {
  await context.db
    .update(memberships)
    .set({ rosterEntryId: null, isProfileComplete: false })
    .where(eq(memberships.userId, userId));
}

export const accountCases = [
  defineCase(authEndpoints.signUp, EVERYONE, () => ({
    body: { email: `${randomUUID()}@users.example`, password: SAMPLE_PASSWORD },
  })),
  defineCase(authEndpoints.signIn, EVERYONE, (_fixture, { email }) => ({
    body: { email, password: SAMPLE_PASSWORD },
  })),
  defineCase(authEndpoints.requestPasswordReset, EVERYONE, (_fixture, { email }) => ({ body: { email } })),
  defineCase(authEndpoints.resetPassword, EVERYONE, async ({ context }, { userId, email }) => ({
    body: {
      email,
      code: await issueEmailCode(context, userId, 'password_reset'),
      newPassword: SAMPLE_PASSWORD,
    },
  })),
  defineCase(authEndpoints.signOut, USERS),
  defineCase(authEndpoints.requestEmailVerification, USERS),
  defineCase(authEndpoints.verifyEmail, USERS, async ({ context }, { userId }) => ({
    body: { code: await issueEmailCode(context, userId, 'email_verification') },
  })),
  defineCase(authEndpoints.changePassword, USERS, () => ({
    body: { currentPassword: SAMPLE_PASSWORD, newPassword: SAMPLE_PASSWORD },
  })),
  defineCase(authEndpoints.deleteAccount, USERS, () => ({ body: { currentPassword: SAMPLE_PASSWORD } })),

  defineCase(deviceEndpoints.registerDevice, USERS, () => ({
    body: { pushToken: 'ab12', platform: 'ios', language: 'en' },
  })),
  defineCase(deviceEndpoints.unregisterDevice, USERS),
  defineCase(feedbackEndpoints.createFeedback, USERS, () => ({
    body: {
      kind: 'bug',
      text: 'The week view is blank.',
      appVersion: '1.0.0',
      deviceModel: 'Pixel 9',
      screenshotBase64: PNG_BYTES.toString('base64'),
    },
  })),

  defineCase(
    membershipEndpoints.joinSchool,
    { ...USERS, formerMember: 403 },
    ({ joinCodes, student }, caller) => {
      const role = caller === student ? 'student' : 'parent';
      return { body: { code: joinCodes[role], role } };
    },
  ),
  defineCase(membershipEndpoints.completeProfile, MEMBERS, async (fixture, caller) => {
    await resetProfile(fixture, caller);
    return { body: { displayName: 'Sam Reyes', grade: 9, studentNumber: '71', linkCodes: [null] } };
  }),
  defineCase(membershipEndpoints.claimRosterEntry, { ...MEMBERS, parent: 403 }, async (fixture, caller) => {
    await resetProfile(fixture, caller);
    const role = caller === fixture.student ? 'student' : 'teacher';
    const studentNumber = generateName();
    const rosterEntryId = await fixture.insertRecord(rosterEntries, {
      role,
      name: 'Sam Reyes',
      studentNumber,
    });
    return {
      body: { studentNumber, claimCode: await issueRosterCode(fixture.context, 'claim', rosterEntryId) },
    };
  }),
  defineCase(membershipEndpoints.requestClaimCode, { ...MEMBERS, parent: 403 }, ({ unclaimedStudent }) => ({
    body: { studentNumber: unclaimedStudent.studentNumber },
  })),
  defineCase(membershipEndpoints.linkStudent, { ...ADMINS, admin: 403, parent: 200 }, async (fixture) => {
    const rosterEntryId = await fixture.insertRecord(rosterEntries, { role: 'student', name: 'Sam Reyes' });
    return { body: { linkCode: await issueRosterCode(fixture.context, 'parentLink', rosterEntryId) } };
  }),
  defineCase(membershipEndpoints.leaveSchool, MEMBERS),
];
