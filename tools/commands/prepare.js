// `prepare` is the only script that npm runs both for `npm pack` and for an install from git. It also
// runs after a plain install in this folder, which should not wait minutes for a build.
const { spawnSync } = require('node:child_process');

// npm sets this only when it is making a package of the folder.
if (process.env.npm_package_resolved) {
  // Standard output is left to `npm pack`, which prints the file's name there.
  const { status } = spawnSync('npm run package', {
    shell: true,
    stdio: ['ignore', process.stderr, process.stderr],
  });
  process.exitCode = status ?? 1;
}
