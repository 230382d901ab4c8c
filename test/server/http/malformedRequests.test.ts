import * as fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';

import { createSampleSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 120 };
const UUID = '3f2b8c1e-5d4a-4c6b-9e7f-0a1b2c3d4e5f';

/** Valid values by field name, so that a request with one bad field gets past the others. */
const VALID_STRINGS = {
  id: UUID,
  connectionId: UUID,
  symbol: 'AAPL',
  symbols: 'AAPL',
  sourceRef: 'AAPL',
  threshold: '100',
  currency: 'EUR',
  email: 'reader@example.com',
  text: 'AAPL above 100',
  timeZone: 'Europe/Paris',
  lastTriggeredSession: '2027-01-05',
  code_challenge: 'a'.repeat(43),
  code_verifier: 'a'.repeat(43),
};

const malformedString = fc.oneof(
  fc.constantFrom('', ' ', '\0', 'AAPL\0', '%', "'; --", '<script>', '__proto__', 'constructor'),
  fc.constantFrom('-1', '0', '1e999', 'NaN', '9'.repeat(400), '2027-02-30', 'A'.repeat(5_000)),
  fc.string({ unit: 'binary' }),
);
const malformedValue = fc.oneof(malformedString, fc.jsonValue({ maxDepth: 2 }));

function buildArbitrary(schema, fieldName = '') {
  return fc.oneof(
    { weight: 5, arbitrary: buildValidArbitrary(schema, fieldName) },
    { weight: 1, arbitrary: malformedValue },
  );
}

/** Has the shape of the JSON `schema`, though its fields can be malformed. */
function buildValidArbitrary(schema, fieldName = '') {
  const variants = schema.oneOf ?? schema.anyOf;
  if (variants)
    return fc.oneof(...variants.map((variant) => buildValidArbitrary(variant, fieldName)));
  if (schema.allOf) {
    return fc
      .tuple(...schema.allOf.map((part) => buildValidArbitrary(part)))
      .map((parts) => Object.assign({}, ...parts));
  }
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.properties) return buildFieldsArbitrary(Object.entries(schema.properties));
  if (schema.type === 'array')
    return fc.array(buildArbitrary(schema.items, fieldName), { maxLength: 2 });
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'string') return fc.constant(VALID_STRINGS[fieldName] ?? 'abc');
  return fc.constant(schema.minimum ?? 1);
}

function buildFieldsArbitrary(fields) {
  return fc.record(
    Object.fromEntries(fields.map(([name, schema]) => [name, buildArbitrary(schema, name)])),
  );
}

function toText(value) {
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function encodeForm(fields) {
  return new URLSearchParams(
    Object.entries(Object(fields)).map(([name, value]) => [name, toText(value)]),
  ).toString();
}

function buildRequestArbitrary({ method, path, operation }) {
  const getFields = (location) =>
    (operation.parameters ?? [])
      .filter((parameter) => parameter.in === location)
      .map(({ name, schema }) => [name, schema]);
  const [contentType, { schema }] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [
    undefined,
    {},
  ];
  const encodeBody = contentType === 'application/json' ? JSON.stringify : encodeForm;

  return fc
    .record({
      params: buildFieldsArbitrary(getFields('path')),
      query: buildFieldsArbitrary(getFields('query')),
      body: schema
        ? buildArbitrary(schema).map((body) => encodeBody(body))
        : fc.constant(undefined),
    })
    .map(({ params, query, body }) => ({
      method,
      url: `${path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(toText(params[name])))}?${encodeForm(query)}`,
      headers: contentType ? { 'content-type': contentType } : {},
      body,
    }));
}

const stack = setUpSharedStack();
let routes;

beforeAll(async () => {
  const { paths } = (await stack.app.inject('/openapi.json')).json();
  routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({ method, path, operation })),
  );
});

async function assertNoServerError(requestArbitrary, headers = {}) {
  const property = fc.asyncProperty(requestArbitrary, async (request) => {
    const response = await stack.app.inject({
      ...request,
      headers: { ...request.headers, ...headers },
    });
    expect(response.statusCode, stack.logLines.at(-1)).not.toBe(500);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
}

it('answers malformed fields on every route without a 500', { timeout: 600_000 }, async () => {
  for (const route of routes.filter(
    ({ operation }) => operation.parameters || operation.requestBody,
  )) {
    const session = await createSampleSession(stack, 'ai');
    await assertNoServerError(buildRequestArbitrary(route), session.headers);
  }
});

it(
  'answers malformed headers and bodies on every route without a 500',
  { timeout: 600_000 },
  async () => {
    const headers = fc.record({
      authorization: fc.oneof(
        fc.string(),
        fc.string().map((token) => `Bearer ${token}`),
      ),
      cookie: fc.string(),
      'accept-encoding': fc.string(),
      'content-type': fc.constantFrom(
        'application/json',
        'application/x-www-form-urlencoded',
        'text/plain',
        ';',
      ),
    });
    for (const { method, path } of routes) {
      const url = path.replace(/\{\w+\}/g, UUID);
      await assertNoServerError(
        fc.record({
          method: fc.constant(method),
          url: fc.constant(url),
          headers,
          body: malformedString,
        }),
      );
    }
  },
);
