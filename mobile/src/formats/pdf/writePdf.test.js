import { Buffer } from 'node:buffer';

import { PDFDocument, PDFName } from '@cantoo/pdf-lib';

import { createImageLayer, createShapeLayer } from '../../../test/support/builders';
import { addTestBook, exportBytes } from '../../../test/support/lambook';
import { readPixels } from '../../../test/support/rendering';
import { createTestApp } from '../../../test/support/testApp';
import { createPage } from '../../document/factories';
import { isPointInRect } from '../../document/geometry';
import { getPaperSize } from './paperSize';

const WEB_LINK = { type: 'url', url: 'https://example.com' };

const lookUpKey = (dictionary, key) => dictionary.lookup(PDFName.of(key));
const createLinkedPage = (link, fields) =>
  createPage({
    layers: [createShapeLayer({ w: 200, h: 40 }, { x: 200, y: 100, link, ...fields })],
  });

/** The pages are 400×400 pixels, which is 300×300 points. */
async function exportPdf(pages, settings) {
  const app = await createTestApp();
  const { id } = await addTestBook(app, { project: { title: 'Été (2027)' }, pages });
  const bytes = await exportBytes(app, id, { format: 'pdf', ...settings });
  return { bytes, pdf: await PDFDocument.load(bytes) };
}

function listLinks(pdf) {
  const refs = pdf.getPage(0).node.Annots()?.asArray() ?? [];
  return refs
    .map((ref) => pdf.context.lookup(ref))
    .map((annotation) => ({
      action: lookUpKey(annotation, 'A'),
      rect: lookUpKey(annotation, 'Rect').asRectangle(),
    }));
}

function readPagePixels(pdfPage) {
  const [imageRef] = lookUpKey(pdfPage.node.Resources(), 'XObject').values();
  return readPixels(pdfPage.doc.context.lookup(imageRef).getContents());
}

test.each([
  ['A4', { width: 2480, height: 3508 }, { width: 595.28, height: 841.89 }],
  ['landscape A4', { width: 3508, height: 2480 }, { width: 841.89, height: 595.28 }],
  ['US Letter', { width: 2550, height: 3300 }, { width: 612, height: 792 }],
  ['any other page, at 96 dpi,', { width: 1080, height: 1350 }, { width: 810, height: 1012.5 }],
])('%s has its true size in points', (_, project, expected) => {
  expect(getPaperSize(project)).toMatchObject(expected);
});

test('the PDF has the pages in order', async () => {
  const colors = ['#000000', '#FFFFFF', '#808080'];

  const { pdf } = await exportPdf(
    colors.map((color) => createPage({ background: { type: 'solid', color } })),
  );

  expect(pdf.getPages().map((pdfPage) => readPagePixels(pdfPage).getColor(9, 9))).toEqual(colors);
});

test("the PDF has the project's title", async () => {
  const { pdf } = await exportPdf([createPage()]);

  expect(pdf.getTitle()).toBe('Été (2027)');
});

test('each cross-reference points at its object', async () => {
  const { bytes } = await exportPdf([createLinkedPage(WEB_LINK), createPage()]);

  const text = Buffer.from(bytes).toString('latin1');
  const table = text.slice(Number(/startxref\n(\d+)/.exec(text)[1]));
  const objectNumbers = [...table.matchAll(/^(\d{10}) 00000 n/gm)].map(([, offset]) =>
    Number(/^(\d+) 0 obj/.exec(text.slice(Number(offset)))[1]),
  );
  const objectCount = Number(/\/Size (\d+)/.exec(table)[1]) - 1;
  expect(objectNumbers).toEqual(Array.from({ length: objectCount }, (_, index) => index + 1));
});

test.each([
  ['mailto:ana@example.com', 'mailto:ana@example.com'],
  ['https://example.com/?a)b\\c(', 'https://example.com/?a)b\\c('],
  ['https://example.com/été?q=a%20b', 'https://example.com/%C3%A9t%C3%A9?q=a%20b'],
])('a link to %s opens %s', async (url, expected) => {
  const { pdf } = await exportPdf([createLinkedPage({ type: 'url', url })]);

  expect(lookUpKey(listLinks(pdf)[0].action, 'URI').decodeText()).toBe(expected);
});

test('a page link goes to its page', async () => {
  const targetPage = createPage();
  const linkedPage = createLinkedPage({ type: 'page', pageId: targetPage.id });

  const { pdf } = await exportPdf([linkedPage, createPage(), targetPage]);

  expect(lookUpKey(listLinks(pdf)[0].action, 'D').get(0)).toBe(pdf.getPage(2).ref);
});

test('a link to a page outside the export is left out', async () => {
  const targetPage = createPage();
  const linkedPage = createLinkedPage({ type: 'page', pageId: targetPage.id });

  const { pdf } = await exportPdf([linkedPage, targetPage], { pageIndex: 0 });

  expect(listLinks(pdf)).toEqual([]);
});

test.each([
  ['a hidden layer', createShapeLayer({}, { link: WEB_LINK, visible: false })],
  ['an empty frame', createImageLayer({ path: null }, { link: WEB_LINK })],
])('%s has no link', async (_, layer) => {
  const { pdf } = await exportPdf([createPage({ layers: [layer] })]);

  expect(listLinks(pdf)).toEqual([]);
});

test('a covered layer has no link', async () => {
  const [linkedLayer] = createLinkedPage(WEB_LINK).layers;
  const cover = createShapeLayer({ w: 220, h: 60 }, { x: 200, y: 100 });

  const { pdf } = await exportPdf([createPage({ layers: [linkedLayer, cover] })]);

  expect(listLinks(pdf)).toEqual([]);
});

test("an upright link has its layer's box, measured from the bottom left", async () => {
  const { pdf } = await exportPdf([createLinkedPage(WEB_LINK)]);

  expect(listLinks(pdf).map(({ rect }) => rect)).toEqual([
    { x: 75, y: 210, width: 150, height: 30 },
  ]);
});

test('a link rotated by 45° covers its layer, not its bounding box', async () => {
  const { pdf } = await exportPdf([createLinkedPage(WEB_LINK, { y: 200, rotation: 45 })]);

  const isLinked = (point) => listLinks(pdf).some(({ rect }) => isPointInRect(point, rect));
  const [topLeft, bottomRight] = [
    { x: 102, y: 198 },
    { x: 198, y: 102 },
  ];
  const [aboveCenter, belowCenter] = [
    { x: 170, y: 170 },
    { x: 130, y: 130 },
  ];
  expect([topLeft, bottomRight].map(isLinked)).toEqual([true, true]);
  expect([aboveCenter, belowCenter].map(isLinked)).toEqual([false, false]);
});
