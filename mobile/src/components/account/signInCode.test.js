import { extractCode } from './signInCode';

test.each(['123 456', ' 123-456\n', '123456 is your Snipfold sign-in code', '1234567'])(
  'extractCode reads %j as 123456',
  (text) => {
    expect(extractCode(text)).toBe('123456');
  },
);
