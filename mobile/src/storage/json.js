/** Returns the value with the schema's defaults, or null if `text` is null, malformed or invalid. */
export function parseStoredJson(text, schema) {
  try {
    return schema.safeParse(JSON.parse(text)).data ?? null;
  } catch (error) {
    if (error.name === 'SyntaxError') return null;
    throw error;
  }
}

/** Resolves to null for a missing or corrupt file. A failed read rejects: the file may be intact. */
export async function readJsonFile(fileSystem, uri, schema) {
  if (!(await fileSystem.hasFile(uri))) return null;
  return parseStoredJson(await fileSystem.readText(uri), schema);
}

const escapeCodeUnit = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Writes ASCII only: on iOS, a file truncated inside a UTF-8 sequence fails like an I/O error. */
export function writeJsonFile(fileSystem, uri, value) {
  return fileSystem.writeFile(uri, JSON.stringify(value).replace(/[^ -~]/g, escapeCodeUnit));
}
