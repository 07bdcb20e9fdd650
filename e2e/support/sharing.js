/** Steps on the app's Sign in and Share screens, and readers in browser contexts of their own. */
const { createEmailAddress, readSignInCode } = require('./accounts');
const { getButton, openApp, openProject, seedProject } = require('./app');
const { PHONE_CONTEXT_OPTIONS } = require('./chromium');
const { expect, test: baseTest } = require('./fixtures');

const test = baseTest.extend({
  /** Opens a URL in a new browser context, and resolves to its page. */
  openReader: async ({ browser }, use) => {
    const contexts = [];
    await use(async (url) => {
      const context = await browser.newContext(PHONE_CONTEXT_OPTIONS);
      contexts.push(context);
      const reader = await context.newPage();
      await reader.goto(url);
      return reader;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Launches the app and opens the overview of a seeded book. `pages` are those of `seedProject`. */
async function openSeededBook(page, pages, title = 'Summer') {
  await openApp(page);
  await seedProject(page, { project: { type: 'book', title, width: 540, height: 675 }, pages });
  await openProject(page, title);
}

const getCodeField = (page) => page.getByRole('textbox', { name: '6-digit code' });

async function submitEmail(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').click();
}

/** Completes the open Sign in screen, and resolves to the email address. */
async function signIn(page, services, email = createEmailAddress()) {
  await submitEmail(page, email);
  await getCodeField(page).fill(await readSignInCode(services, email));
  return email;
}

const readWebLink = (page) => page.getByText(/\/v\/[\w-]+$/).textContent();

/** Shares from the Book overview with a new account, and resolves to `{ webLink, email }`. */
async function shareOpenBook(page, services, { includesLayers = false } = {}) {
  await getButton(page, 'Share').click();
  if (includesLayers)
    await page.getByRole('switch', { name: 'Let people edit their copy' }).click();
  await getButton(page, 'Create link').click();
  const email = await signIn(page, services);
  return { webLink: await readWebLink(page), email };
}

/** Taps a button of the top dialog, after typing `text` into its field. */
async function answerDialog(page, buttonName, text) {
  const dialog = page.getByRole('alertdialog');
  if (text) await dialog.locator('input').fill(text);
  await getButton(dialog, buttonName).click();
}

async function setPasscode(page, passcode) {
  await page.getByRole('switch', { name: 'Require a passcode' }).click();
  await answerDialog(page, 'Save', passcode);
  await getButton(page, 'Change passcode').waitFor();
}

module.exports = {
  answerDialog,
  expect,
  getCodeField,
  openSeededBook,
  readWebLink,
  setPasscode,
  shareOpenBook,
  signIn,
  submitEmail,
  test,
};
