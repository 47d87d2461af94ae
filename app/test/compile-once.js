const babelJest = require("babel-jest");

const compiled = new Map();

/**
 * Jest compiles every file once for each platform. Babel's output differs between them only where
 * a file reads `process.env.EXPO_OS`, so the rest are shared.
 */
exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  return {
    ...babel,
    process(source, file, context) {
      if (source.includes("EXPO_OS")) return babel.process(source, file, context);
      if (compiled.get(file)?.source !== source) {
        compiled.set(file, { source, output: babel.process(source, file, context) });
      }
      return compiled.get(file).output;
    },
  };
};
