const assert = require('node:assert/strict');
const { test } = require('node:test');

const { createApiRouter } = require('.');
const openApi = require('../../backend/openapi.json');
const { createShareForm, startTestClient } = require('./testClient');

/** The viewer is an HTML page, which the OpenAPI document leaves out. */
const VIEWER_OPERATION = 'get /v/{}';

/** Removes parameter names, which Express writes as `:name` and OpenAPI as `{name}`. */
function formatOperation(method, path) {
  return `${method} ${path.replace(/:\w+|\{\w+\}/g, '{}')}`;
}

function assertHasSchemaProperties(body, schemaName) {
  const { properties } = openApi.components.schemas[schemaName];
  assert.deepEqual(Object.keys(body).sort(), Object.keys(properties).sort());
}

test('the routes are those of backend/openapi.json', () => {
  const expected = Object.entries(openApi.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => formatOperation(method, path)),
  );

  const actual = createApiRouter({}).stack.flatMap(({ route }) =>
    Object.keys(route.methods).map((method) => formatOperation(method, route.path)),
  );

  assert.deepEqual(actual.sort(), [...expected, VIEWER_OPERATION].sort());
});

test('an upload returns a ShareLink', async (testContext) => {
  const client = await startTestClient(testContext);

  const body = await client.requestJson('PUT', '/shares/book-1', {
    body: await createShareForm('Summer'),
  });

  assertHasSchemaProperties(body, 'ShareLink');
});

test('the list of shares is a ShareList of ShareSummary items', async (testContext) => {
  const client = await startTestClient(testContext);
  await client.shareBook();

  const body = await client.requestJson('GET', '/shares');

  assertHasSchemaProperties(body, 'ShareList');
  assertHasSchemaProperties(body.shares[0], 'ShareSummary');
});

test('the manifest is a Manifest', async (testContext) => {
  const client = await startTestClient(testContext);
  const sharePath = await client.shareBook();

  assertHasSchemaProperties(await client.requestJson('GET', `${sharePath}/manifest`), 'Manifest');
});

test('an error is an ErrorResponse', async (testContext) => {
  const client = await startTestClient(testContext);

  assertHasSchemaProperties(
    await client.requestJson('GET', '/shares/unknown/book'),
    'ErrorResponse',
  );
});
