const { answerDialog, getButton } = require('./support/controls');
const { expect, openSmallBook, readWebLink, startSharing, test } = require('./support/sharing');

const CENTER = { x: 270, y: 300 };
// The sentence is symmetric, so the shape covers its middle word.
const QUIZ_LAYERS = [
  { kind: 'text', props: { text: 'see Paris see', size: 48 }, note: 'Paris', ...CENTER },
  { kind: 'shape', props: { shape: 'rectangle', w: 130, h: 60 }, ...CENTER },
];

test.beforeEach(async ({ page, services }) => {
  await openSmallBook(page, [{ layers: QUIZ_LAYERS }, {}]);
  await startSharing(page, services);
});

test('a kept note shows a covered answer to readers', async ({ page, openReader }) => {
  await answerDialog(page, 'Keep them');
  const reader = await openReader(await readWebLink(page));

  await getButton(reader, 'see see').tap();

  await expect(reader.getByRole('dialog', { name: 'Note' })).toContainText('Paris');
});

test('a note that is left out takes its covered word with it', async ({ page, request }) => {
  await answerDialog(page, 'Leave them out');

  const response = await request.get(await readWebLink(page));

  expect(await response.text()).not.toContain('Paris');
});
