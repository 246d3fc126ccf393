// Fails unless each bundle of `npm run build:release` is built from release sources only, going by its source map.
import { readdirSync, readFileSync } from 'node:fs';

const NON_RELEASE_SOURCE = /^\/(dev|tests|e2e)\//;

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')).sources);

  // This also proves that source paths have the form that NON_RELEASE_SOURCE expects.
  if (!sources.includes('/src/App.tsx')) throw new Error(`the ${platform} bundle lacks /src/App.tsx`);

  const nonReleaseSources = sources.filter((source) => NON_RELEASE_SOURCE.test(source));
  if (nonReleaseSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${nonReleaseSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, tests/ or e2e/`);
}
