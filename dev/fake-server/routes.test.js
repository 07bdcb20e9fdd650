const assert = require('node:assert/strict');
const { test } = require('node:test');

const sharp = require('sharp');

const { createJpeg, createShareForm, startTestClient } = require('./testClient');

/** Returns two pixels of the cutout of a red image. */
async function requestCutout(client, output) {
  const body = new FormData();
  body.append('image', new Blob([await createJpeg()]));
  const response = await client.sendRequest('POST', `/media/remove-background?output=${output}`, {
    body,
  });
  const { data, info } = await sharp(await response.arrayBuffer())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const readPixel = (index) => ({ red: data[index * 4], alpha: data[index * 4 + 3] });
  return {
    corner: readPixel(0),
    center: readPixel((info.height / 2) * info.width + info.width / 2),
  };
}

test('an incorrect sign-in code is refused', async (testContext) => {
  const client = await startTestClient(testContext);
  const email = 'reader@example.com';
  await client.sendRequest('POST', '/auth/request', { json: { email } });

  const error = await client.requestJson('POST', '/auth/verify', { json: { email, code: '1' } });

  assert.equal(error.code, 'invalid_code');
});

test('a revoked session is unauthorized', async (testContext) => {
  const client = await startTestClient(testContext);

  await client.sendRequest('DELETE', '/auth/session');

  assert.equal((await client.requestJson('GET', '/shares')).code, 'unauthorized');
});

test('deleting the account removes its shares', async (testContext) => {
  const client = await startTestClient(testContext);
  const sharePath = await client.shareBook();

  await client.sendRequest('DELETE', '/account');

  assert.equal((await client.requestJson('GET', `${sharePath}/book`)).code, 'share_not_found');
});

test("an account does not list another account's shares", async (testContext) => {
  const client = await startTestClient(testContext);
  await client.shareBook();

  await client.signIn('other@example.com');

  assert.deepEqual((await client.requestJson('GET', '/shares')).shares, []);
});

test('sharing again replaces the content at the same link', async (testContext) => {
  const client = await startTestClient(testContext);
  const sharePath = await client.shareBook('Summer');

  await client.shareBook('Winter');

  assert.equal((await client.requestJson('GET', `${sharePath}/manifest`)).title, 'Winter');
});

test('a book that is not a zip file is refused', async (testContext) => {
  const client = await startTestClient(testContext);
  const body = await createShareForm('Summer');
  body.set('book', new Blob(['not a zip file']));

  assert.equal((await client.requestJson('PUT', '/shares/book-1', { body })).code, 'invalid_book');
});

test('a passcode locks the pages', async (testContext) => {
  const client = await startTestClient(testContext);
  const sharePath = await client.shareBook();

  await client.sendRequest('PATCH', '/shares/book-1', { json: { passcode: 'otter' } });

  assert.equal((await client.requestJson('GET', `${sharePath}/pages/0`)).code, 'passcode_required');
});

test('the access key for a passcode unlocks the pages', async (testContext) => {
  const client = await startTestClient(testContext);
  const sharePath = await client.shareBook();
  const json = { passcode: 'otter' };
  await client.sendRequest('PATCH', '/shares/book-1', { json });

  const { accessKey } = await client.requestJson('POST', `${sharePath}/unlock`, { json });
  const response = await client.sendRequest('GET', `${sharePath}/pages/0?key=${accessKey}`);

  assert.deepEqual(Buffer.from(await response.arrayBuffer()), await createJpeg());
});

test('a viewer is told when the link is reset', async (testContext) => {
  const client = await startTestClient(testContext);
  const viewer = await client.connectToEvents(await client.shareBook());

  await client.sendRequest('PATCH', '/shares/book-1', { json: { resetLink: true } });

  assert.deepEqual(await viewer.readEvent('removed'), { type: 'removed' });
});

test("a viewer receives the presenter's page", async (testContext) => {
  const client = await startTestClient(testContext);
  const sharePath = await client.shareBook();
  const viewer = await client.connectToEvents(sharePath);
  const presenter = await client.connectToEvents(sharePath);

  presenter.sendMessage({ type: 'present', sessionToken: client.sessionToken, pageIndex: 1 });

  assert.deepEqual(await viewer.readEvent('page'), { type: 'page', pageIndex: 1 });
});

test("presenting needs the owner's session", async (testContext) => {
  const client = await startTestClient(testContext);
  const viewer = await client.connectToEvents(await client.shareBook());

  viewer.sendMessage({ type: 'present', sessionToken: 'unknown', pageIndex: 1 });

  assert.equal(await viewer.readEvent('page'), null);
});

test('background removal keeps the center of the image', async (testContext) => {
  const { corner, center } = await requestCutout(await startTestClient(testContext), 'full');

  assert.deepEqual([corner.alpha, center.alpha], [0, 255]);
});

test('background removal with output=edges omits the colors of the interior', async (testContext) => {
  const { center } = await requestCutout(await startTestClient(testContext), 'edges');

  assert.deepEqual(center, { red: 0, alpha: 255 });
});

for (const family of ['Chewy', 'Gochi Hand']) {
  test(`the font ${family} is served`, async (testContext) => {
    const client = await startTestClient(testContext);

    const response = await client.sendRequest('GET', `/fonts/${family}/regular`);

    assert.equal(response.headers.get('Content-Type'), 'font/ttf');
  });
}
