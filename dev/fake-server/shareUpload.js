const JSZip = require('jszip');

const { ApiError } = require('./errors');
const { generateToken } = require('./store');
const { readImageMetadata } = require('./uploads');

const EMPTY_PAGE = { text: '', descriptions: [], areas: [] };

async function readBook(bookFile) {
  try {
    const archive = await JSZip.loadAsync(bookFile.buffer);
    const { project, pages } = JSON.parse(await archive.file('project.json').async('string'));
    const { title, width, height, readingDirection = 'ltr' } = project;
    const { coverStyle, spineColor = null } = pages[0];
    return {
      pageCount: pages.length,
      metadata: {
        title,
        width,
        height,
        readingDirection,
        coverStyle: coverStyle ?? 'soft',
        spineColor,
      },
    };
  } catch {
    throw new ApiError(422, 'invalid_book', 'book is not a zip file with a valid project.json');
  }
}

async function assertPagesAreValid(pageFiles, pageCount) {
  if (pageFiles.length !== pageCount) {
    throw new ApiError(422, 'invalid_page', `Expected ${pageCount} pages, got ${pageFiles.length}`);
  }
  for (const [index, { buffer }] of pageFiles.entries()) {
    if ((await readImageMetadata(buffer))?.format !== 'jpeg') {
      throw new ApiError(422, 'invalid_page', `pages[${index}] is not a JPEG image`);
    }
  }
}

function parseAnnotations(annotationsJson, pageCount) {
  if (annotationsJson === undefined) return Array(pageCount).fill(EMPTY_PAGE);
  try {
    const pages = JSON.parse(annotationsJson).pages.map((page) => ({ ...EMPTY_PAGE, ...page }));
    const urls = pages.flatMap((page) => page.areas).flatMap((area) => area.url ?? []);
    if (pages.length !== pageCount)
      throw new Error(`Expected ${pageCount} pages, got ${pages.length}`);
    if (!urls.every((url) => /^(https?|mailto):/i.test(url))) {
      throw new Error('url must be http, https or mailto');
    }
    return pages;
  } catch (error) {
    throw new ApiError(422, 'invalid_annotations', error.message);
  }
}

/** Validates the parts of `PUT /shares/{project_id}` and returns the share's new content. */
async function readShareUpload({ files = {}, body = {} }) {
  const {
    book: [bookFile] = [],
    pages: pageFiles = [],
    annotations: [annotationsFile] = [],
  } = files;
  const { pageCount, metadata } = await readBook(bookFile);
  await assertPagesAreValid(pageFiles, pageCount);
  const pages = parseAnnotations(annotationsFile?.buffer.toString() ?? body.annotations, pageCount);

  return {
    book: bookFile.buffer,
    pageImages: pageFiles.map((file) => file.buffer),
    manifest: { version: generateToken(), ...metadata, pages },
    sizeBytes: pageFiles.reduce((total, file) => total + file.size, bookFile.size),
    updatedAt: new Date(),
  };
}

module.exports = { readShareUpload };
