import { createTestProject, createTextLayer } from '../../test/support/builders';
import { createPage } from './factories';
import { createNewQrCode } from './qrCodeLayer';
import { replaceWebLink } from './webLinkReplacement';

const OLD_LINK = 'https://snipfold.test/v/old';
const NEW_LINK = 'https://snipfold.test/v/new';

const createLinkedPage = (url) =>
  createPage({ layers: [createTextLayer({}, { link: { type: 'url', url } })] });

test('replaceWebLink keeps the query of a link', () => {
  const page = replaceWebLink(createLinkedPage(`${OLD_LINK}?page=4`), OLD_LINK, NEW_LINK);

  expect(page.layers[0].link.url).toBe(`${NEW_LINK}?page=4`);
});

test('replaceWebLink changes a QR code that has no link', () => {
  const layers = [{ ...createNewQrCode(createTestProject(), OLD_LINK), link: null }];

  const page = replaceWebLink(createPage({ layers }), OLD_LINK, NEW_LINK);

  expect(page.layers[0]).toMatchObject({ props: { qrText: NEW_LINK }, link: null });
});

test.each([`${OLD_LINK}er`, 'https://other.test/v/old', 'mailto:anna@example.com'])(
  'replaceWebLink returns the same page for a link to %s',
  (url) => {
    const page = createLinkedPage(url);

    expect(replaceWebLink(page, OLD_LINK, NEW_LINK)).toBe(page);
  },
);
