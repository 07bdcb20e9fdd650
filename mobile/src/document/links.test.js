import * as fc from 'fast-check';

import { formatLinkUrl, parseLinkUrl, parseServerUrl, parseWebLink } from './links';

test.each([
  ['example.com', 'https://example.com/'],
  [' Example.com/My Page?a=1 ', 'https://example.com/My%20Page?a=1'],
  ['HTTP://example.com', 'http://example.com/'],
  ['example.com:8080/a', 'https://example.com:8080/a'],
  ['example.com/@anna.b', 'https://example.com/@anna.b'],
  ['http://intranet', 'http://intranet/'],
  ['anna@example.com', 'mailto:anna@example.com'],
  ['Mailto:anna@example.com?subject=Hi', 'mailto:anna@example.com?subject=Hi'],
])('parseLinkUrl reads %j as %s', (text, expectedUrl) => {
  expect(parseLinkUrl(text)).toBe(expectedUrl);
});

test.each([
  '',
  'example',
  'example.',
  'two words.com',
  'https://',
  'mailto:',
  'javascript:alert(1)',
  'data:text/html,a.b',
  'file:///a.txt',
  'tel:+15550100',
  `example.com/${'a'.repeat(2000)}`,
])('parseLinkUrl refuses case %#', (text) => {
  expect(parseLinkUrl(text)).toBeNull();
});

test('formatLinkUrl gives text that parses to the same URL', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true }), (text) => {
      const url = parseLinkUrl(text);

      expect(parseLinkUrl(formatLinkUrl(url))).toBe(url);
    }),
  );
});

test('parseWebLink ignores the query, the fragment and a trailing slash', () => {
  expect(parseWebLink('https://School.test/books/v/a-b_C/?page=3#top')).toEqual({
    serverUrl: 'https://school.test/books',
    token: 'a-b_C',
  });
});

test.each([
  [' Books.School.test/ ', 'https://books.school.test'],
  ['https://school.test:443/books/', 'https://school.test/books'],
  ['school.test:8443', 'https://school.test:8443'],
  ['https://school.test/v/abc', 'https://school.test'],
  ['anna@school.test', null],
  ['ftp://school.test', null],
])('parseServerUrl reads %j as %s', (text, expectedUrl) => {
  expect(parseServerUrl(text)).toBe(expectedUrl);
});
