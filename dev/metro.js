const path = require('node:path');
const { localFileFor } = require('./replacements');

/** Makes a Metro configuration build the local app. */
exports.withStandIns = (config) => ({
  ...config,
  resolver: {
    ...config.resolver,
    resolveRequest(context, name, platform) {
      const found = (config.resolver.resolveRequest ?? context.resolveRequest)(
        context,
        name,
        platform,
      );
      if (found.type !== 'sourceFile') return found;
      const importingFolder = path.dirname(context.originModulePath);
      return { ...found, filePath: localFileFor(found.filePath, importingFolder) };
    },
  },
});
