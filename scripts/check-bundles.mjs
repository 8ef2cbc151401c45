// Checks what a release build needs from JavaScript, without either phone SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = '.data/bundles';
const API_URL = 'https://api.kalitka.invalid';
const HERMESC_BY_HOST = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const HERMESC_PATH = join('node_modules/hermes-compiler/hermesc', HERMESC_BY_HOST[process.platform]);
const DEVELOPMENT_MODULE_PATTERN = /^(dev|e2e|__tests__|node_modules\/(react-native-web|react-dom|hls\.js))\//;

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function runReactNativeCli(...cliArguments) {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    env: { ...process.env, API_URL },
    encoding: 'utf8',
  });
}

function checkAutolinking() {
  const linkedLibraries = JSON.parse(runReactNativeCli('config')).dependencies;
  const nativeLibraries = Object.keys(readJson('package.json').dependencies).filter(name =>
    existsSync(join('node_modules', name, 'android')),
  );
  for (const platform of PLATFORMS) {
    const unlinkedLibraries = nativeLibraries.filter(name => !linkedLibraries[name]?.platforms[platform]);
    assert.deepEqual(unlinkedLibraries, [], `not autolinked on ${platform}: ${unlinkedLibraries}`);
  }
  console.log(`${nativeLibraries.length} native libraries are autolinked on both platforms`);
}

function checkBundle(platform) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );

  const modulePaths = readJson(`${bundlePath}.map`).sources.map(path => relative('.', path).replaceAll(sep, '/'));
  const developmentPaths = modulePaths.filter(path => DEVELOPMENT_MODULE_PATTERN.test(path));
  assert.ok(modulePaths.includes('index.js'), `the ${platform} source map does not list index.js`);
  assert.deepEqual(developmentPaths, [], `the ${platform} bundle contains development modules: ${developmentPaths}`);
  assert.ok(readFileSync(bundlePath, 'utf8').includes(API_URL), `the ${platform} bundle lacks API_URL=${API_URL}`);

  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  const sizeMegabytes = (statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1);
  console.log(`${platform}: ${modulePaths.length} modules, ${sizeMegabytes} MB of Hermes bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
PLATFORMS.forEach(checkBundle);
