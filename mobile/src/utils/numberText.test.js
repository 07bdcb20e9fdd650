import { parseNumberText } from './numberText';

test.each([
  [' 1,5 ', 1.5],
  ['−45°', -45],
  ['200 %', 200],
  ['12.', 12],
  ['0', 0],
])('parseNumberText reads %j as %d', (text, expected) => {
  expect(parseNumberText(text)).toBe(expected);
});

test.each(['', '-', 'abc', '1e3', '1.2.3'])('parseNumberText rejects %j', (text) => {
  expect(parseNumberText(text)).toBeNull();
});
