// Builds both release bundles, compiles them to Hermes bytecode, and fails if either contains a
// module that must not ship.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_DIRECTORIES = [
  'dev',
  'test',
  'node_modules/react-dom',
  'node_modules/react-native-web',
];
const HERMESC_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
};

function buildBundle(platform, bundlePath, sourceMapPath) {
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // As in Gradle and Xcode, which leave minification to hermesc.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { stdio: 'inherit' },
  );
}

function compileBytecode(bundlePath, bytecodePath) {
  execFileSync(
    HERMESC_PATHS[process.platform],
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function checkModules(platform, sources) {
  const modulePaths = sources.map(source => path.relative('.', source));
  // Guards the prefix comparison below against a change in the source map's path format.
  if (!modulePaths.includes('index.js')) {
    throw new Error(`The ${platform} source map does not list the repository's index.js`);
  }
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_DIRECTORIES.some(directory => modulePath.startsWith(`${directory}/`)),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle must not contain:\n${forbiddenPaths.join('\n')}`);
  }
}

function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  buildBundle(platform, bundlePath, sourceMapPath);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  checkModules(platform, sources);
  compileBytecode(bundlePath, bytecodePath);

  const sizeMegabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${sizeMegabytes} MB of bytecode`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kosong-bundles-'));
try {
  for (const platform of PLATFORMS) {
    checkBundle(platform, outputDirectory);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
