const assert = require('node:assert/strict');
const { test } = require('node:test');

const { startTestClient } = require('./testClient');

function setSwitches(client, switches) {
  return client.sendRequest('POST', '/dev/switches', { body: new URLSearchParams(switches) });
}

test('the delay switch makes a request time out', async (testContext) => {
  const client = await startTestClient(testContext);
  await setSwitches(client, { delayMs: 60_000 });

  const request = client.sendRequest('GET', '/health', { signal: AbortSignal.timeout(300) });

  await assert.rejects(request, { name: 'TimeoutError' });
});

test('the 500 switch fails a request', async (testContext) => {
  const client = await startTestClient(testContext);
  await setSwitches(client, { isFailing: 'on' });

  assert.equal((await client.sendRequest('GET', '/health')).status, 500);
});

test('the offline switch drops the connection', async (testContext) => {
  const client = await startTestClient(testContext);
  await setSwitches(client, { isOffline: 'on' });

  await assert.rejects(client.sendRequest('GET', '/health'), { message: 'fetch failed' });
});

test('the offline switch can be turned off again', async (testContext) => {
  const client = await startTestClient(testContext);
  await setSwitches(client, { isOffline: 'on' });

  await setSwitches(client, {});

  assert.equal((await client.sendRequest('GET', '/health')).status, 200);
});
