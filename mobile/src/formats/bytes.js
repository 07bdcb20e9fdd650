export const MEGABYTE = 1024 * 1024;

export const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

export function concatenateBytes(chunks) {
  const bytes = new Uint8Array(sumValues(chunks.map((chunk) => chunk.length)));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
