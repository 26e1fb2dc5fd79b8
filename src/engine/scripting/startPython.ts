import './prepareWorkerScope';
import {loadPyodide, type PyodideAPI} from 'pyodide';
import createPyodideModule from 'pyodide/pyodide.asm.mjs';

/** Pyodide builds the addresses of its files from this. Nothing is ever requested from it. */
const INDEX_URL = 'file:///pyodide/';
const PACKAGE_DIRECTORY = '/lib/mensula';

/** Starts the interpreter from `assets`, with the `mensula` package on its path. */
export async function startPython(assets: Map<string, Blob>): Promise<PyodideAPI> {
  const getAsset = (name: string) => assets.get(name) as Blob;
  const {fetch: platformFetch} = self;
  // Pyodide offers no other way to supply its WebAssembly and its standard library.
  self.fetch = async url => {
    const name = String(url).slice(INDEX_URL.length);
    const type = name.endsWith('.wasm') ? 'application/wasm' : 'application/zip';
    return new Response(await getAsset(name).arrayBuffer(), {headers: {'Content-Type': type}});
  };
  try {
    const pyodide = await loadPyodide({
      indexURL: INDEX_URL,
      packageBaseUrl: INDEX_URL,
      lockFileContents: await getAsset('pyodide-lock.json').text(),
      createPyodideModule,
      stdin: () => null,
    });
    pyodide.unpackArchive(await getAsset('mensula.zip').arrayBuffer(), 'zip', {
      extractDir: PACKAGE_DIRECTORY,
    });
    pyodide.runPython(
      `import sys; sys.path.append('${PACKAGE_DIRECTORY}'); import mensula._runner`,
    );
    return pyodide;
  } finally {
    self.fetch = platformFetch;
  }
}
