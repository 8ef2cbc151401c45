const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ENV_FILE_PATH = join(__dirname, '../.env');

/** Returns `API_URL` from the environment, or else from `.env`. */
function loadApiUrl() {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  return process.env.API_URL ?? '';
}

/** Release builds refuse cleartext traffic, so any other address would give an app that is always offline. */
function assertReleaseApiUrl(apiUrl) {
  if (!/^https:\/\/\S*[^\s/]$/.test(apiUrl)) {
    throw new Error(
      `A release build needs API_URL to be an https:// address with no trailing slash, got "${apiUrl}". ` +
        'Set it in .env (see .env.example) or in the environment.',
    );
  }
}

module.exports = { assertReleaseApiUrl, loadApiUrl };
