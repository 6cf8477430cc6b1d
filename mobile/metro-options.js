/** The options that every Expo project in the repository shares. */
function withAppOptions(config) {
  // Evaluates a module on first use, unless it depends on a package that declares side effects.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // Without `module`, subpaths of tRPC and the form resolvers resolve to CommonJS builds, which
  // cannot be tree-shaken and load a second copy of react-hook-form.
  config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];
  return config;
}

module.exports = { withAppOptions };
