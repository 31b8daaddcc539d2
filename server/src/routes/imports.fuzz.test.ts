import { importEndpoints } from '@bellpack/domain/api/imports';
import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { beforeEach, describe, expect, it } from 'vitest';

import { expectNoServerError, prepareReadCheck } from '../testing/fuzzing/expectations';
import { IMPORT_SAMPLES } from '../testing/fuzzing/importSamples';
import { mutateFile } from '../testing/fuzzing/mutateFile';
import { runFuzzer } from '../testing/fuzzing/random';
import { buildImportRequest } from '../testing/importClient';
import { createRouteFixture, type RouteFixture } from '../testing/routeTable/routeFixture';
import { setUpTestServer } from '../testing/testServer';

const RUN_COUNT = 60;

const server = await setUpTestServer();
const { schoolId: otherSchoolId } = await server.createSchool('lakeview');
let fixture: RouteFixture;

beforeEach(async () => {
  fixture = await createRouteFixture(server, otherSchoolId);
});

describe.each(IMPORT_SAMPLES)('$kind as $format', ({ kind, files }) => {
  function sendImport(importedFiles: ImportFile[]) {
    return server
      .createClient(fixture.admin)
      .sendRequest(importEndpoints.applyImport, buildImportRequest(kind, importedFiles));
  }

  it('imports the unchanged sample', async () => {
    expect((await sendImport(files)).json().errors.problems).toEqual([]);
  });

  it('imports or refuses each mutated sample', async () => {
    const expectReadableSchool = await prepareReadCheck(fixture);

    await runFuzzer(RUN_COUNT, async (random) => {
      const index = random.pickIndex(files.length);
      const bytes = mutateFile(random, files[index].bytes);

      const response = await sendImport(files.with(index, { ...files[index], bytes }));

      expectNoServerError(response, Buffer.from(bytes).toString('base64'));
    });

    await expectReadableSchool();
  });
});
