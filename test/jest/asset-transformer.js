/** An imported asset becomes its file's path, so that a fake can hand over the real bytes. */
module.exports = {
  process: (_source, file) => ({ code: `module.exports = ${JSON.stringify(file)};` }),
};
