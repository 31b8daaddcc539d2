import { bytesSchema, type Endpoint } from '@bellpack/domain/api/endpoint';
import { expect, it } from 'vitest';
import { z } from 'zod';

import { rateLimits } from '../db/schema/accounts';
import { expectNoServerError, prepareReadCheck } from '../testing/fuzzing/expectations';
import { EXTREME_TEXTS } from '../testing/fuzzing/extremeValues';
import { mutateBytes } from '../testing/fuzzing/mutateFile';
import { mutateValue, type MutationContext } from '../testing/fuzzing/mutateValue';
import { runFuzzer } from '../testing/fuzzing/random';
import type { RouteCase } from '../testing/routeTable/routeCase';
import { createRouteFixture, type RouteFixture } from '../testing/routeTable/routeFixture';
import { getAllowedCallerName, routeTable } from '../testing/routeTable/routeTable';
import type { TestRequest } from '../testing/testClient';
import { setUpTestServer } from '../testing/testServer';

const BODY_RUN_COUNT = 25;
const URL_RUN_COUNT = 10;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const KNOWN_NAMES = ['A day', 'b DAY', 'Period 1', 'Period 3', 'Lunch B', 'Regular', 'Chess Club', '0048377'];

const server = await setUpTestServer();
const { schoolId: otherSchoolId } = await server.createSchool('lakeview');

/** A URL cannot encode an unpaired surrogate or an object. */
function convertToUrlValues(values: unknown) {
  return Object.fromEntries(
    Object.entries(values ?? {}).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
    ]),
  );
}

function mutatePart(context: MutationContext, value: unknown, schema: z.ZodType) {
  const jsonSchema = z.toJSONSchema(schema, { io: 'input' });
  let mutatedValue = value ?? {};
  do mutatedValue = mutateValue(context, mutatedValue, jsonSchema);
  while (context.isChosen(0.3));
  return mutatedValue;
}

function mutateBody(context: MutationContext, endpoint: Endpoint, { body }: TestRequest): TestRequest {
  if (endpoint.body === bytesSchema) return { body: mutateBytes(context, body) };
  const json = JSON.stringify(mutatePart(context, body, endpoint.body)) ?? '';
  return { body: Buffer.from(json), headers: { 'content-type': 'application/json' } };
}

function mutateUrl(
  context: MutationContext,
  endpoint: Endpoint,
  { params, query }: TestRequest,
): TestRequest {
  const { pickItem, isChosen } = context;
  if (endpoint.query && isChosen(0.8))
    return { query: convertToUrlValues(mutatePart(context, query, endpoint.query)) };

  const [name, id] = pickItem(Object.entries(params));
  const nearIds = [id.toUpperCase(), `${id}\0`, id.repeat(100), NIL_UUID];
  return { params: convertToUrlValues({ ...params, [name]: pickItem(pickItem([nearIds, EXTREME_TEXTS])) }) };
}

function fuzzRoute(
  fixture: RouteFixture,
  routeCase: RouteCase,
  runCount: number,
  mutateRequest: typeof mutateBody,
) {
  const { endpoint, buildRequest } = routeCase;
  const caller = fixture.callers[getAllowedCallerName(routeCase)];
  const knownTexts = [...Object.values(fixture.params), ...KNOWN_NAMES];

  return runFuzzer(runCount, async (random) => {
    await server.db.delete(rateLimits);
    const validRequest = await buildRequest(fixture, caller);
    const changes = mutateRequest({ ...random, knownTexts }, endpoint, validRequest);
    const request = { ...validRequest, ...changes };

    const response = await server.createClient(caller).sendRequest(endpoint, request);

    expectNoServerError(response, { ...changes, body: changes.body?.toString() });
  });
}

function listCases(part: 'params' | 'body') {
  return routeTable
    .filter(({ endpoint }) => endpoint[part])
    .map((routeCase) => [routeCase.title, routeCase] as const);
}

const urlFixture = await createRouteFixture(server, otherSchoolId);

it.each(listCases('params'))('handles a mutated path or query of %s', async (_title, routeCase) => {
  await fuzzRoute(urlFixture, routeCase, URL_RUN_COUNT, mutateUrl);
});

it.each(listCases('body'))('handles a mutated body of %s', async (_title, routeCase) => {
  const fixture = await createRouteFixture(server, otherSchoolId);
  const expectReadableSchool = await prepareReadCheck(fixture);

  await fuzzRoute(fixture, routeCase, BODY_RUN_COUNT, mutateBody);

  await expectReadableSchool();
  await server.runJobs();
  expect(server.logLines.filter((line) => line.includes('job failed'))).toEqual([]);
  expect({}).not.toHaveProperty('isPolluted');
});

it.each([
  'courses/%',
  'courses/%ED%A0%80',
  'courses?search=%',
  'courses?search=%ED%A0%80',
  'courses?search=a&search=b',
  'courses?offset=1&offset=2',
])('handles the malformed URL %s', async (path) => {
  const { schoolId, token } = urlFixture.admin;

  const response = await server.app.inject({
    url: `/v1/schools/${schoolId}/admin/${path}`,
    headers: { authorization: `Bearer ${token}` },
  });

  expectNoServerError(response, path);
});
