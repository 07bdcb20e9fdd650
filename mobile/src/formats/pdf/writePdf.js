import { PDFDocument, PDFString, ReadingDirection } from '@cantoo/pdf-lib';

import { getEnclosingRect } from '../../document/geometry';
import { encodeExportPage, reportPageProgress } from '../pageImages';
import { listLinkAreas } from './linkAreas';
import { getPaperSize } from './paperSize';
import { createPdfFileWriter } from './pdfFileWriter';

const JPEG_QUALITY = 92;
// A page up to this size has too few pixels for paper, so it is rendered at 2×.
const MAX_DOUBLED_SIDE = 2000;
const LAST_PRINTABLE_ASCII = 0x7e;

/** A PDF URI is 7-bit ASCII, and `PDFString` does not escape its own delimiters. */
function encodeUri(url) {
  const characters = Array.from(new TextEncoder().encode(url), (byte) =>
    byte > LAST_PRINTABLE_ASCII ? `%${byte.toString(16).toUpperCase()}` : String.fromCharCode(byte),
  );
  return PDFString.of(characters.join('').replace(/[\\()]/g, '\\$&'));
}

function createLinkAction({ url, pageIndex }, pdfPages) {
  return url
    ? { S: 'URI', URI: encodeUri(url) }
    : { S: 'GoTo', D: [pdfPages[pageIndex].ref, 'Fit'] };
}

function addLinkAnnotation(pdfPage, project, corners, action) {
  // PDF coordinates start at the bottom left, and a quadrilateral runs counterclockwise.
  const points = corners
    .map(({ x, y }) => ({
      x: (x / project.width) * pdfPage.getWidth(),
      y: (1 - y / project.height) * pdfPage.getHeight(),
    }))
    .reverse();
  const rect = getEnclosingRect(points);
  const { context } = pdfPage.doc;
  const annotation = context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [rect.x, rect.y, rect.x + rect.width, rect.y + rect.height],
    QuadPoints: points.flatMap(({ x, y }) => [x, y]),
    Border: [0, 0, 0],
    A: action,
  });
  pdfPage.node.addAnnot(context.register(annotation));
}

async function createDocument({ title, readingDirection }) {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.setCreator('Snipfold');
  if (readingDirection === 'rtl') {
    pdf.catalog.getOrCreateViewerPreferences().setReadingDirection(ReadingDirection.R2L);
  }
  return pdf;
}

/** Writes each page of an export's source as one JPEG with its links. See pageImages.js. */
export async function writePdf(fileSystem, uri, { resources, pages }, { signal, onProgress } = {}) {
  const { project } = resources;
  const { width, height } = getPaperSize(project);
  const scale = Math.max(project.width, project.height) <= MAX_DOUBLED_SIDE ? 2 : 1;
  const imageOptions = { format: 'jpeg', quality: JPEG_QUALITY, scale, signal };
  const pdf = await createDocument(project);
  const pageIds = pages.map(({ id }) => id);
  const pdfPages = pages.map(() => pdf.addPage([width, height]));
  const writer = await createPdfFileWriter(fileSystem, uri, pdf);

  for (const [completedCount, { index, read }] of pages.entries()) {
    reportPageProgress(onProgress, completedCount, pages.length);
    const page = await read();
    const pdfPage = pdfPages[completedCount];
    const image = await pdf.embedJpg(
      await encodeExportPage(page, resources, { ...imageOptions, pageIndex: index }),
    );
    pdfPage.drawImage(image, { width, height });
    await image.embed();
    await writer.flushObject(image.ref);

    for (const area of await listLinkAreas(page, resources, { pageIds, signal })) {
      addLinkAnnotation(pdfPage, project, area.corners, createLinkAction(area, pdfPages));
    }
  }
  await writer.finishFile();
}
