// Usage: node scripts/run-bundled.js ENTRY
// Runs a script as one bundle. Module by module, every imported constant is a getter, which halves the decoder's speed.
const { build } = require('esbuild');
const { readFile } = require('node:fs/promises');
const { dirname } = require('node:path');
const { compileFunction } = require('node:vm');

const keepDirname = {
  name: 'keep-dirname',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.js$/ }, async ({ path }) => ({
      contents: (await readFile(path, 'utf8')).replaceAll('__dirname', JSON.stringify(dirname(path))),
    })),
};

build({
  entryPoints: [process.argv[2]],
  bundle: true,
  write: false,
  platform: 'node',
  packages: 'external',
  plugins: [keepDirname],
}).then(({ outputFiles }) => compileFunction(outputFiles[0].text, ['require'])(require));
