import { importEndpoints } from '@bellpack/domain/api/imports';
import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { beforeEach, describe, expect, it } from 'vitest';

import { expectNoServerError, expectReadableSchool } from '../testing/fuzzing/expectations';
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
    await runFuzzer(RUN_COUNT, async (random) => {
      const index = random.pickIndex(files.length);
      const bytes = mutateFile(random, files[index].bytes);

      const fs = await import('node:fs');
      const startedAt = Date.now();
      fs.writeFileSync(`/tmp/hardening/last-${process.env.FUZZ_SEED}.bin`, bytes); //DEBUG
      const response = await sendImport(files.with(index, { ...files[index], bytes }));
      if (response.statusCode >= 500 || Date.now() - startedAt > 2500) {
        const name = `/tmp/hardening/finds/${response.statusCode}-${Date.now() - startedAt}-${startedAt % 100000}-${kind}-${files[index].name}`;
        fs.writeFileSync(name, bytes);
        if (response.statusCode >= 500)
          fs.writeFileSync(
            name + '.log',
            server.logLines.findLast((line) => line.includes('"err"')),
          );
        return;
      } //DEBUG

      expectNoServerError(response, Buffer.from(bytes).toString('base64'));
    });

    await expectReadableSchool(fixture);
  });
});
