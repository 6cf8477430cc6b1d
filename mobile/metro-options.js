/** The options that every Expo project in the repository shares. */
function withAppOptions(config) {
  // Evaluates each module on first use, so a launch runs only the code of the first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // Without `module`, subpaths of tRPC and the form resolvers resolve to CommonJS builds, which
  // cannot be tree-shaken and load a second copy of react-hook-form.
  config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];
  return config;
}

module.exports = { withAppOptions };
