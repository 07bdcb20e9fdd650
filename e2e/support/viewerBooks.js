/** Generates books and publishes them through the API. */
const { randomUUID } = require('node:crypto');

const JSZip = require('jszip');
const sharp = require('sharp');

/** Page `n` of a default book is filled with color `n`, as `[red, green, blue]`. */
const PAGE_COLORS = [
  [200, 30, 30],
  [30, 200, 30],
  [30, 30, 200],
  [200, 200, 30],
  [200, 30, 200],
  [30, 200, 200],
];
const DEFAULT_BOOK = {
  title: 'Summer in Lisbon',
  width: 400,
  height: 500,
  pageCount: PAGE_COLORS.length,
  coverStyle: 'soft',
  spineColor: '#1F5673',
  readingDirection: 'ltr',
  /** JPEG buffers by page index, in place of the solid colors. */
  images: {},
  /** `{ text, descriptions, areas }` by page index. */
  annotations: {},
};

function createSolidImage({ width, height }, pageIndex) {
  const [r, g, b] = PAGE_COLORS[pageIndex % PAGE_COLORS.length];
  return sharp({ create: { width, height, channels: 3, background: { r, g, b } } })
    .jpeg()
    .toBuffer();
}

function createBookFile({ title, width, height, readingDirection, ...book }) {
  const pages = Array.from({ length: book.pageCount }, (_, index) => ({
    index,
    isCover: index === 0,
    coverStyle: index === 0 ? book.coverStyle : null,
    spineColor: index === 0 ? book.spineColor : null,
    layers: [],
  }));
  const project = { type: 'book', title, width, height, readingDirection };
  return new JSZip()
    .file('project.json', JSON.stringify({ formatVersion: 1, project, pages }))
    .generateAsync({ type: 'nodebuffer' });
}

async function createUploadForm(options) {
  const book = { ...DEFAULT_BOOK, ...options };
  const form = new FormData();
  const pages = [];
  form.append('book', new Blob([await createBookFile(book)]), 'book.lambook');
  for (let pageIndex = 0; pageIndex < book.pageCount; pageIndex += 1) {
    const image = book.images[pageIndex] ?? (await createSolidImage(book, pageIndex));
    form.append('pages', new Blob([image]), `page-${pageIndex}.jpg`);
    pages.push(book.annotations[pageIndex] ?? {});
  }
  form.append('annotations', new Blob([JSON.stringify({ pages })]), 'annotations.json');
  return form;
}

/** Returns a link area in the middle of a default page. */
function createArea(fields) {
  return { x: 200, y: 250, width: 160, height: 60, rotation: 0, ...fields };
}

/** Shares a new book whose `options` override `DEFAULT_BOOK`, and returns its owner's actions. */
async function publishBook({ apiUrl }, sessionToken, options = {}) {
  const url = `${apiUrl}/shares/${randomUUID()}`;

  async function sendRequest(method, body) {
    const headers = { Authorization: `Bearer ${sessionToken}` };
    const response = await fetch(url, { method, headers, body });
    if (!response.ok) {
      throw new Error(`${method} failed with status=${response.status}: ${await response.text()}`);
    }
    return response;
  }

  const uploadBook = async (bookOptions) => sendRequest('PUT', await createUploadForm(bookOptions));
  const { webLink } = await (await uploadBook(options)).json();
  return {
    webLink,
    shareUrl: webLink.replace('/v/', '/shares/'),
    replaceBook: uploadBook,
    updateShare: (changes) =>
      sendRequest('PATCH', new Blob([JSON.stringify(changes)], { type: 'application/json' })),
    deleteShare: () => sendRequest('DELETE'),
  };
}

module.exports = { createArea, PAGE_COLORS, publishBook };
