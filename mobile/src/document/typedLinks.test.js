import * as fc from 'fast-check';

import { parseLinkUrl } from './links';
import { extractLinkUrl } from './typedLinks';

test.each([
  'http://192.168.1.5:8000/v/a-b_C',
  'http://localhost:8000/',
  'http://[::1]:8000/',
  'https://example.com/wiki/Mercury_(planet)',
  'https://example.com/wiki/Martin_Luther_King_Jr.',
  'https://example.com/maps/@38.7,-9.1',
  'https://example.com/2020/https://example.org/',
  'mailto:a@school.example,b@school.example?subject=Hi',
])('extractLinkUrl keeps %s', (url) => {
  expect(extractLinkUrl(url)).toBe(url);
});

test.each([
  ['example.com', 'https://example.com/'],
  ['http://localhost:8000', 'http://localhost:8000/'],
  ['192.168.1.5', 'https://192.168.1.5/'],
  ['example.com,', 'https://example.com/'],
  ['example.com/v,', 'https://example.com/v'],
  ['(example.com)', 'https://example.com/'],
  ['(example.com/Mercury_(planet))', 'https://example.com/Mercury_(planet)'],
  ['https://https://example.com', 'https://example.com/'],
  ['https://http://example.com', 'http://example.com/'],
  ['https://example.com/v Rivers video', 'https://example.com/v'],
  ['Watch this https://example.com/v', 'https://example.com/v'],
  ['Lesson 3.1:\nhttps://example.com/v.', 'https://example.com/v'],
  ['See “www.example.com”!', 'https://www.example.com/'],
  ["o'neil@school.example", "mailto:o'neil@school.example"],
  ['Email smith@school.example', 'mailto:smith@school.example'],
  ['Ms Smith <smith@school.example>', 'mailto:smith@school.example'],
])('extractLinkUrl reads %j as %s', (text, expectedUrl) => {
  expect(extractLinkUrl(text)).toBe(expectedUrl);
});

test.each([
  '',
  '3',
  '1.2.3',
  '3/4',
  'https://3',
  'www.example,com',
  'https://example..com',
  'https://example.comhttps://example.com',
  'my school.com',
  'https://example.com/My File.pdf',
  'https://example.com https://example.org',
  'a@school.example, b@school.example',
  'a@school.example,b@school.example',
  'smith@school,example',
  'smith@mail.school,example',
  'javascript:alert(1)',
])('extractLinkUrl refuses %j', (text) => {
  expect(extractLinkUrl(text)).toBeNull();
});

test.each(['bücher.example', 'anna@bücher.example'])(
  'extractLinkUrl accepts the non-ASCII domain of %s',
  (text) => {
    expect(extractLinkUrl(text)).toMatch(/cher.*\.example/);
  },
);

test('parseLinkUrl leaves an extracted URL unchanged', () => {
  fc.assert(
    fc.property(fc.webPath(), (path) => {
      const url = extractLinkUrl(`Read https://example.com${path}`);

      expect(parseLinkUrl(url)).toBe(url);
    }),
  );
});
