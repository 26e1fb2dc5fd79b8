import {execFile} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import {getErrorMessage} from '../src/model/errors/AppError';
import {PROJECT_DIRECTORY} from './build/buildStep';
import {buildEngine} from './buildEngine';

type PlatformName = 'android' | 'ios';

const PLATFORM_NAMES: PlatformName[] = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/phone');
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC_BY_SYSTEM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const FORBIDDEN_MODULE_PATTERN =
  /^(dev|e2e|bench|scripts|src\/engine|node_modules\/(react-native-web|react-dom|canvaskit-wasm))\//;
/** Android's packager drops or renames assets with these names. */
const UNPACKAGED_ASSET_PATTERN = /(^|\/)\.|(^|\/)_[^/]*\/|\.gz$|~$/;

async function runProgram(program: string, parameters: string[]): Promise<string> {
  const options = {cwd: PROJECT_DIRECTORY, maxBuffer: Infinity};
  return (await promisify(execFile)(program, parameters, options)).stdout;
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

function assertEmpty(problems: string[], description: string): void {
  if (problems.length > 0) {
    throw new Error(`${description}: ${problems.join(', ')}`);
  }
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(1)} MB`;
}

async function checkBundle(platformName: PlatformName): Promise<string> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platformName}.bundle`);
  await runProgram(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platformName}`,
    '--dev=false',
    // As in the native builds, where hermesc does the minifying.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const {sources}: {sources: string[]} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
  assertEmpty(
    modulePaths.filter(modulePath => FORBIDDEN_MODULE_PATTERN.test(modulePath)),
    'The bundle holds modules that must not reach the phone',
  );

  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_SYSTEM[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  await runProgram(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return `${sources.length} modules, ${formatFileSize(bytecodePath)} of bytecode`;
}

function hasNativeCode(packageName: string): boolean {
  const fileNames = readdirSync(path.join(PROJECT_DIRECTORY, 'node_modules', packageName));
  return fileNames.some(fileName => fileName.endsWith('.podspec'));
}

async function checkAutolinking(platformName: PlatformName): Promise<string> {
  const config: {dependencies: Record<string, {platforms: Record<PlatformName, object | null>}>} =
    JSON.parse(await runProgram(process.execPath, [REACT_NATIVE_CLI, 'config']));
  const nativePackages = Object.keys(JSON.parse(readProjectFile('package.json')).dependencies)
    .filter(packageName => packageName !== 'react-native')
    .filter(hasNativeCode);
  assertEmpty(
    nativePackages.filter(name => !config.dependencies[name]?.platforms[platformName]),
    'Autolinking omits native packages',
  );
  return `${nativePackages.length} native packages`;
}

async function checkCodegen(platformName: PlatformName): Promise<string> {
  const directory = path.join(OUTPUT_DIRECTORY, `codegen-${platformName}`);
  await runProgram(process.execPath, [
    CODEGEN_SCRIPT,
    '-p',
    '.',
    '-t',
    platformName,
    '-o',
    directory,
  ]);
  return `${readdirSync(directory, {recursive: true}).length} generated entries`;
}

async function checkAndroidAssets(): Promise<string> {
  const assetNames = readdirSync(await buildEngine(), {recursive: true, encoding: 'utf8'});
  assertEmpty(
    assetNames.filter(name => UNPACKAGED_ASSET_PATTERN.test(name)),
    'Android would not package these engine assets',
  );
  return `${assetNames.length} engine assets`;
}

async function checkIosFonts(): Promise<string> {
  const fontNames = readdirSync(path.join(PROJECT_DIRECTORY, 'src/assets/fonts')).filter(name =>
    name.endsWith('.ttf'),
  );
  for (const filePath of ['ios/Mensula/Info.plist', 'ios/Mensula.xcodeproj/project.pbxproj']) {
    const text = readProjectFile(filePath);
    assertEmpty(
      fontNames.filter(name => !text.includes(name)),
      `${filePath} omits fonts`,
    );
  }
  return `${fontNames.length} fonts`;
}

/** Checks what can be checked without an SDK, for the platforms named as arguments or for both. */
async function checkPhoneBuild(requestedNames: string[]): Promise<void> {
  assertEmpty(
    requestedNames.filter(name => !PLATFORM_NAMES.includes(name as PlatformName)),
    'Expected android or ios, not',
  );
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  for (const platformName of requestedNames.length > 0
    ? (requestedNames as PlatformName[])
    : PLATFORM_NAMES) {
    const checks = {
      assets: platformName === 'android' ? checkAndroidAssets : checkIosFonts,
      autolinking: checkAutolinking,
      codegen: checkCodegen,
      bundle: checkBundle,
    };
    for (const [checkName, runCheck] of Object.entries(checks)) {
      console.log(`${platformName} ${checkName}: ${await runCheck(platformName)}`);
    }
  }
}

checkPhoneBuild(process.argv.slice(2)).catch(error => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
