import { syncEndpoints } from '@bellpack/domain/api/sync';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { allRoutes } from './routes/allRoutes';
import { setUpTestServer } from './testing/testServer';

const server = await setUpTestServer();
const school = await server.createSchool();
const student = server.createClient(school.student);

it.each(['/healthz', '/readyz'])('responds 200 at %s', async (url) => {
  expect((await server.app.inject(url)).statusCode).toBe(200);
});

it('describes every route in the OpenAPI document', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();

  for (const { endpoint } of allRoutes) {
    expect(paths[endpoint.path.replace(/:(\w+)/g, '{$1}')][endpoint.method.toLowerCase()].summary).toBe(
      endpoint.summary,
    );
  }
});

describe('errors', () => {
  it("reports an invalid field as 422 in the request's language", async () => {
    const body = { mutationId: crypto.randomUUID(), mutation: { type: 'setDisplayName', displayName: ' ' } };

    const request = student.callEndpoint(syncEndpoints.applyAccountMutation, {
      body,
      headers: { 'accept-language': 'es-MX' },
    });

    await expect(request).rejects.toMatchObject({
      status: 422,
      code: 'validation_failed',
      field: 'mutation.displayName',
      message: 'Este campo es obligatorio',
    });
  });

  it('reports malformed JSON as 422', async () => {
    const request = { body: Buffer.from('{"mutationId":'), headers: { 'content-type': 'application/json' } };

    await expect(student.callEndpoint(syncEndpoints.applyAccountMutation, request)).rejects.toMatchObject({
      status: 422,
    });
  });

  it('names the limit when a body is too large', async () => {
    const request = student.callEndpoint(syncEndpoints.applyAccountMutation, {
      body: { text: 'x'.repeat(2_000_000) },
    });

    await expect(request).rejects.toMatchObject({
      code: 'payload_too_large',
      message: expect.stringContaining('1 MB'),
    });
  });

  it('reports an unknown path as not_found', async () => {
    expect((await server.app.inject('/v1/unknown')).json().code).toBe('not_found');
  });
});

describe('logs', () => {
  it('hold the route of a request, and neither its token nor its query', async () => {
    await student.callEndpoint(syncEndpoints.getCalendarRange, {
      query: { startsOn: '2026-11-26', endsOn: '2026-11-27' },
    });

    const log = server.logLines.join('');
    expect(log).toContain(syncEndpoints.getCalendarRange.path);
    expect(log).not.toContain(school.student.token);
    expect(log).not.toContain('2026-11-26');
  });

  it("hold a failed query's error code, and none of its parameters", async () => {
    const error = await server.db
      .execute(sql`select ${'Maya Torres'}::uuid`)
      .catch((queryError) => queryError);

    server.context.logger.error({ err: error }, 'request failed');

    expect(server.logLines.join('')).toContain('22P02');
    expect(server.logLines.join('')).not.toContain('Maya');
  });
});
