/** Runs the parts of the Android and iOS release builds that need no SDK. */
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/phone';
const MAX_BYTECODE_BYTES = 7_000_000;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

function runReactNative(command) {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...command.split(' ')],
    {
      encoding: 'utf8',
      env: { CHALKLINE_API_URL: 'https://chalkline.example.com', ...process.env },
    },
  );
}

function checkAutolinking(platform) {
  const { dependencies } = JSON.parse(runReactNative('config'));
  const unlinkedNames = Object.values(dependencies)
    .filter(dependency => !dependency.platforms[platform])
    .map(dependency => dependency.name);
  assert.deepEqual(
    unlinkedNames,
    [],
    `Not autolinked: platform=${platform}, names=${unlinkedNames}`,
  );
  console.log(`${platform}: ${Object.keys(dependencies).length} native libraries autolinked`);
}

function checkBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  // Hermes builds leave minification to hermesc.
  runReactNative(
    `bundle --platform ${platform} --entry-file index.js --dev false --minify false ` +
      `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`,
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devSources = sources
    .map(source => path.relative('.', source))
    .filter(source => /^(dev|e2e|src\/testing|node_modules\/react-native-web)\//.test(source));
  assert.deepEqual(
    devSources,
    [],
    `Dev code in the bundle: platform=${platform}, sources=${devSources}`,
  );

  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  const { size } = statSync(`${bundlePath}.hbc`);
  assert(
    size < MAX_BYTECODE_BYTES,
    `Bytecode is too large: size=${size}, limit=${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  checkAutolinking(platform);
  runReactNative(`codegen --platform ${platform} --outputPath ${OUTPUT_DIRECTORY}/codegen`);
  checkBundle(platform);
}
