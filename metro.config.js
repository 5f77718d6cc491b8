const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Metro rejects the `import(expression)` in Kysely's ESM build, so this selects its CommonJS build. */
function resolveRequest(context, moduleName, platform) {
  const moduleContext =
    moduleName === 'kysely' ? { ...context, isESMImport: false } : context;
  return context.resolveRequest(moduleContext, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { resolveRequest },
});
