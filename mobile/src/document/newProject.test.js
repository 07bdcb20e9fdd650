import { createBlankPages, createDefaultTitle, newProjectSchema } from './newProject';

const parseForm = (values) =>
  newProjectSchema.safeParse({
    type: 'poster',
    title: 'Party',
    width: '500',
    height: '500',
    ...values,
  });

test.each(['1080', ' 1080 ', '1,080', '1.080', '1 080', '1080px', '1080 PX '])(
  'the width "%s" is read as 1080',
  (width) => {
    expect(parseForm({ width }).data.width).toBe(1080);
  },
);

test.each(['100', '4000'])('the limit %s is a valid width', (width) => {
  expect(parseForm({ width }).success).toBe(true);
});

test.each(['', '99', '4001', '-500', '500.5', 'wide'])(
  'the width "%s" is refused with the valid range',
  (width) => {
    expect(parseForm({ width }).error.issues).toMatchObject([
      { path: ['width'], message: 'Enter a whole number from 100 to 4000.' },
    ]);
  },
);

test.each([
  ['blank', '   ', 'Enter a title.'],
  ['too long', 'a'.repeat(61), 'A title can have up to 60 characters.'],
])('a title that is %s is refused', (description, title, message) => {
  expect(parseForm({ title }).error.issues).toMatchObject([{ message }]);
});

test.each([
  [[], 'Untitled 1'],
  [['Untitled 2', 'Party', 'Untitled 9', 'Untitled 40 copy'], 'Untitled 10'],
])('the default title after %j is "%s"', (titles, expectedTitle) => {
  expect(createDefaultTitle(titles)).toBe(expectedTitle);
});

test('a blank book has a hard cover and one page', () => {
  expect(createBlankPages({ type: 'book' })).toMatchObject([
    { coverStyle: 'hard' },
    { coverStyle: null },
  ]);
});

test('a blank scrapbook has paper in the chosen color', () => {
  expect(createBlankPages({ type: 'scrapbook', background: '#CDEFD9' })).toMatchObject([
    { background: { type: 'paper', paperId: 'kraft', color: '#CDEFD9' } },
  ]);
});
