/** Runs `task(createUri)`, then deletes every file that it named through `createUri(fileName)`. */
export async function runWithTemporaryFiles(temporaryFiles, task) {
  const uris = [];
  async function createUri(fileName) {
    const uri = await temporaryFiles.createUri(fileName);
    uris.push(uri);
    return uri;
  }

  try {
    return await task(createUri);
  } finally {
    for (const uri of uris) await temporaryFiles.deleteUri(uri);
  }
}
