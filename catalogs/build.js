/** `npm run generate:catalogs`: writes the generated files, unless they are current. */
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const MANIFEST_PATH = path.join(ROOT_DIRECTORY, 'mobile/src/generated/.manifest.json');

function hashInputs() {
  const inputPaths = fs
    .readdirSync(__dirname, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(__dirname, entry.name));
  const hash = createHash('sha256');
  for (const inputPath of [...inputPaths, path.join(ROOT_DIRECTORY, 'package-lock.json')]) {
    hash.update(fs.readFileSync(inputPath));
  }
  return hash.digest('hex');
}

function readManifest() {
  if (!fs.existsSync(MANIFEST_PATH)) return { inputHash: null, outputPaths: [] };
  return JSON.parse(fs.readFileSync(MANIFEST_PATH, 'utf8'));
}

/** Replaces the file atomically, so that a running bundler or server never misses it. */
function writeIfChanged(filePath, content) {
  if (fs.existsSync(filePath) && fs.readFileSync(filePath).equals(Buffer.from(content))) return;
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(temporaryPath, content);
  fs.renameSync(temporaryPath, filePath);
}

function generateCatalogs() {
  const inputHash = hashInputs();
  const previous = readManifest();
  const hasAllOutputs = previous.outputPaths.every((outputPath) =>
    fs.existsSync(path.join(ROOT_DIRECTORY, outputPath)),
  );
  if (previous.inputHash === inputHash && hasAllOutputs) return;

  // Required here because loading the font and sticker packages is slow.
  const outputs = require('./outputs').buildOutputs();
  for (const [outputPath, content] of Object.entries(outputs)) {
    writeIfChanged(path.join(ROOT_DIRECTORY, outputPath), content);
  }
  for (const outputPath of previous.outputPaths) {
    if (!(outputPath in outputs)) fs.rmSync(path.join(ROOT_DIRECTORY, outputPath), { force: true });
  }
  const outputPaths = Object.keys(outputs);
  writeIfChanged(MANIFEST_PATH, JSON.stringify({ inputHash, outputPaths }));
  console.log(`Generated the font, sticker and license catalogs (${outputPaths.length} files).`);
}

generateCatalogs();
