/** Imported before Pyodide, which inspects the worker's globals as it loads. */
import {MAX_PYTHON_MEMORY_BYTES} from '../../model/scripts/script';

const WASM_PAGE_BYTES = 65_536;

// Pyodide refuses to start where `importScripts` works, because it would `import()` its own code.
// That code is bundled here.
Reflect.set(self, 'importScripts', () => {
  throw new TypeError('importScripts is not available');
});

// Emscripten turns a refused growth into a failed allocation, which Python raises as MemoryError.
const {grow} = WebAssembly.Memory.prototype;
WebAssembly.Memory.prototype.grow = function growWithinLimit(pageCount) {
  if (this.buffer.byteLength + pageCount * WASM_PAGE_BYTES > MAX_PYTHON_MEMORY_BYTES) {
    throw new RangeError(`Memory would exceed ${MAX_PYTHON_MEMORY_BYTES} bytes`);
  }
  return grow.call(this, pageCount);
};
