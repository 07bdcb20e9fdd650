const { createEmailAddress, createSessionToken, readSignInCode } = require('./support/accounts');
const { openApp } = require('./support/app');
const { answerDialog, getButton } = require('./support/controls');
const { expect, getCodeField, signIn, submitEmail, test } = require('./support/sharing');
const { publishBook } = require('./support/viewerBooks');

/** Creates an account with a shared book, as another phone would. */
async function createAccountWithBook(services) {
  const email = createEmailAddress();
  const token = await createSessionToken(services, email);
  return { email, ...(await publishBook(services, token, { title: 'Field trip' })) };
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Connect').click();
});

test('a padded, capitalized email and a code with a space reach the same account', async ({
  page,
  services,
}) => {
  const { email } = await createAccountWithBook(services);

  await submitEmail(page, ` ${email.toUpperCase()} `);
  const code = await readSignInCode(services, email);
  await getCodeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('link', { name: 'Field trip' })).toBeVisible();
});

test('a malformed email gets an inline error', async ({ page }) => {
  await submitEmail(page, 'anna@');

  await expect(page.getByRole('alert')).toContainText('That email doesn’t look right');
});

test('an incorrect code gets an inline error, and the correct one still works', async ({
  page,
  services,
}) => {
  const email = createEmailAddress();
  await submitEmail(page, email);
  const code = await readSignInCode(services, email);

  await getCodeField(page).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await getCodeField(page).pressSequentially(code);

  await expect(getButton(page, 'Disconnect')).toBeVisible();
});

test('an unreachable server offers Try again', async ({ page }) => {
  await page.route('**/auth/request', (route) => route.abort(), { times: 1 });
  await submitEmail(page, createEmailAddress());

  await getButton(page, 'Try again').click();

  await expect(getCodeField(page)).toBeVisible();
});

test('a new code can be sent after 30 seconds', async ({ page, services }) => {
  const email = createEmailAddress();
  await submitEmail(page, email);
  await readSignInCode(services, email);
  await page.getByText(/^Send a new code in \d+ s$/).waitFor();

  await page.clock.setSystemTime(Date.now() + 30_000);
  await getButton(page, 'Send a new code').click();

  expect(await readSignInCode(services, email)).toMatch(/^\d{6}$/);
});

test('Disconnect revokes the token', async ({ page, services }) => {
  const listRequest = page.waitForRequest('**/shares');
  await signIn(page, services);
  const { authorization } = (await listRequest).headers();

  await getButton(page, 'Disconnect').click();
  await answerDialog(page, 'Disconnect');

  const fetchShares = () => fetch(`${services.apiUrl}/shares`, { headers: { authorization } });
  await expect.poll(async () => (await fetchShares()).status).toBe(401);
});

test('Settings stops sharing a book that is not on this phone', async ({ page, services }) => {
  const { email, webLink } = await createAccountWithBook(services);
  await signIn(page, services, email);

  await getButton(page, 'Stop sharing Field trip').click();
  await answerDialog(page, 'Stop sharing');

  await expect(page.getByText('0 KB of 2 GB used')).toBeVisible();
  expect((await fetch(webLink)).status).toBe(404);
});

test('Delete account closes its links', async ({ page, services }) => {
  const { email, webLink } = await createAccountWithBook(services);
  await signIn(page, services, email);

  await getButton(page, 'Delete account').click();
  await answerDialog(page, 'Delete account');

  await expect(getButton(page, 'Connect')).toBeVisible();
  expect((await fetch(webLink)).status).toBe(404);
});

test('changing the server disconnects', async ({ page, services }) => {
  await signIn(page, services);

  await getButton(page, 'Server').click();
  await answerDialog(page, 'Save', services.apiUrl.replace('127.0.0.1', 'localhost'));

  await expect(getButton(page, 'Connect')).toBeVisible();
  await expect(getButton(page, 'Use the default server')).toBeVisible();
});
