// Under Jest a Markdown asset is its own path, which the stand-in file system reads.
module.exports = { process: (_, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
