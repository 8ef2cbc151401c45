import { spawnSync } from 'node:child_process';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

const result = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import fastapi']);
if (result.error) {
  exitWithError('Poetry is not on PATH: install it, for example with `pipx install poetry`.');
}
if (result.status !== 0) {
  exitWithError("The server's packages are not installed: run `poetry -C server install --compile`.");
}
