import { expect, it } from 'vitest';

import { createImportSchool } from '../../../testing/importClient';
import { buildOneRosterFiles } from '../../../testing/importFiles';
import { setUpTestServer } from '../../../testing/testServer';

const server = await setUpTestServer();

function buildFiles(studentNumber: string) {
  return buildOneRosterFiles({ users: [`u2,,s1,student,Cy,Dunn,${studentNumber},09,`] });
}

it("reports a student's new number that an unlisted student has", async () => {
  const school = await createImportSchool(server);
  await school.applyImport('roster', buildFiles('0072'));

  const { errors } = await school.applyImport('roster', buildFiles('710244'));

  expect(errors.problems).toMatchObject([
    { file: 'users.csv', row: 4, message: 'Noah Brooks already has this number.' },
  ]);
});
