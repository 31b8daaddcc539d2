import { importEndpoints } from '@bellpack/domain/api/imports';
import { buildSheetTemplate } from '@bellpack/domain/imports/sheetTemplates';
import { expect, it, onTestFinished } from 'vitest';

import { buildImportRequest, createImportSchool } from '../testing/importClient';
import { buildOneRosterFiles, buildTextFile } from '../testing/importFiles';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();
const { pool } = server.context;

const sheet = buildTextFile('roster.csv', 'Student number,Name', '1,Ana');

it('writes nothing in a preview', async () => {
  const school = await createImportSchool(server);

  const { changes } = await school.previewImport('roster', sheet);

  expect(changes).toMatchObject([{ entity: 'students', created: { count: 1, records: [{ label: 'Ana' }] } }]);
  expect(await school.findStudent('1')).toBeUndefined();
});

it('imports no row of a file that has an error', async () => {
  const school = await createImportSchool(server);

  await school.applyImport('roster', buildTextFile('roster.csv', 'Student number,Name', '1,Ana', '2,'));

  expect(await school.findStudent('1')).toBeUndefined();
});

it('rolls back the earlier writes if a later one fails', async () => {
  const school = await createImportSchool(server);
  await pool.query(`alter table courses add constraint rejects_title check (title <> 'Rejected')`);
  const file = buildTextFile('roster.csv', 'Student number,Name,Course', '1,Ana,Rejected');

  await expect(school.applyImport('roster', file)).rejects.toBeDefined();

  expect(await school.findStudent('1')).toBeUndefined();
});

it('stores text that looks like array syntax or a formula as written', async () => {
  const school = await createImportSchool(server);

  await school.applyImport(
    'roster',
    buildTextFile('roster.csv', 'Student number,Name,Course', '1,NULL,"={""a\\b"",c}"'),
  );

  expect(await school.findStudent('1')).toMatchObject({ name: 'NULL', courses: ['={"a\\b",c}'] });
});

it('stores and logs no password from a file', async () => {
  const school = await createImportSchool(server);

  await school.applyImport('roster', buildOneRosterFiles());

  const { rows } = await pool.query(`select schema_to_xml('public', false, false, '')::text as dump`);
  expect(rows[0].dump + server.logLines.join()).not.toContain('secret-password');
});

it('reports progress only while an import runs', async () => {
  const { client } = await createImportSchool(server);
  const request = buildImportRequest('roster', sheet);
  const getProgress = () =>
    client.callEndpoint(importEndpoints.getImportProgress, { params: request.params });
  const lockHolder = await pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('begin; lock table audit_logs');

  const response = client.callEndpoint(importEndpoints.applyImport, request);
  await expect.poll(getProgress, { timeout: 30_000 }).toEqual({ fraction: expect.any(Number) });
  await lockHolder.query('commit');
  await response;

  expect(await getProgress()).toEqual({ fraction: null });
});

it('applies two simultaneous imports of one file once', async () => {
  const school = await createImportSchool(server);

  const reports = await Promise.all([
    school.applyImport('roster', sheet),
    school.applyImport('roster', sheet),
  ]);

  expect(reports.flatMap(({ changes }) => changes)).toHaveLength(1);
});

it('writes problems in the request’s language', async () => {
  const { client } = await createImportSchool(server);
  const request = {
    ...buildImportRequest('roster', buildTextFile('roster.csv')),
    headers: { 'accept-language': 'es' },
  };

  const { errors } = await client.callEndpoint(importEndpoints.previewImport, request);

  expect(errors.problems).toEqual([{ file: 'roster.csv', message: 'Este archivo está vacío.' }]);
});

it.each(['en', 'es'] as const)('recognizes every column of the %s templates', async (language) => {
  const school = await createImportSchool(server);

  for (const kind of ['bells', 'calendar', 'roster'] as const) {
    const report = await school.applyImport(kind, {
      name: 'template.csv',
      bytes: buildSheetTemplate(kind, language),
    });

    expect([...report.errors.problems, ...report.warnings.problems]).toEqual([]);
  }
});

it('refuses a truncated upload', async () => {
  const { client } = await createImportSchool(server);
  const request = buildImportRequest('roster', sheet);

  await expect(
    client.callEndpoint(importEndpoints.applyImport, { ...request, body: request.body.subarray(0, -1) }),
  ).rejects.toMatchObject({ code: 'validation_failed' });
});

it('refuses a teacher', async () => {
  const school = await server.createSchool();

  await expect(
    server
      .createClient(school.teacher)
      .callEndpoint(importEndpoints.previewImport, buildImportRequest('roster', sheet)),
  ).rejects.toMatchObject({ code: 'forbidden' });
});
