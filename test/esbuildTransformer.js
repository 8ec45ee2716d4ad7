// Plain Node tests need only ES modules turned into CommonJS, which esbuild does far faster than Babel.
const { transformSync } = require('esbuild');

module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      format: 'cjs',
      loader: 'jsx',
      jsx: 'automatic',
      sourcemap: 'inline',
      sourcefile,
    }),
};
