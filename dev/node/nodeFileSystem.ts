import {constants, existsSync} from 'node:fs';
import * as fs from 'node:fs/promises';
import {join} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import type {FileSystem} from '../../src/services/fileSystem';
import {resolveInside} from './resolveInside';

async function readRange(absolutePath: string, offset: number, length: number): Promise<Buffer> {
  const file = await fs.open(absolutePath);
  try {
    const {size} = await file.stat();
    const buffer = Buffer.alloc(Math.max(0, Math.min(length, size - offset)));
    await file.read(buffer, 0, buffer.length, offset);
    return buffer;
  } finally {
    await file.close();
  }
}

/** Real files under `dataDirectory`, with the stricter behaviour of Android and iOS. */
export function createNodeFileSystem(dataDirectory: string, engineDirectory: string): FileSystem {
  const getAbsolutePath = (path: string) => resolveInside(dataDirectory, path);

  function getVacantPath(path: string): string {
    const absolutePath = getAbsolutePath(path);
    if (existsSync(absolutePath)) {
      throw new Error(`Destination ${path} already exists`);
    }
    return absolutePath;
  }

  return {
    getAbsolutePath,
    getUrl: path => pathToFileURL(getAbsolutePath(path)).href + (path === '' ? '/' : ''),
    exists: async path => existsSync(getAbsolutePath(path)),
    getSize: async path => (await fs.stat(getAbsolutePath(path))).size,
    async listDirectory(path) {
      const directory = getAbsolutePath(path);
      const names = await fs.readdir(directory);
      return Promise.all(
        names.map(async name => {
          const stats = await fs.stat(join(directory, name));
          return {
            name,
            size: stats.size,
            isDirectory: stats.isDirectory(),
            modifiedAt: stats.mtimeMs,
          };
        }),
      );
    },
    async makeDirectory(path) {
      await fs.mkdir(getAbsolutePath(path), {recursive: true});
    },
    readText: async path => fs.readFile(getAbsolutePath(path), 'utf8'),
    writeText: async (path, text) => fs.writeFile(getAbsolutePath(path), text),
    async readBase64(path, range) {
      const bytes = range
        ? await readRange(getAbsolutePath(path), range.offset, range.length)
        : await fs.readFile(getAbsolutePath(path));
      return bytes.toString('base64');
    },
    writeBase64: async (path, base64) => fs.writeFile(getAbsolutePath(path), base64, 'base64'),
    appendBase64: async (path, base64) => fs.appendFile(getAbsolutePath(path), base64, 'base64'),
    move: async (path, destinationPath) =>
      fs.rename(getAbsolutePath(path), getVacantPath(destinationPath)),
    copy: async (path, destinationPath) =>
      fs.copyFile(getAbsolutePath(path), getVacantPath(destinationPath)),
    remove: async path => fs.rm(getAbsolutePath(path), {recursive: true, force: true}),
    copyPickedFile: async (file, destinationPath) =>
      fs.copyFile(fileURLToPath(file.uri), getVacantPath(destinationPath)),
    readEngineAsset: async name => fs.readFile(resolveInside(engineDirectory, name), 'utf8'),
    copyEngineAssets: async destinationPath =>
      fs.cp(engineDirectory, getVacantPath(destinationPath), {
        recursive: true,
        dereference: true,
        mode: constants.COPYFILE_FICLONE,
      }),
  };
}
