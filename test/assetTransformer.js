// In plain Node tests an asset evaluates to its path, so a test can read the real file.
module.exports = { process: (source, file) => ({ code: `module.exports = ${JSON.stringify(file)};` }) };
