// Under plain Node, makes a required font or picture evaluate to its path, as assetTransformer.js does in Jest.
for (const extension of ['.ttf', '.otf', '.woff2', '.webp']) {
  require.extensions[extension] = (module, file) => {
    module.exports = file;
  };
}
