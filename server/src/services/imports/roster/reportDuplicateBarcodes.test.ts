import { expect, it } from 'vitest';

import { createImportSchool } from '../../../testing/importClient';
import { buildOneRosterFiles } from '../../../testing/importFiles';
import { setUpTestServer } from '../../../testing/testServer';

const TEACHER_BARCODE_VALUE = 'T-2041';

const server = await setUpTestServer();

function buildFiles(studentNumber: string) {
  return buildOneRosterFiles({ users: [`u2,,s1,student,Noah,Brooks,${studentNumber},07,`] });
}

async function renumberCardholder(studentNumber: string) {
  const school = await createImportSchool(server);
  await school.applyImport('roster', buildFiles('710244'));
  return school.applyImport('roster', buildFiles(studentNumber));
}

it("reports a cardholder's new number that another card encodes", async () => {
  const { errors } = await renumberCardholder(TEACHER_BARCODE_VALUE);

  expect(errors.problems).toMatchObject([
    { file: 'users.csv', row: 4, message: expect.stringContaining('as its barcode') },
  ]);
});

it("accepts a cardholder's new number that no card encodes", async () => {
  const { changes } = await renumberCardholder('990001');

  expect(changes).toMatchObject([{ entity: 'students', updated: { count: 1 } }]);
});
