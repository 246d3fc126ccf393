// Bundles the server's legal pages into the app, so that they are readable offline from the first launch.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = 'server/content/legal';
const OUTPUT_FILE = 'src/constants/legal.gen.ts';

function readPage(fileName) {
  const [heading, ...bodyLines] = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').split('\n');
  return [
    path.basename(fileName, '.md'),
    { title: heading.replace('# ', ''), body: bodyLines.join('\n').trim() },
  ];
}

const fileNames = readdirSync(SOURCE_DIRECTORY).filter((fileName) => fileName.endsWith('.md'));
const pages = JSON.stringify(Object.fromEntries(fileNames.sort().map(readPage)), null, 2);
writeFileSync(
  OUTPUT_FILE,
  `// Generated from ${SOURCE_DIRECTORY} by \`npm run generate\`. Do not edit.\nexport const LEGAL_PAGES = ${pages};\n`,
);
