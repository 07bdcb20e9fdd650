import { createFileName } from './fileNames';

test.each([
  ['Été 日本語 🎉', 'Été 日本語 🎉.png'],
  ['Sale: 50/50?', 'Sale 50 50.png'],
  ['../../secret', 'secret.png'],
  ['Two\nlines', 'Two lines.png'],
  ['Cut \ud83c', 'Cut.png'],
  ['...', 'Untitled.png'],
])('createFileName turns %j into %j', (title, expected) => {
  expect(createFileName(title, 'png')).toBe(expected);
});
