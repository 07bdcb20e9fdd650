import { createTestProject } from '../../test/support/builders';
import { createNewQrCode, getQrCodeChanges } from './qrCodeLayer';

const qrCode = createNewQrCode(createTestProject(), 'https://old.test/');

test('a new QR code links to its address', () => {
  expect(qrCode.link).toEqual({ type: 'url', url: 'https://old.test/' });
});

test('the link follows a new address', () => {
  expect(getQrCodeChanges(qrCode, 'https://new.test/').link.url).toBe('https://new.test/');
});

test('a new address replaces a link that differed from the code', () => {
  const layer = { ...qrCode, link: { type: 'url', url: 'https://other.test/' } };

  expect(getQrCodeChanges(layer, 'https://new.test/').link.url).toBe('https://new.test/');
});

test('a new address does not restore a removed link', () => {
  expect(getQrCodeChanges({ ...qrCode, link: null }, 'https://new.test/').link).toBeNull();
});
