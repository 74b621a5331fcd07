// Plugins only shape native builds, which run from the repository root.
const { plugins, ...releaseConfig } = require('../app.config');

const config = { ...releaseConfig, web: { favicon: releaseConfig.icon } };

// Asset paths are relative to the project root, which here is dev/.
module.exports = JSON.parse(JSON.stringify(config).replaceAll('"./assets/', '"../assets/'));
