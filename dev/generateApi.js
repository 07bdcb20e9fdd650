/** `npm run generate:api`. With --check, writes nothing and fails when a file is stale. */
const fs = require('node:fs');
const path = require('node:path');

const { astToString, COMMENT_HEADER, default: generateTypes } = require('openapi-typescript');

const { runPython } = require('./backend');
const { ROOT_DIRECTORY } = require('./paths');

async function buildApiFiles() {
  const openApiJson = await runPython(['-m', 'app.openapi']);
  const types = astToString(await generateTypes(JSON.parse(openApiJson)));
  return {
    'backend/openapi.json': openApiJson,
    'mobile/src/api/schema.d.ts': COMMENT_HEADER + types,
  };
}

async function generateApi({ isCheckOnly }) {
  for (const [relativePath, content] of Object.entries(await buildApiFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!isCheckOnly) {
      fs.writeFileSync(filePath, content);
    } else if (fs.readFileSync(filePath, 'utf8') !== content) {
      console.error(`${relativePath} is stale. Run \`npm run generate:api\`.`);
      process.exitCode = 1;
    }
  }
}

generateApi({ isCheckOnly: process.argv.includes('--check') });
