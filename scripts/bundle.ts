import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from './support/paths';
import { runCommand } from './support/runCommand';
import { runScript } from './support/runScript';

const MAX_BYTECODE_BYTES = 8_000_000;

/** React Native's own dependency, so that the bytecode matches its Hermes version. */
const HERMES_PACKAGE_PATH = require.resolve('hermes-compiler/package.json', {
  paths: [path.dirname(require.resolve('react-native/package.json'))],
});

const HERMES_COMPILER_PATH = path.join(
  path.dirname(HERMES_PACKAGE_PATH),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** The only top-level entries whose modules belong in a release bundle. */
const RELEASE_ENTRIES = [
  'App.tsx',
  'app.json',
  'index.js',
  'node_modules',
  'src',
];

async function checkModules(sourceMapPath: string): Promise<void> {
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  const unexpectedPaths = sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(
      source => !RELEASE_ENTRIES.includes(source.split(path.sep)[0] ?? ''),
    );

  if (unexpectedPaths.length > 0) {
    throw new Error(
      `The release bundle contains development modules: ${unexpectedPaths.join(', ')}`,
    );
  }
}

async function checkSize(bytecodePath: string): Promise<void> {
  const { size } = await stat(bytecodePath);
  const summary = `${path.relative(ROOT_DIRECTORY, bytecodePath)} has ${size} bytes`;
  if (size >= MAX_BYTECODE_BYTES) {
    throw new Error(`${summary}; it must be under ${MAX_BYTECODE_BYTES}`);
  }
  console.log(summary);
}

/** Uses the flags of a native release build, which leaves minification to Hermes. */
async function buildBundle(platform: 'android' | 'ios'): Promise<void> {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  await mkdir(outputDirectory, { recursive: true });

  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  await checkModules(sourceMapPath);

  await runCommand(HERMES_COMPILER_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  await checkSize(bytecodePath);
}

runScript(async () => {
  await buildBundle('android');
  await buildBundle('ios');
});
