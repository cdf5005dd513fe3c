// Runs every step of a release build that needs neither the Android SDK nor Xcode.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, realpathSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

const PROJECT_ROOT = realpathSync(fileURLToPath(new URL('..', import.meta.url)));
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const HERMESC_BY_HOST = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const REACT_NATIVE_ROOT = path.dirname(require.resolve('react-native/package.json'));
const HERMES_COMPILER_ROOT = path.dirname(
  require.resolve('hermes-compiler/package.json', { paths: [REACT_NATIVE_ROOT] }),
);

const formatFileSize = filePath => `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;

/** Returns the command's standard output, and prints it only if the command fails. */
function runCommand(executable, args) {
  try {
    return execFileSync(executable, args, {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: Infinity,
    });
  } catch (error) {
    console.error(error.stdout ?? '');
    throw error;
  }
}

function runReactNativeScript(scriptPath, args) {
  return runCommand(process.execPath, [path.join(REACT_NATIVE_ROOT, scriptPath), ...args]);
}

function hasNativeCode(packageName) {
  const fileNames = readdirSync(path.join(PROJECT_ROOT, 'node_modules', packageName));
  return packageName !== 'react-native' && fileNames.some(name => name.endsWith('.podspec'));
}

function checkAutolinking() {
  const config = JSON.parse(runReactNativeScript('cli.js', ['config']));
  const dependencyNames = Object.keys(require('../package.json').dependencies);
  const nativeLibraryNames = dependencyNames.filter(hasNativeCode);
  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      throw new Error(`Autolinking found no ${platform} project`);
    }
    const unlinkedNames = nativeLibraryNames.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(`Autolinking for ${platform} omits ${unlinkedNames.join(', ')}`);
    }
  }
  console.log(`autolinking: ${nativeLibraryNames.length} libraries on both platforms`);
}

function runCodegen(platform, outputDirectory) {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(outputDirectory, `${platform}-codegen`)}`,
  ]);
  console.log(`${platform}: codegen passed`);
}

function checkBundleSources(platform, sourceMapPath, entryFile) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sources.map(source =>
    path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)),
  );
  // If Metro changed its source path format, the directory check below would match nothing.
  if (!modulePaths.includes(path.normalize(entryFile))) {
    throw new Error(`The ${platform} source map does not list the entry file ${entryFile}`);
  }
  const developmentPaths = modulePaths.filter(modulePath =>
    DEVELOPMENT_DIRECTORIES.includes(modulePath.split(path.sep)[0]),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentPaths.join(', ')}`);
  }
}

function buildBundle(platform, entryFile, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  // Gradle and Xcode also skip minification when Hermes compiles the bundle.
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${entryFile}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, `${platform}-assets`)}`,
  ]);
  checkBundleSources(platform, sourceMapPath, entryFile);

  const hermescPath = path.join(HERMES_COMPILER_ROOT, 'hermesc', HERMESC_BY_HOST[process.platform]);
  runCommand(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${platform}: ${formatFileSize(bytecodePath)} of Hermes bytecode`);
}

const { values: options } = parseArgs({
  options: { 'entry-file': { type: 'string', default: 'index.js' } },
});
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'yardtill-bundle-'));
try {
  checkAutolinking();
  for (const platform of PLATFORMS) {
    runCodegen(platform, outputDirectory);
    buildBundle(platform, options['entry-file'], outputDirectory);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
