const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration that the phone build and the browser build share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // With inlineRequires a module is evaluated at its first use, not at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
