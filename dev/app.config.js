// Plugins only shape native builds, which run from the repository root.
const { plugins, ...releaseConfig } = require('../app.config');

// Asset paths are relative to the project root, which here is dev/.
module.exports = JSON.parse(JSON.stringify(releaseConfig).replaceAll('"./assets/', '"../assets/'));
