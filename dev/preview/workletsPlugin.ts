import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {type Plugin, transform} from 'esbuild';
import {version as workletsVersion} from 'react-native-worklets/package.json';
import {PROJECT_DIRECTORY} from '../projectPaths';

const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/.cache/mensula-worklets');
const APP_FILE_PATTERN = /\.tsx?$/;
const LIBRARY_FILE_PATTERN =
  /node_modules.(react-native-(gesture-handler|reanimated)|@shopify.react-native-skia).*\.js$/;
const WORKLET_PATTERN =
  /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler|worklets)/;

async function compileWorklets(source: string, filePath: string): Promise<string> {
  const {code} = await transform(source, {
    loader: filePath.endsWith('.ts') ? 'ts' : 'tsx',
    jsx: 'automatic',
  });
  const {transformAsync} = await import('@babel/core');
  const result = await transformAsync(code, {
    filename: filePath,
    cwd: PROJECT_DIRECTORY,
    babelrc: false,
    configFile: false,
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
  });
  return result?.code ?? code;
}

async function loadFile(filePath: string) {
  const source = readFileSync(filePath, 'utf8');
  if (!WORKLET_PATTERN.test(source)) {
    return undefined;
  }
  const hash = createHash('sha1').update(workletsVersion).update(source).digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, `${hash}.js`);
  if (!existsSync(cachePath)) {
    const code = await compileWorklets(source, filePath);
    const temporaryPath = `${cachePath}.${process.pid}`;
    mkdirSync(CACHE_DIRECTORY, {recursive: true});
    writeFileSync(temporaryPath, code);
    renameSync(temporaryPath, cachePath);
  }
  return {contents: readFileSync(cachePath, 'utf8'), loader: 'js' as const};
}

/** Applies the phone's Babel worklets plugin, from which Reanimated gets a hook's inputs. */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  setup(build) {
    build.onLoad({filter: APP_FILE_PATTERN}, ({path: filePath}) => loadFile(filePath));
    build.onLoad({filter: LIBRARY_FILE_PATTERN}, ({path: filePath}) => loadFile(filePath));
  },
};
