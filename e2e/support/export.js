const fs = require('node:fs/promises');

const { chooseFiles, getButton } = require('./controls');

function getExportSheet(page) {
  return page.getByRole('dialog', { name: 'Export', exact: true });
}

/** Resolves to a file in the form that `chooseFiles` takes. */
async function readDownload(download) {
  const buffer = await fs.readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}

/** Exports from the open Export sheet. `format`, `choices` and `action` are labels on the sheet. */
async function exportFile(page, { format = 'PNG', choices = [], action = 'Share' } = {}) {
  const sheet = getExportSheet(page);
  for (const name of [format, ...choices]) {
    await sheet.getByRole('radio', { name, exact: true }).click();
  }
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(sheet, action).click(),
  ]);
  await sheet.waitFor({ state: 'detached' });
  return readDownload(download);
}

/** Imports a file from Home. A valid one then opens. */
function importFile(page, file) {
  return chooseFiles(page, getButton(page, 'Import'), [file]);
}

module.exports = { exportFile, getExportSheet, importFile, readDownload };
