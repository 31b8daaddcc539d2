import sharp from 'sharp';
import { expect, it } from 'vitest';

import { createImportSchool } from '../../testing/importClient';
import { buildTextFile, buildZipFile } from '../../testing/importFiles';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();

const bytes = await sharp({ create: { width: 30, height: 40, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();
const photo = { name: 'Grade 7/710244.PNG', bytes };

it('puts a photo on the card of the student that it is named after', async () => {
  const school = await createImportSchool(server);

  await school.applyImport('photos', buildZipFile([photo]));

  expect((await server.createClient(school.student).getPersonalData()).idCard?.photoUrl).toEqual(
    expect.any(String),
  );
});

it('changes nothing when the same zip is imported again', async () => {
  const school = await createImportSchool(server);
  await school.applyImport('photos', buildZipFile([photo]));

  expect((await school.applyImport('photos', buildZipFile([photo]))).changes).toEqual([]);
});

it.each([{ name: '999.png', bytes }, buildTextFile('710318.jpg', 'not an image')])(
  'skips $name with a warning',
  async (file) => {
    const school = await createImportSchool(server);

    expect(await school.applyImport('photos', buildZipFile([photo, file]))).toMatchObject({
      changes: [{ created: { count: 1 } }],
      warnings: { problems: [{ file: file.name }] },
    });
  },
);

it('refuses two photos of one student', async () => {
  const school = await createImportSchool(server);

  expect(
    (await school.applyImport('photos', buildZipFile([photo, { name: 'Retakes/710244.png', bytes }]))).errors
      .count,
  ).toBe(1);
});
