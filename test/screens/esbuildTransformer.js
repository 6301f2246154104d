const { transformSync } = require('esbuild');

/** Compiles files that need no Babel plugin. Babel would spend most of a first run on them. */
exports.process = (source, file, { transformerConfig: { platform } }) => ({
  code: transformSync(source, {
    loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  }).code,
});
