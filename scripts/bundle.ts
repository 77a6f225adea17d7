import {execFileSync} from 'node:child_process';
import {readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

import {assertNoToolingSources} from './assertNoToolingSources';
import {EXPO_ENVIRONMENT} from './expoEnvironment';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PLATFORMS = ['ios', 'android'];

/** Resolves the compiler through React Native, as the native builds do. */
function findHermesCompiler(): string {
  const packageJsonPath = require.resolve('hermes-compiler/package.json', {
    paths: [require.resolve('react-native/package.json')],
  });
  const binaryDirectory =
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  return path.join(
    path.dirname(packageJsonPath),
    `hermesc/${binaryDirectory}/hermesc`,
  );
}

function exportBundle(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      `--platform=${platform}`,
      '--entry-file=index.ts',
      '--dev=false',
      // As in the native builds, which leave optimisation to Hermes.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {
      cwd: PROJECT_ROOT,
      env: {...process.env, ...EXPO_ENVIRONMENT},
      stdio: 'inherit',
    },
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  execFileSync(
    findHermesCompiler(),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
}

function buildPlatform(platform: string): void {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');

  rmSync(outputDirectory, {recursive: true, force: true});
  exportBundle(platform, bundlePath);

  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  assertNoToolingSources(sources);

  compileBytecode(bundlePath, bytecodePath);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${sizeMb} MB of bytecode`,
  );
}

PLATFORMS.forEach(buildPlatform);
