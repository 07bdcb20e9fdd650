import {
  PDFCrossRefSection,
  PDFStream,
  PDFTrailer,
  PDFTrailerDict,
  typedArrayFor,
} from '@cantoo/pdf-lib';

import { concatenateBytes } from '../bytes';

function serializeObject({ objectNumber, generationNumber }, object) {
  const prefix = `${objectNumber} ${generationNumber} obj\n`;
  if (!(object instanceof PDFStream)) return typedArrayFor(`${prefix}${object}\nendobj\n`);
  object.updateDict();
  return concatenateBytes([
    typedArrayFor(`${prefix}${object.dict}\nstream\n`),
    object.getContents(),
    typedArrayFor('\nendstream\nendobj\n'),
  ]);
}

/**
 * Writes a pdf-lib document to a file in parts. Its own `save` holds every image in memory twice,
 * which a phone cannot afford for 200 pages.
 */
export async function createPdfFileWriter(fileSystem, uri, { context }) {
  const header = typedArrayFor(`${context.header}\n`);
  await fileSystem.writeFile(uri, header);
  const locations = [];
  let fileSize = header.length;

  async function writeObjects(objects) {
    const chunks = [];
    for (const [ref, object] of objects) {
      const chunk = serializeObject(ref, object);
      chunks.push(chunk);
      locations.push({ ref, offset: fileSize });
      fileSize += chunk.length;
      context.delete(ref);
    }
    await fileSystem.appendBytes(uri, concatenateBytes(chunks));
  }

  function formatTrailer() {
    const crossReferences = PDFCrossRefSection.create();
    locations.sort((first, second) => first.ref.objectNumber - second.ref.objectNumber);
    for (const { ref, offset } of locations) crossReferences.addEntry(ref, offset);
    const { Root, Info } = context.trailerInfo;
    const dictionary = context.obj({ Size: context.largestObjectNumber + 1, Root, Info });
    const end = PDFTrailer.forLastCrossRefSectionOffset(fileSize);
    return `${crossReferences}${PDFTrailerDict.of(dictionary)}\n${end}\n`;
  }

  return {
    /** Writes a finished object now, and removes it from the document to free its memory. */
    flushObject: (ref) => writeObjects([[ref, context.lookup(ref)]]),

    async finishFile() {
      await writeObjects(context.enumerateIndirectObjects());
      await fileSystem.appendBytes(uri, typedArrayFor(formatTrailer()));
    },
  };
}
