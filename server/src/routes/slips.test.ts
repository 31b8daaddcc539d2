import { slipEndpoints } from '@bellpack/domain/api/slips';
import { normalizeCode } from '@bellpack/domain/models/codes';
import { eq } from 'drizzle-orm';
import { extractText } from 'unpdf';
import { expect, it } from 'vitest';

import { claimCodes, joinCodes, parentLinkCodes } from '../db/schema/memberships';
import { hashSecret } from '../services/codes/secrets';
import { updateRosterRow } from '../testing/rosterFixture';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();

async function createSlipsText(school, options = {}) {
  const body = { grade: null, isUnclaimedOnly: false, language: 'en', ...options };
  const { bytes } = await server.createClient(school.admin).callEndpoint(slipEndpoints.createSlips, { body });
  return (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
}

/** Returns the roster entry id that each code printed under `label` unlocks. */
async function listCodeOwners(text, label, table) {
  const rows = await server.db.select().from(table);
  return [...text.matchAll(new RegExp(`${label}\\s(\\w{4}-\\w{4}-\\w{4})`, 'g'))].map(
    ([, code]) => rows.find((row) => row.codeHash === hashSecret(normalizeCode(code)))?.rosterEntryId,
  );
}

it('prints one slip for each active student, by grade and name', async () => {
  const school = await server.createSchool();
  await updateRosterRow(server, school.ids['Jordan Lee'], { active: false });

  const text = await createSlipsText(school);

  expect(text.match(/\w+ \w+(?=\sGrade)/g)).toEqual(['Diego Torres', 'Ava Nguyen', 'Maya Torres']);
});

it('prints a claim code only for a student who has not signed up', async () => {
  const school = await server.createSchool();

  const text = await createSlipsText(school, { grade: 10 });

  expect(await listCodeOwners(text, 'Claim code', claimCodes)).toEqual([school.ids['Ava Nguyen']]);
});

it('prints no claim code for a student without a number', async () => {
  const school = await server.createSchool();
  await updateRosterRow(server, school.ids['Diego Torres'], { studentNumber: null });

  const text = await createSlipsText(school, { grade: 9 });

  expect(await listCodeOwners(text, 'Claim code', claimCodes)).toEqual([]);
});

it('prints two linked-student codes for a student', async () => {
  const school = await server.createSchool();

  const text = await createSlipsText(school, { grade: 10, isUnclaimedOnly: true });

  const studentId = school.ids['Ava Nguyen'];
  expect(await listCodeOwners(text, 'Linked-student code', parentLinkCodes)).toEqual([studentId, studentId]);
});

it("prints the school's existing join codes", async () => {
  const school = await server.createSchool();

  const text = await createSlipsText(school, { grade: 9 });

  expect(text.match(/(?<=Join code\s)\w+/g)).toEqual([school.joinCodes.student, school.joinCodes.parent]);
});

it('creates join codes if the school has none', async () => {
  const school = await server.createSchool();
  await server.db.delete(joinCodes).where(eq(joinCodes.schoolId, school.schoolId));

  const text = await createSlipsText(school, { grade: 9 });

  const rows = await server.db
    .select()
    .from(joinCodes)
    .where(eq(joinCodes.schoolId, school.schoolId))
    .orderBy(joinCodes.role);
  expect(text.match(/(?<=Join code\s)\w+/g)).toEqual(rows.map(({ code }) => code));
});

it('prints a name with diacritics and PDF syntax as typed', async () => {
  const school = await server.createSchool();
  const name = 'Zoë Nguyễn) Tj \\ <b>';
  await updateRosterRow(server, school.ids['Diego Torres'], { name });

  expect(await createSlipsText(school, { grade: 9 })).toContain(name);
});

it('prints in the requested language', async () => {
  expect(await createSlipsText(await server.createSchool(), { language: 'es' })).toContain(
    'Para padres y tutores',
  );
});

it('refuses options that match no student', async () => {
  await expect(createSlipsText(await server.createSchool(), { grade: 3 })).rejects.toMatchObject({
    code: 'invalid_state',
  });
});
