import {readdirSync} from 'node:fs';
import path from 'node:path';
import {build} from 'esbuild';
import {PREVIEW_BUNDLE_DIRECTORY, PROJECT_DIRECTORY} from '../projectPaths';
import {workletsPlugin} from './workletsPlugin';

export type PreviewMode = 'development' | 'production';

/** Bundles `App` with the browser stand-ins and every file of `actions/` into `build/preview`. */
export async function buildPreviewBundle(mode: PreviewMode): Promise<void> {
  const actionModules = readdirSync(path.join(__dirname, 'actions')).map(
    fileName => `./actions/${fileName}`,
  );
  const imports = ['./browser/main.tsx', ...actionModules].map(name => `import '${name}';`);

  await build({
    absWorkingDir: PROJECT_DIRECTORY,
    stdin: {contents: imports.join('\n'), resolveDir: __dirname},
    outfile: path.join(PREVIEW_BUNDLE_DIRECTORY, 'app.js'),
    publicPath: '/bundle',
    bundle: true,
    sourcemap: 'linked',
    sourcesContent: false,
    jsx: 'automatic',
    tsconfigRaw: {},
    alias: {
      'react-native': 'react-native-web',
      'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry',
    },
    mainFields: ['browser', 'module', 'main'],
    // Libraries ship their own `.web` files; the app has none.
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
    loader: {'.js': 'jsx', '.png': 'file', '.ttf': 'file'},
    define: {
      __DEV__: String(mode === 'development'),
      global: 'globalThis',
      'process.env.NODE_ENV': JSON.stringify(mode),
    },
    banner: {js: 'globalThis.process ??= {env: {}};'},
    plugins: [workletsPlugin],
    logLevel: 'error',
  });
}
