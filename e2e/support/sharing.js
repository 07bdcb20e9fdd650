/** Steps on the app's Sign in and Share screens, and readers in browser contexts of their own. */
const { createEmailAddress, readSignInCode } = require('./accounts');
const { openBook } = require('./book');
const { PHONE_CONTEXT_OPTIONS } = require('./chromium');
const { answerDialog, getButton } = require('./controls');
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

/** Opens a book whose small pages render quickly. `pages` are those of `seedProject`. */
function openSmallBook(page, pages, title = 'Summer') {
  return openBook(page, { project: { title, width: 540, height: 675 }, pages });
}

const getCodeField = (page) => page.getByRole('textbox', { name: '6-digit code' });

async function submitEmail(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').click();
}

/** Completes the open Sign in screen. */
async function signIn(page, services, email = createEmailAddress()) {
  await submitEmail(page, email);
  await getCodeField(page).fill(await readSignInCode(services, email));
}

const readWebLink = (page) => page.getByText(/\/v\/[\w-]+$/).textContent();

/** Starts the upload from the Book overview, with a new account. */
async function startSharing(page, services, { includesLayers = false } = {}) {
  await getButton(page, 'Share').click();
  if (includesLayers) {
    await page.getByRole('switch', { name: 'Let people edit their copy' }).click();
  }
  await getButton(page, 'Create link').click();
  await signIn(page, services);
}

/** Resolves to the web link. `options` are those of `startSharing`. */
async function shareOpenBook(page, services, options) {
  await startSharing(page, services, options);
  return readWebLink(page);
}

async function setPasscode(page, passcode) {
  await page.getByRole('switch', { name: 'Require a passcode' }).click();
  await answerDialog(page, 'Save', passcode);
  await getButton(page, 'Change passcode').waitFor();
}

module.exports = {
  expect,
  getCodeField,
  openSmallBook,
  readWebLink,
  setPasscode,
  shareOpenBook,
  signIn,
  startSharing,
  submitEmail,
  test,
};
