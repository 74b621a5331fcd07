// Fails when a bundle from `npm run release:export` holds a development or test module.
const fs = require('node:fs');
const path = require('node:path');

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|benchmarks)\/|^\/src\/.*__tests__/;

/**
 * @param {string} platform
 * @returns {string[]} The bundle's modules, as paths from the project root.
 */
function listBundleSources(platform) {
  const directory = path.join(__dirname, '../dist/_expo/static/js', platform);
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(fs.readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sources = listBundleSources(platform);
  if (!sources.includes('/App.tsx')) {
    throw new Error(`The ${platform} source map lacks /App.tsx, so its paths cannot be checked.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle holds ${forbiddenSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none for development or tests`);
}
